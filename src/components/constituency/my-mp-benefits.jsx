import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';

const BENEFITS = [
  { icon: 'crosshair', title: 'See their seat', subtitle: 'Ringed on the Commons chart and the map' },
  { icon: 'check-square', title: 'See how they voted', subtitle: 'Marked in each week and each vote' },
  { icon: 'bell', title: 'Get alerts, if you like', subtitle: 'When they vote or speak' },
];

export function MyMpBenefits() {
  return (
    <View>
      <SectionHeading title="Once your MP is set" />
      <RowGroup>
        {BENEFITS.map(({ icon, title, subtitle }) => (
          <ListRow key={icon} leading={<IconTile name={icon} />} title={title} subtitle={subtitle} />
        ))}
      </RowGroup>
    </View>
  );
}
