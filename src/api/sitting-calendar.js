import * as v from 'valibot';
import { addDaysToDate } from '@/lib/date';
import { DateSchema, OptionalDateSchema, parseBody } from './schema';

// The service may omit a period that began before the requested start date.
const LOOKBACK_DAY_COUNT = 90;

const NonSittingSchema = v.array(
  v.object({
    House: v.pipe(v.nullable(v.string(), ''), v.trim(), v.toLowerCase()),
    StartDate: DateSchema,
    EndDate: OptionalDateSchema,
  }),
);

/** Returns `[{ house, startDate, endDate }]`, with endDate inclusive. */
export function parseNonSittingPeriods(body) {
  return parseBody(NonSittingSchema, body, 'Non-sitting days').map(({ House, StartDate, EndDate }) => ({
    house: House,
    startDate: StartDate,
    endDate: EndDate ?? StartDate,
  }));
}

/** Returns the recesses and other non-sitting days of both Houses, including all that overlap the date range. */
export async function fetchNonSittingPeriods(http, { startDate, endDate }) {
  const params = {
    'queryParameters.startDate': addDaysToDate(startDate, -LOOKBACK_DAY_COUNT),
    'queryParameters.endDate': endDate,
  };
  return parseNonSittingPeriods(await http.getJson('whatsOn', '/events/nonsitting.json', { params }));
}
