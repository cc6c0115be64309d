import { UNKNOWN_PARTY } from '@/constants/parties';
import { deduplicateByKey } from '@/lib/collections';
import { groupVoters } from '@/lib/division';
import { ApiError } from './api-error';
import { COOPERATIVE_SUFFIX } from './members';
import { createLabelSchema } from './schema';

export const DivisionTitleSchema = createLabelSchema('Untitled division');
export const VoterNameSchema = createLabelSchema('Name not listed');
export const PartyNameSchema = createLabelSchema(UNKNOWN_PARTY.name);

// The Commons service sends black for a party that has no color.
const UNSET_COLOR = '#000000';

/** Later lists take precedence: the Lords service also lists each teller in their lobby. */
function assignVotes({ nonVoters, ayes, noes, ayeTellers, noTellers }) {
  const ayeIds = new Set(ayes.map(({ memberId }) => memberId));
  const voters = [
    ...nonVoters.map((member) => ({ ...member, vote: 'absent' })),
    ...ayes.map((member) => ({ ...member, vote: 'aye' })),
    ...noes.map((member) => ({ ...member, vote: ayeIds.has(member.memberId) ? 'both' : 'no' })),
    ...ayeTellers.map((member) => ({ ...member, vote: 'teller_aye' })),
    ...noTellers.map((member) => ({ ...member, vote: 'teller_no' })),
  ];
  return deduplicateByKey(voters, ({ memberId }) => memberId).map((voter) => ({
    ...voter,
    partyName: voter.partyName.replace(COOPERATIVE_SUFFIX, ''),
  }));
}

/**
 * Returns the division record of lib/division.js. `lists` is `{ ayes, noes, ayeTellers, noTellers, nonVoters }`,
 * each an array of `{ memberId, name, partyName, partyColor, proxyName }`.
 */
export function buildDivisionRecord({ summary, motionText, lists }) {
  const voteCount = summary.ayeCount + summary.noCount;
  // Accepting this would report that no member voted.
  if (voteCount > 0 && lists.ayes.length + lists.noes.length === 0) {
    throw new ApiError(`Division id=${summary.id} has voteCount=${voteCount} and no names`, {
      kind: 'malformed',
    });
  }

  const voters = assignVotes(lists);
  return {
    ...summary,
    motionText,
    parties: deduplicateByKey(voters, ({ partyName }) => partyName).map(({ partyName, partyColor }) => ({
      name: partyName,
      color: partyColor === UNSET_COLOR ? null : partyColor,
    })),
    voterGroups: groupVoters(voters),
    proxies: voters
      .filter(({ proxyName, vote }) => proxyName && vote !== 'absent')
      .map(({ memberId, proxyName }) => ({ memberId, proxyName })),
  };
}
