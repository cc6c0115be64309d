import { HOUSES } from '@/constants/houses';
import { PARTY_IDS, SPEAKER_PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import { joinDetails } from './format';

const HONORIFIC_PREFIX = /^((Mr|Mrs|Ms|Miss|Mx|Dr|Sir|Dame|Rev|Professor) )+/;
const TERRITORIAL_TITLE = /^(?:The )?(?:Lord (?=\S*ishop))?(\S+) (?:of )?(.+)$/;

const STATUS_LABELS = {
  leave: 'On leave of absence',
  suspended: 'Suspended',
  disqualified: 'Disqualified',
  inactive: 'Not currently sitting',
};

/** Returns two initials: 'KS' for Sir Keir Starmer, 'BM' for Baroness May of Maidenhead. */
export function getInitials({ name, house }) {
  const titleMatch = house === 'lords' && TERRITORIAL_TITLE.exec(name);
  const words = titleMatch ? titleMatch.slice(1) : name.replace(HONORIFIC_PREFIX, '').split(' ');
  const lastInitial = words.length > 1 ? words[words.length - 1].charAt(0) : '';
  return `${words[0].charAt(0)}${lastInitial}`.toUpperCase();
}

export function isSpeaker(member) {
  return SPEAKER_PARTY_IDS.includes(member.party.id);
}

export function getPartyLabel(member) {
  return member.isCooperative ? `${member.party.name} (Co-op)` : member.party.name;
}

/** Returns why a member is not sitting, or null for an active member. */
export function getStatusLabel(member) {
  if (member.status === 'former') {
    return member.house === 'commons' ? 'Former MP' : 'Former member of the Lords';
  }
  return STATUS_LABELS[member.status] ?? null;
}

/** The subtitle of a list row: 'Labour · Hexham', 'Crossbench · On leave of absence'. */
export function getMemberSubtitle(member) {
  return joinDetails(getPartyLabel(member), member.constituencyName, getStatusLabel(member));
}

/** The description under a name: 'Labour MP for Hexham', 'Conservative · Life peer'. */
export function describeMember(member) {
  if (member.house === 'lords') {
    if (member.party.id === PARTY_IDS.bishops) return 'Bishop in the House of Lords';
    return joinDetails(getPartyLabel(member), member.peerageType);
  }
  const role = member.constituencyName ? `MP for ${member.constituencyName}` : 'MP';
  if (member.status === 'former') return `Former ${role}`;
  if (isSpeaker(member)) return `${HOUSES.commons.speakerTitle} and ${role}`;
  return member.party.id === UNKNOWN_PARTY.id ? role : `${getPartyLabel(member)} ${role}`;
}

export function getMemberWebUrl(memberId) {
  return `https://members.parliament.uk/member/${memberId}/contact`;
}
