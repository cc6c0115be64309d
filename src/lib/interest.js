import { formatShortDate } from './date';
import { joinDetails } from './format';

const labelDate = (label, date) => date && `${label} ${formatShortDate(date)}`;

/** The dates of a register entry. A Commons entry's own note takes precedence, as addedOn can be a year later. */
export function describeInterestDates({ registrationNote, addedOn, amendedOn, removedOn }) {
  const timestamps = joinDetails(
    labelDate('Added', addedOn),
    amendedOn !== addedOn && labelDate('Amended', amendedOn),
  );
  return joinDetails(registrationNote ?? timestamps, labelDate('Removed', removedOn));
}
