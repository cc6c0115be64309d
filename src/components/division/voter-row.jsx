import { MemberRow } from '@/components/member/member-row';
import { Text } from '@/components/ui/text';
import { getNonVotingReason, hasNoVote } from '@/lib/division-voters';
import { joinDetails } from '@/lib/format';
import { VoteBadge } from './vote-badge';

function getVoteNote(voter) {
  if (voter.proxyName) return `Voted by proxy, cast by ${voter.proxyName}`;
  return hasNoVote(voter) ? getNonVotingReason(voter) : null;
}

/** One voter from listVoters, with their party on the day and their vote. `label` precedes the party. */
export function VoterRow({ voter, label }) {
  const note = getVoteNote(voter);
  return (
    <MemberRow
      member={voter}
      subtitle={joinDetails(label, voter.party.name, voter.constituencyName)}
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
