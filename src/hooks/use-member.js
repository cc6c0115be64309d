import { buildMailDraft } from '@/lib/mail';
import { getSnapshotElectionResult, getSnapshotEmail } from '@/store/snapshot';
import { useRoster } from './use-roster';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-toast';

/** Returns `{ member, email, electionResult }` from the local store, or null for an id that is not in the roster. */
export function useMemberProfile(memberId) {
  const member = useRoster().membersById.get(memberId);
  if (!member) return null;
  return { member, email: getSnapshotEmail(member.id), electionResult: getSnapshotElectionResult(member) };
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
