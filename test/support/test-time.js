import { addDaysToDate } from '@/lib/date';
import { getSnapshotDate } from '@/store/snapshot';

/** Tests and screenshots run three weeks after the snapshot's date, so fetched records are always the newer. */
export const TEST_TODAY = addDaysToDate(getSnapshotDate(), 21);
export const TEST_NOW_MS = Date.parse(`${TEST_TODAY}T12:00:00Z`);
