import { getSnapshotElectionResult } from '@/store/snapshot';

/** Returns the snapshot's result of the election that seated `member`, or null. It sends no request. */
export function useBundledElectionResult(member) {
  return member ? getSnapshotElectionResult(member) : null;
}
