import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { useOpenLink } from '@/hooks/use-device';

const SOURCES = [
  { icon: 'users', title: 'MPs, peers and their interests', host: 'members.parliament.uk' },
  { icon: 'check-square', title: 'Commons and Lords votes', host: 'votes.parliament.uk' },
  { icon: 'message-square', title: 'Speeches and debates', host: 'hansard.parliament.uk' },
  { icon: 'help-circle', title: 'Written questions', host: 'questions-statements.parliament.uk' },
  { icon: 'file-text', title: 'Bills', host: 'bills.parliament.uk' },
  { icon: 'edit-3', title: 'Petitions', host: 'petition.parliament.uk' },
  { icon: 'calendar', title: 'Sitting days', host: 'whatson.parliament.uk' },
  { icon: 'map-pin', title: 'Postcode lookup', host: 'postcodes.io' },
];

export function SourceList() {
  const openLink = useOpenLink();
  return (
    <RowGroup>
      {SOURCES.map(({ icon, title, host }) => (
        <ListRow
          key={host}
          role="link"
          leading={<IconTile name={icon} />}
          title={title}
          subtitle={host}
          trailing={<Icon name="external-link" size={16} tone="secondary" />}
          onPress={() => openLink(`https://${host}/`)}
        />
      ))}
    </RowGroup>
  );
}
