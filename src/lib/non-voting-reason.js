import { PARTY_IDS } from '@/constants/parties';

const REASONS_BY_PARTY_ID = {
  [PARTY_IDS.speaker]: 'The Speaker is impartial and votes only to break a tie.',
  [PARTY_IDS.lordSpeaker]: 'The Lord Speaker is impartial and by convention does not vote.',
  [PARTY_IDS.sinnFein]: 'Sinn Féin MPs do not take their seats, so they do not vote.',
};
const DEPUTY_SPEAKER_REASON = 'Deputy Speakers do not vote while they hold the post.';
const REASONS_BY_STATUS = {
  leave: 'A member on leave of absence does not vote.',
  suspended: 'A suspended member cannot vote.',
  disqualified: 'A disqualified member cannot vote.',
  inactive: 'A member who is not currently sitting does not vote.',
};

/** Returns why a roster `member` does not vote at present, in one sentence, or null when they can vote. */
export function getNonVotingReason(member) {
  if (member.isDeputySpeaker) return DEPUTY_SPEAKER_REASON;
  return REASONS_BY_PARTY_ID[member.party.id] ?? REASONS_BY_STATUS[member.status] ?? null;
}
