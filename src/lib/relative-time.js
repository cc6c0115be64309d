import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { formatShortDate, toDateString } from './date';

const DAY_LABELS = ['Today', 'Yesterday'];

/** 'Today at 08:12', 'Yesterday at 23:40' or '3 Jan 2027 at 09:05', in the device's time zone. */
export function formatRelativeTime(timeMs, nowMs) {
  const dayLabel =
    DAY_LABELS[differenceInCalendarDays(nowMs, timeMs)] ?? formatShortDate(toDateString(timeMs));
  return `${dayLabel} at ${lightFormat(timeMs, 'HH:mm')}`;
}
