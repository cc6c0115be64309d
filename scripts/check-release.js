import { createClock } from '@/services/clock';
import { getSnapshotDate } from '@/store/snapshot';
import { findSnapshotAgeError } from './snapshot/snapshot-age';

const asOf = getSnapshotDate();
const errorMessage = findSnapshotAgeError({ asOf, today: createClock().getToday() });

if (errorMessage) {
  console.error(errorMessage);
  process.exitCode = 1;
} else {
  console.log(`Snapshot of ${asOf} is recent enough to release`);
}
