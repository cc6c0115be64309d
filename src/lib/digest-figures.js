import { isSourceComplete, listDigestItems, listHouseDivisions } from './weekly-digest';

const MAX_FIGURE_COUNT = 3;

/** A count that may be too low is shown as a minimum: '10+'. */
function createFigure(count, isExact, singularLabel, pluralLabel = singularLabel) {
  return {
    value: isExact ? String(count) : `${count}+`,
    label: isExact && count === 1 ? singularLabel : pluralLabel,
  };
}

const isUnknownVote = (vote) => vote === 'unknown' || vote === 'unlisted';

/**
 * Returns `{ votedCount, heldCount, unknownCount }` for `votes`, which holds results of getDisplayedVote. A division
 * from before the member's election (null) is not counted as held.
 */
export function countMemberVotes(votes) {
  const heldVotes = votes.filter((vote) => vote !== null);
  return {
    votedCount: heldVotes.filter((vote) => vote !== 'absent' && !isUnknownVote(vote)).length,
    heldCount: heldVotes.length,
    unknownCount: heldVotes.filter(isUnknownVote).length,
  };
}

/**
 * Returns the headline figures as `[{ value, label }]`. Partial Lords or bill facts give no figure at all.
 * `myVoteCounts` is the result of countMemberVotes, or null when no figure may be stated.
 */
export function listDigestFigures(digest, myVoteCounts) {
  const [isCommonsComplete, isLordsComplete, areBillsComplete] = ['commons', 'lords', 'bills'].map(
    (sourceName) => isSourceComplete(digest, sourceName),
  );
  const countDivisions = (house) => listHouseDivisions(digest, house).length;
  const votingDayCount = new Set(digest.divisions.map(({ date }) => date)).size;
  const isMyCountExact = isCommonsComplete && myVoteCounts?.unknownCount === 0;

  return [
    createFigure(countDivisions('commons'), isCommonsComplete, 'Commons vote', 'Commons votes'),
    isLordsComplete
      ? createFigure(countDivisions('lords'), true, 'Lords vote', 'Lords votes')
      : createFigure(votingDayCount, false, 'voting days'),
    myVoteCounts?.heldCount > 0 &&
      (isMyCountExact || myVoteCounts.votedCount > 0) &&
      createFigure(myVoteCounts.votedCount, isMyCountExact, 'your MP voted'),
    areBillsComplete &&
      createFigure(listDigestItems(digest, 'bill').length, true, 'bill moved', 'bills moved'),
  ]
    .filter(Boolean)
    .slice(0, MAX_FIGURE_COUNT);
}
