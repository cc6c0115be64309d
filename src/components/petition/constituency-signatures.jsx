import { FindMyMpPrompt } from '@/components/member/find-my-mp-prompt';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { useMyConstituency } from '@/hooks/use-roster';
import { formatQuantity } from '@/lib/format';

const PENDING_TITLES = { offline: 'Available when online', failed: 'Couldn’t load this count' };

function getTitle({ myCount, notice }) {
  if (!myCount) return PENDING_TITLES[notice] ?? 'Counting signatures…';
  if (myCount.signatureCount === null) return 'No signatures listed';
  return formatQuantity(myCount.signatureCount, 'signature');
}

/** `query` is the result of usePetition. */
export function ConstituencySignatures({ query }) {
  const constituency = useMyConstituency();
  return (
    <Panel className="mt-2.5">
      {constituency ? (
        <ListRow
          accessible
          leading={<IconTile name="map-pin" />}
          title={getTitle(query)}
          subtitle={`From ${constituency.name}, your constituency`}
        />
      ) : (
        <FindMyMpPrompt subtitle="See how many signed near you" />
      )}
    </Panel>
  );
}
