import * as v from 'valibot';
import { addDaysToDate } from './date';
import { formatTooLongMessage } from './search-text';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
// Oversized text is rejected before it is normalized. The margin allows for emoji and repeated spaces.
const MAX_INPUT_LENGTH = 10 * MAX_QUERY_LENGTH;

const TOO_SHORT_MESSAGE = `Enter at least ${MIN_QUERY_LENGTH} characters.`;
const TOO_LONG_MESSAGE = formatTooLongMessage(MAX_QUERY_LENGTH);
const DATE_ORDER_MESSAGE = 'The end date can’t be before the start date.';

const PERIOD_DAY_COUNTS = { month: 30, year: 365 };

const countCodePoints = (text) => Array.from(text).length;

/** Collapses whitespace, and undoes the curly quotes that an iPhone's keyboard substitutes. */
function normalizeQuery(input) {
  return input.replace(/\s+/g, ' ').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim();
}

/** The debate search form. startDate and endDate apply only when `period` is 'custom'. */
export const DebateSearchSchema = v.pipe(
  v.object({
    query: v.pipe(
      v.string(),
      v.maxLength(MAX_INPUT_LENGTH, TOO_LONG_MESSAGE),
      v.transform(normalizeQuery),
      v.check((query) => countCodePoints(query) >= MIN_QUERY_LENGTH, TOO_SHORT_MESSAGE),
      v.check((query) => countCodePoints(query) <= MAX_QUERY_LENGTH, TOO_LONG_MESSAGE),
    ),
    house: v.picklist(['both', 'commons', 'lords']),
    period: v.picklist(['any', 'month', 'year', 'custom']),
    startDate: v.string(),
    endDate: v.string(),
  }),
  v.forward(
    v.partialCheck(
      [['period'], ['startDate'], ['endDate']],
      ({ period, startDate, endDate }) => period !== 'custom' || startDate <= endDate,
      DATE_ORDER_MESSAGE,
    ),
    ['endDate'],
  ),
);

export function getDefaultSearchValues(today) {
  const startDate = addDaysToDate(today, -PERIOD_DAY_COUNTS.month);
  return { query: '', house: 'both', period: 'any', startDate, endDate: today };
}

function getDateRange({ period, startDate, endDate }, today) {
  if (period === 'any') return {};
  if (period === 'custom') return { startDate, endDate };
  return { startDate: addDaysToDate(today, -PERIOD_DAY_COUNTS[period]), endDate: today };
}

/** Converts the output of DebateSearchSchema to the filters of fetchContributionPage. */
export function buildSearchFilters(values, today) {
  return {
    searchTerm: values.query,
    house: values.house === 'both' ? undefined : values.house,
    ...getDateRange(values, today),
  };
}
