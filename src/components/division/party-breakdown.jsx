import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { useTheme } from '@/hooks/use-theme';
import { computePartyBreakdown, getPartyAbsenceReason } from '@/lib/division-voters';
import { getDivisionVotersPath } from '@/lib/routes';

function SideCount({ label, side, count, className }) {
  return (
    <Text
      variant={count > 0 ? 'captionStrong' : 'caption'}
      tone={count > 0 ? side : 'secondary'}
      isTabular
      className={className}
    >
      {`${count} ${label}`}
    </Text>
  );
}

function PartyRow({ house, counts: { party, ayeCount, noCount }, onPress }) {
  const { getPartyColor } = useTheme();
  const { ayeLabel, noLabel } = HOUSES[house];
  const rowProps = { leading: <ColorDot color={getPartyColor(party)} />, title: party.name, onPress };

  const reason = ayeCount + noCount === 0 ? getPartyAbsenceReason(party) : null;
  if (reason) return <ListRow {...rowProps} subtitle={reason} />;

  // "Content" and "Not Content" are too wide to sit beside a party's name.
  if (house === 'lords') {
    return (
      <ListRow {...rowProps}>
        <View className="flex-row flex-wrap gap-x-3">
          <SideCount label={ayeLabel} side="aye" count={ayeCount} className="min-w-20" />
          <SideCount label={noLabel} side="no" count={noCount} />
        </View>
      </ListRow>
    );
  }
  // Unlike ListRow's trailing element, the figures wrap before the name does, and stay in their columns.
  return (
    <Touchable className="flex-row items-center gap-3 px-3.5 py-3" onPress={onPress}>
      {rowProps.leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="bodyStrong" className="max-w-full grow">
          {party.name}
        </Text>
        <View className="flex-row gap-x-2.5">
          <SideCount label={ayeLabel} side="aye" count={ayeCount} />
          <SideCount label={noLabel} side="no" count={noCount} className="min-w-12 text-right" />
        </View>
      </View>
      <Icon name="chevron-right" size={18} tone="secondary" />
    </Touchable>
  );
}

/** One row for each party, which opens its members. */
export function PartyBreakdown({ division, voters }) {
  const router = useRouter();
  return (
    <RowGroup>
      {computePartyBreakdown(voters).map((counts) => (
        <PartyRow
          key={counts.party.id}
          house={division.house}
          counts={counts}
          onPress={() => router.navigate(getDivisionVotersPath(division, counts.party.id))}
        />
      ))}
    </RowGroup>
  );
}
