import { HOUSES } from '@/constants/houses';
import { formatLongDate } from './date';
import { formatQuantity, joinDetails } from './format';
import { splitShareText } from './share-text';
import { formatWeekRange, getWeekYear } from './week';
import {
  coversWholeWeek,
  hasActivity,
  isSourceComplete,
  listDigestItems,
  listHouseDivisions,
} from './weekly-digest';

const MAX_SHARED_COUNTS = { division: Infinity, bill: 3, petition: 2 };
const FAILED_SOURCE_NAMES = { lords: 'Lords votes', bills: 'bills', petitions: 'petitions' };

/** Says why a digest has no divisions. Only the calendar can show that Parliament is not sitting. */
export function describeMissingVotes(digest, isCurrentWeek) {
  if (digest.isRecess && !hasActivity(digest)) {
    return isCurrentWeek ? 'Parliament not sitting this week' : 'Parliament did not sit that week';
  }
  const voteNoun = isSourceComplete(digest, 'lords') ? 'votes' : 'Commons votes';
  if (isCurrentWeek) return `No ${voteNoun} yet this week`;
  return coversWholeWeek(digest)
    ? `No ${voteNoun} that week`
    : `No ${voteNoun} by ${formatLongDate(digest.asOf)}`;
}

/** '10 Commons votes · 3 Lords votes', without a House whose divisions are partial or absent. */
export function formatVoteTotals(digest) {
  const totals = Object.entries(HOUSES).map(([house, { name }]) => {
    const divisionCount = listHouseDivisions(digest, house).length;
    return (
      divisionCount > 0 && isSourceComplete(digest, house) && formatQuantity(divisionCount, `${name} vote`)
    );
  });
  return joinDetails(...totals);
}

/** Describes `counts`, the result of countMemberVotes for `member` in the Commons divisions of `digest`. */
export function describeMemberWeek(member, digest, { votedCount, heldCount, unknownCount }) {
  if (listHouseDivisions(digest, 'commons').length === 0) return 'No Commons votes to show';
  if (heldCount === 0) return `Elected on ${formatLongDate(member.startDate)}, after these votes`;
  if (votedCount === 0 && unknownCount > 0) return 'Their votes aren’t in this record';
  const heldText = formatQuantity(
    heldCount,
    isSourceComplete(digest, 'commons') ? 'Commons vote' : 'listed vote',
  );
  if (votedCount === 0) return `No vote recorded in ${heldText}`;
  return `Took part in ${unknownCount > 0 ? 'at least ' : ''}${votedCount} of ${heldText}`;
}

/** The note under a digest: its date, what it lacks and how it is made. */
export function describeDigestSources(digest) {
  const failedNames = digest.failedSources.map((sourceName) => FAILED_SOURCE_NAMES[sourceName]);
  return [
    `From the official record as of ${formatLongDate(digest.asOf)}.`,
    digest.partialSources.length > 0 &&
      'This copy came with the app and may not hold every vote, bill or petition, so “+” means “at least”.',
    failedNames.length > 0 && `Not loaded: ${failedNames.join(', ')}.`,
    digest.divisions.length > 0 &&
      'Each gold dot is one vote. Key votes are chosen by a fixed rule that ignores party: votes on a whole bill, then the closest and best attended.',
    'Greenbench is independent of, and not endorsed by, Parliament.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the posts that share `digest`. They say nothing about the user or their MP. */
export function buildShareParts(digest) {
  const title = `The week in Parliament, ${formatWeekRange(digest.weekStart)} ${getWeekYear(digest.weekStart)}`;
  const totals = formatVoteTotals(digest);
  const items = Object.entries(MAX_SHARED_COUNTS).flatMap(([kind, maxCount]) =>
    listDigestItems(digest, kind).slice(0, maxCount),
  );
  return splitShareText([
    totals ? `${title}\n${totals}${coversWholeWeek(digest) ? '' : ' so far'}` : title,
    ...items.map(
      ({ kind, headline, body }) => `${kind === 'petition' ? 'Petition: ' : ''}${headline}\n${body}`,
    ),
    `From the official record as of ${formatLongDate(digest.asOf)}, via Greenbench.`,
  ]);
}
