import { ApiError } from '@/api/api-error';
import { fetchCommonsDivisionCount } from '@/api/commons-votes';
import { fetchLordsDivisionCount } from '@/api/lords-votes';
import { getAttendanceWindow } from '@/lib/attendance';

const COUNT_FETCHERS = { commons: fetchCommonsDivisionCount, lords: fetchLordsDivisionCount };

/** Returns `{ startDate, endDate, votedCount, heldCount }`. votedCount includes divisions as a teller. */
export async function fetchAttendance({ http }, member, options) {
  const fetchCount = COUNT_FETCHERS[member.house];
  const dates = getAttendanceWindow(member, member.confirmedDate);
  const [votedCount, heldCount] = await Promise.all([
    fetchCount(http, { ...dates, memberId: member.id }, options),
    fetchCount(http, dates, options),
  ]);
  if (votedCount > heldCount) {
    throw new ApiError(`Attendance has votedCount=${votedCount}, expected at most heldCount=${heldCount}`, {
      kind: 'malformed',
    });
  }
  return { ...dates, votedCount, heldCount };
}
