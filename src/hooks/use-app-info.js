import { getSnapshotCredits, getSnapshotDate } from '@/store/snapshot';
import { useRuntime } from './use-runtime';

/** Returns `{ version, snapshotDate, credits }`. */
export function useAppInfo() {
  return { version: useRuntime().appVersion, snapshotDate: getSnapshotDate(), credits: getSnapshotCredits() };
}
