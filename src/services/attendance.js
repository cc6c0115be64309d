import { ApiError } from '@/api/api-error';
import { fetchCommonsDivisionCount } from '@/api/commons-votes';
import { fetchLordsDivisionCount } from '@/api/lords-votes';
import { getAttendanceWindow } from '@/lib/attendance';
import { addDaysToDate } from '@/lib/date';

const COUNT_FETCHERS = { commons: fetchCommonsDivisionCount, lords: fetchLordsDivisionCount };

/** Returns `{ startDate, endDate, votedCount, heldCount }`. votedCount includes divisions as a teller. */
export async function fetchAttendance({ http }, member, options) {
  const fetchCount = COUNT_FETCHERS[member.house];
  const dates = getAttendanceWindow(member, member.confirmedDate);
  // An MP's membership is dated from polling day, but the result is declared after that day's divisions.
  const startsOnPollingDay = member.house === 'commons' && dates.startDate === member.startDate;
  const filters = startsOnPollingDay ? { ...dates, startDate: addDaysToDate(dates.startDate, 1) } : dates;
  const [votedCount, heldCount] = await Promise.all([
    fetchCount(http, { ...filters, memberId: member.id }, options),
    fetchCount(http, filters, options),
  ]);
  if (votedCount > heldCount) {
    throw new ApiError(`Attendance has votedCount=${votedCount}, expected at most heldCount=${heldCount}`, {
      kind: 'malformed',
    });
  }
  return { ...dates, votedCount, heldCount };
}
