import { fetchContributionPage } from '@/api/hansard';
import { fetchCareer } from '@/api/member-career';
import { fetchInterests } from '@/api/member-interests';
import { fetchQuestion, fetchQuestionPage } from '@/api/written-questions';
import { fetchAttendance } from '@/services/attendance';
import { fetchVoteHistoryPage } from '@/services/vote-history';
import { usePagedRecords } from './use-paged-records';
import { useRecord } from './use-record';

/** The data of each profile tab. With isEnabled false, a hook returns the saved copy and sends no request. */

const getVoteKey = ({ division }) => division.id;

/** Rows depend on the member's House and dates, so a copy that was saved for other ones is not used. */
const getMembershipKey = ({ id, house, startDate, endDate }) =>
  `member/${id}/${house}/${startDate}/${endDate ?? 'current'}`;

export function useVoteHistory(member, { searchTerm, isEnabled }) {
  return usePagedRecords({
    key: `${getMembershipKey(member)}/votes${searchTerm && `/${searchTerm}`}`,
    fetchPage: ({ http }, { cursor, signal }) =>
      fetchVoteHistoryPage(http, { member, searchTerm, cursor }, { signal }),
    initialCursor: null,
    getItemKey: getVoteKey,
    isStored: searchTerm === '',
    isEnabled,
  });
}

export function useAttendance(member, { isEnabled }) {
  return useRecord({
    key: `${getMembershipKey(member)}/attendance`,
    fetchRecord: (runtime, options) => fetchAttendance(runtime, member, options),
    isEnabled,
  });
}

export function useQuestions(member, { isEnabled }) {
  return usePagedRecords({
    key: `member/${member.id}/questions`,
    fetchPage: ({ http }, { cursor, signal }) =>
      fetchQuestionPage(http, { memberId: member.id, skip: cursor }, { signal }),
    isEnabled,
  });
}

export function useQuestion(questionId) {
  return useRecord({
    key: `question/${questionId}`,
    fetchRecord: ({ http }, options) => fetchQuestion(http, questionId, options),
  });
}

export function useInterests(member, { isEnabled }) {
  return useRecord({
    key: `member/${member.id}/${member.house}/interests`,
    fetchRecord: ({ http }, options) => fetchInterests(http, member, options),
    isEnabled,
  });
}

export function useCareer(member, { isEnabled }) {
  return useRecord({
    key: `member/${member.id}/career`,
    fetchRecord: ({ http }, options) => fetchCareer(http, member.id, options),
    isEnabled,
  });
}

export function useSpeeches(member, { isEnabled }) {
  return usePagedRecords({
    key: `member/${member.id}/speeches`,
    fetchPage: ({ http }, { cursor, signal }) =>
      fetchContributionPage(http, { memberId: member.id, skip: cursor }, { signal }),
    isEnabled,
  });
}
