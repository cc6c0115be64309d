import { addDaysToDate } from '@/lib/date';
import { getWeekStart } from '@/lib/week';
import { isSampleRecessDate } from './sample-recesses';

export const SITTING_DAYS_PER_WEEK = 4;

const PAST_WEEK_COUNT = 80;
const FUTURE_WEEK_COUNT = 12;

/**
 * Returns `getSittingDate(offset)`, which counts Mondays to Thursdays outside the sample recesses. Offset -1 is the
 * last such day before `today`, and 0 is the next.
 */
export function createSittingDateLookup(today) {
  const firstMonday = addDaysToDate(getWeekStart(today), -7 * PAST_WEEK_COUNT);
  const dates = Array.from(
    { length: (PAST_WEEK_COUNT + FUTURE_WEEK_COUNT) * SITTING_DAYS_PER_WEEK },
    (_, index) =>
      addDaysToDate(
        firstMonday,
        7 * Math.floor(index / SITTING_DAYS_PER_WEEK) + (index % SITTING_DAYS_PER_WEEK),
      ),
  ).filter((date) => !isSampleRecessDate(date));
  const originIndex = dates.findIndex((date) => date >= today);
  return (offset) => dates[originIndex + offset];
}
