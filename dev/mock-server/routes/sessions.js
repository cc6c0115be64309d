import { addDaysToDate } from '@/lib/date';
import { formatTimestamp } from '../member-format';
import { CURRENT_SESSION_ID } from '../sample-bills';

export const service = 'whatsOn';

/** `sessions` holds `{ id, startDate, endDate }` in ascending order. */
export function createState({ today }) {
  return {
    sessions: [
      {
        id: CURRENT_SESSION_ID - 1,
        startDate: addDaysToDate(today, -900),
        endDate: addDaysToDate(today, -260),
      },
      { id: CURRENT_SESSION_ID, startDate: addDaysToDate(today, -245), endDate: null },
    ],
  };
}

function listSessions({ state }) {
  return state.sessions.map(({ id, startDate, endDate }) => ({
    SessionId: id,
    StartDate: formatTimestamp(startDate),
    EndDate: formatTimestamp(endDate),
  }));
}

export const routes = [{ path: '/sessions/list.json', parameters: [], respond: listSessions }];
