import { PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import { getPartyLabel } from './member';

const LAST_BRACKETED_TEXT = /\(([^()]+)\)\s*$/;
const COOPERATIVE_SUFFIX = /\s*\/?\s*Co-op$/i;

/** Hansard's labels that are neither the name nor the abbreviation in the Members API. */
const HANSARD_PARTY_IDS = new Map([
  ['CB', PARTY_IDS.crossbench],
  ['GP', PARTY_IDS.green],
  ['Non-Afl', PARTY_IDS.nonAffiliated],
  ['Reform', PARTY_IDS.reform],
]);

/**
 * Returns `{ party, isCooperative }` from an attribution such as 'Naz Shah (Bradford West) (Lab)', or null. The
 * last brackets can hold a name instead, as in 'The Minister for Care (Stephen Kinnock)'.
 */
function findAttributedParty(attribution, parties) {
  const label = LAST_BRACKETED_TEXT.exec(attribution ?? '')?.[1];
  if (!label) return null;
  const partyLabel = label.replace(COOPERATIVE_SUFFIX, '').trim();
  const party = parties.find(
    ({ id, name, abbreviation }) =>
      [name, abbreviation].includes(partyLabel) || id === HANSARD_PARTY_IDS.get(partyLabel),
  );
  return party ? { party, isCooperative: COOPERATIVE_SUFFIX.test(label) } : null;
}

/** In a whole debate, speakerName is the attribution itself, with its constituency, party or office. */
function getSpeakerName(speakerName, member) {
  if (member && (!speakerName || speakerName.includes('('))) return member.name;
  return speakerName ?? 'Speaker not named';
}

/**
 * Returns `{ name, house, party, partyLabel }` of a contribution's speaker. `party` is the one on the day of the
 * speech. Hansard gives none for a minister or a later turn in a debate; then `party` is null, and partyLabel
 * names the roster's party as the current one, or is null too.
 */
export function getSpeaker({ attribution, house, memberId, speakerName }, roster) {
  const member = roster.membersById.get(memberId);
  const speaker = { name: getSpeakerName(speakerName, member), house };
  const attributed = findAttributedParty(attribution, roster.parties);
  if (attributed) return { ...speaker, party: attributed.party, partyLabel: getPartyLabel(attributed) };
  const hasCurrentParty = member && member.party.id !== UNKNOWN_PARTY.id;
  return {
    ...speaker,
    party: null,
    partyLabel: hasCurrentParty ? `Currently ${getPartyLabel(member)}` : null,
  };
}
