import * as v from 'valibot';
import { compareStrings } from '@/lib/collections';
import { ApiError } from './api-error';
import { IdSchema, OptionalDateSchema, parseBody } from './schema';

const SessionListSchema = v.array(
  v.object({ SessionId: IdSchema, StartDate: OptionalDateSchema, EndDate: OptionalDateSchema }),
);

/** Returns `{ id, hasEnded }` of the latest parliamentary session that started on or before `today`. */
export function parseCurrentSession(body, today) {
  const [session] = parseBody(SessionListSchema, body, 'Sessions')
    .filter(({ StartDate }) => StartDate !== null && StartDate <= today)
    .sort((first, second) => compareStrings(second.StartDate, first.StartDate));
  if (!session) {
    throw new ApiError(`Sessions response has no StartDate on or before today=${today}`, {
      kind: 'malformed',
    });
  }
  return { id: session.SessionId, hasEnded: session.EndDate !== null && session.EndDate < today };
}

export async function fetchCurrentSession(http, today, { signal } = {}) {
  return parseCurrentSession(await http.getJson('whatsOn', '/sessions/list.json', { signal }), today);
}
