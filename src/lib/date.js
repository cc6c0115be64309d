import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Every `date` is a 'YYYY-MM-DD' string. parseISO reads it as local midnight, so no time zone changes the day.

/** Converts a Date, read in the device's time zone, to 'YYYY-MM-DD'. */
export function toDateString(localDate) {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** '21 Dec 2026' */
export function formatShortDate(date) {
  return format(parseISO(date), 'd MMM yyyy');
}

/** '21 December 2026' */
export function formatLongDate(date) {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** 'December 2026' */
export function formatMonth(date) {
  return format(parseISO(date), 'MMMM yyyy');
}
