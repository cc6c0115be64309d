import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { HOUSES } from '@/constants/houses';
import { addDaysToDate, toDateString } from './date';

// A week runs from Monday to Sunday and is identified by `weekStart`, the date of its Monday.

const DAYS_PER_WEEK = 7;
const WORKING_DAYS_PER_WEEK = 5;

export function getWeekStart(date) {
  return toDateString(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(weekStart) {
  return addDaysToDate(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** Returns `weekCount` consecutive values of weekStart, from `newestWeekStart` backwards. */
export function listWeekStarts(newestWeekStart, weekCount) {
  return Array.from({ length: weekCount }, (_, index) =>
    addDaysToDate(newestWeekStart, -DAYS_PER_WEEK * index),
  );
}

/** '7–13 September', or '30 Nov – 6 Dec' for a week that spans two months. */
export function formatWeekRange(weekStart) {
  const [monday, sunday] = [weekStart, getWeekEnd(weekStart)].map((date) => parseISO(date));
  return monday.getMonth() === sunday.getMonth()
    ? `${format(monday, 'd')}–${format(sunday, 'd MMMM')}`
    : `${format(monday, 'd MMM')} – ${format(sunday, 'd MMM')}`;
}

/** The year in which the week ends, which is the year that follows its range in text. */
export function getWeekYear(weekStart) {
  return getWeekEnd(weekStart).slice(0, 4);
}

/** Returns 'This week', 'Last week' or null. */
export function getRelativeWeekName(weekStart, currentWeekStart) {
  if (weekStart === currentWeekStart) return 'This week';
  return addDaysToDate(weekStart, DAYS_PER_WEEK) === currentWeekStart ? 'Last week' : null;
}

/** 'Monday' */
export function formatWeekday(date) {
  return format(parseISO(date), 'EEEE');
}

/** True when `nonSittingPeriods` (`[{ house, startDate, endDate }]`) covers Monday to Friday in both Houses. */
export function isRecessWeek(weekStart, nonSittingPeriods) {
  const isCovered = (house, date) =>
    nonSittingPeriods.some(
      (period) => period.house === house && period.startDate <= date && date <= period.endDate,
    );
  return listWeekDates(weekStart)
    .slice(0, WORKING_DAYS_PER_WEEK)
    .every((date) => Object.keys(HOUSES).every((house) => isCovered(house, date)));
}
