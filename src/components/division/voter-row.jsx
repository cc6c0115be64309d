import { MemberRow } from '@/components/member/member-row';
import { Text } from '@/components/ui/text';
import { getPartyAbsenceReason, hasNoVote } from '@/lib/division-voters';
import { joinDetails } from '@/lib/format';
import { VoteBadge } from './vote-badge';

function getVoteNote(voter) {
  if (voter.proxyName) return `Voted by proxy, cast by ${voter.proxyName}`;
  return hasNoVote(voter) ? getPartyAbsenceReason(voter.party) : null;
}

/** One voter from listVoters, with their party on the day and their vote. */
export function VoterRow({ voter, subtitle }) {
  const note = getVoteNote(voter);
  return (
    <MemberRow
      member={voter}
      subtitle={subtitle ?? joinDetails(voter.party.name, voter.constituencyName)}
      trailing={<VoteBadge vote={voter.vote} house={voter.house} />}
    >
      {note && (
        <Text variant="footnote" tone="secondary">
          {note}
        </Text>
      )}
    </MemberRow>
  );
}
