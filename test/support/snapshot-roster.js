import { indexRoster } from '@/lib/roster';
import { loadSnapshotConstituencies, loadSnapshotRoster } from '@/store/snapshot';

/** Returns the indexed snapshot roster, after `changeMembers(members)` has returned its member records. */
export function buildSnapshotRoster(changeMembers = (members) => members) {
  const record = loadSnapshotRoster();
  return indexRoster({ ...record, members: changeMembers(record.members) }, loadSnapshotConstituencies());
}
