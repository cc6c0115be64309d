import { getContributionPath } from './contribution';
import { formatShortDate } from './date';
import { formatDivisionDetails } from './division';
import { classifyDivision } from './division-question';
import { formatQuantity, joinDetails } from './format';
import { getDivisionPath, getMemberPath } from './routes';

/** An alert is `{ id, title, body, path }`. The same items always produce the same id. */

const MAX_INDIVIDUAL_ALERT_COUNT = 3;

const VOTE_PHRASES = {
  aye: 'voted Aye',
  no: 'voted No',
  both: 'voted in both lobbies',
  teller: 'was a teller',
  teller_aye: 'was a teller for the Ayes',
  teller_no: 'was a teller for the Noes',
};

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

function buildVoteAlert(member, { vote, ...division }) {
  return {
    id: `vote/${member.id}/${division.id}`,
    title: `${member.name} ${VOTE_PHRASES[vote]}`,
    body: joinLines(division.title, classifyDivision(division)?.ayeMeaning, formatDivisionDetails(division)),
    path: getDivisionPath(division),
  };
}

// It quotes nothing: a truncated sentence on a lock screen could misreport the speaker.
function buildSpeechAlert(member, speech) {
  return {
    id: `speech/${member.id}/${speech.id}`,
    title: `${member.name} spoke`,
    body: joinLines(speech.debateTitle, joinDetails(formatShortDate(speech.date), speech.section)),
    path: getContributionPath(speech),
  };
}

function buildSummaryAlert(member, { votes, speeches, isTruncated }) {
  const quantities = [
    votes.length > 0 && formatQuantity(votes.length, 'new vote'),
    speeches.length > 0 && formatQuantity(speeches.length, 'new speech', 'new speeches'),
  ].filter(Boolean);
  return {
    id: `summary/${member.id}/${(votes[0] ?? speeches[0]).id}`,
    title: member.name,
    body: `${isTruncated ? 'At least ' : ''}${quantities.join(' and ')} on the record`,
    path: getMemberPath(member.id),
  };
}

/**
 * Returns the alerts for one check, in delivery order. `votes` (division summaries with `vote`) and `speeches`
 * are newest first. `isTruncated` means that more items exist than were fetched.
 */
export function buildAlerts(member, { votes, speeches, isTruncated = false }) {
  if (votes.length + speeches.length > MAX_INDIVIDUAL_ALERT_COUNT) {
    return [buildSummaryAlert(member, { votes, speeches, isTruncated })];
  }
  return [
    ...votes.map((vote) => buildVoteAlert(member, vote)),
    ...speeches.map((speech) => buildSpeechAlert(member, speech)),
  ].reverse();
}
