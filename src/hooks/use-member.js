import { fetchMemberElectionResult } from '@/api/election-result';
import { fetchMemberEmail } from '@/api/member-contact';
import { fetchMember } from '@/api/members';
import { buildMailDraft } from '@/lib/mail';
import { getSnapshotDate, getSnapshotElectionResult, getSnapshotEmail } from '@/store/snapshot';
import { useToday } from './use-device';
import { useRecord } from './use-record';
import { useRoster } from './use-roster';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-toast';

const STATUSES_BY_NOTICE = { offline: 'offline', failed: 'error' };

/**
 * Returns the result of useRecord for a member, with a roster member's `data` ready on the first render.
 * `isSettled` is false while a request may still change their dates or status. `data.confirmedDate` is the last date
 * on which those are known: the member may have left since, so no later division counts as missed.
 */
export function useMember(memberId) {
  const roster = useRoster();
  const today = useToday();
  const rosterMember = roster.membersById.get(memberId);
  const query = useRecord({
    key: `member/${memberId}`,
    fetchRecord: ({ http }, options) => fetchMember(http, memberId, options),
    bundled: rosterMember && { value: rosterMember, asOf: roster.asOf },
  });

  const member = query.data ?? rosterMember;
  if (!member) return query;
  const hasLeftSinceSaved = !rosterMember && member.status !== 'former' && query.asOf < roster.asOf;
  if (hasLeftSinceSaved)
    return { ...query, status: STATUSES_BY_NOTICE[query.notice] ?? 'loading', data: undefined };

  // The member route does not report this post; the roster gets it from a separate request.
  const isDeputySpeaker = member.status !== 'former' && Boolean(rosterMember?.isDeputySpeaker);
  return {
    ...query,
    status: 'ready',
    data: { ...member, isDeputySpeaker, confirmedDate: query.asOf ?? roster.asOf },
    isSettled: query.isFetched || query.notice !== null || query.asOf === today,
  };
}

/** Returns `{ email, refresh }`. `email` is null when none is published or the member has no seat. */
export function useMemberEmail(member) {
  const { isDissolved } = useRoster();
  const hasSeat = member.status !== 'former' && !(isDissolved && member.house === 'commons');
  const snapshotEmail = getSnapshotEmail(member.id);
  const { status, data, refresh } = useRecord({
    key: `member/${member.id}/email`,
    fetchRecord: ({ http }, options) => fetchMemberEmail(http, member.id, options),
    bundled: { value: snapshotEmail, asOf: getSnapshotDate() },
    isEnabled: hasSeat,
  });
  const email = status === 'ready' ? data : snapshotEmail;
  return { email: hasSeat ? email : null, refresh };
}

/** Returns `{ result, refresh }` for a sitting MP's latest election. A result from the snapshot has no `candidates`. */
export function useMemberElectionResult(member) {
  const isSittingMp = member.house === 'commons' && member.status !== 'former';
  const { data, refresh } = useRecord({
    key: `member/${member.id}/election`,
    fetchRecord: ({ http }, options) => fetchMemberElectionResult(http, member.id, options),
    isEnabled: isSittingMp,
  });
  if (!isSittingMp) return { result: null, refresh: async () => {} };

  const snapshotResult = getSnapshotElectionResult(member);
  // A result from before the membership belongs to a predecessor, and one from before the snapshot's is outdated.
  const isCurrent = data?.date >= (snapshotResult?.date ?? member.startDate);
  return { result: isCurrent ? data : snapshotResult, refresh };
}

/** Returns `writeToMember(member, email)`, which opens a draft, or shows the address when there is no mail app. */
export function useWriteToMember() {
  const { mailComposer } = useRuntime();
  const showToast = useShowToast();
  return (member, email) =>
    mailComposer
      .compose(buildMailDraft(member, email))
      .catch(() => showToast(`No email app is set up. You can write to ${email}.`));
}
