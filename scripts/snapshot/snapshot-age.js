import { addDaysToDate } from '@/lib/date';

const MAX_AGE_DAYS = 7;

/** Returns why a snapshot dated `asOf` cannot be released on `today`, or null when it can. */
export function findSnapshotAgeError({ asOf, today }) {
  const oldestDate = addDaysToDate(today, -MAX_AGE_DAYS);
  if (oldestDate <= asOf && asOf <= today) return null;
  return `Snapshot has asOf=${asOf}, expected ${oldestDate} to ${today}. Run npm run data:refresh.`;
}
