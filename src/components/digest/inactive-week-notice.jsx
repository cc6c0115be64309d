import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { describeMissingVotes } from '@/lib/digest-text';

/** Stands above an earlier week while `digest`, the current week's, has no activity. */
export function InactiveWeekNotice({ digest }) {
  return (
    <Panel className="mb-2.5">
      <ListRow
        accessible
        leading={<IconTile name={digest.isRecess ? 'moon' : 'clock'} />}
        title={describeMissingVotes(digest, true)}
        subtitle="Catch up on an earlier week below"
      />
    </Panel>
  );
}
