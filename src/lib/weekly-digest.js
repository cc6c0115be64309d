import { MAIN_STAGES } from '@/constants/bill-stages';
import { findMainStage, isProgressSitting } from './bill';
import { compareStrings, deduplicateByKey } from './collections';
import { formatShortDate } from './date';
import { buildHeadlines } from './digest-headlines';
import { buildBillItem, buildDivisionItem, buildPetitionItem, getDivisionRefId } from './digest-item';
import { compareDivisions, getDivisionSummary } from './division';
import { selectKeyDivisions } from './key-divisions';
import { getWeekEnd, listWeekDates } from './week';

/**
 * digest: { weekStart, weekEnd, source, asOf, generatedAtMs, isRecess, partialSources, failedSources,
 *           divisions, headlines, items }
 *
 * `source` is 'bundled' or 'fetched'. `divisions` holds the week's summaries of both Houses, newest first.
 * `headlines` and `items` hold the items of digest-item.js; `items` has the key divisions, bills and petitions.
 * Of 'commons', 'lords', 'bills' and 'petitions', partialSources names those whose facts may be a subset of the
 * week's, and failedSources those whose request failed.
 */

const getStageIndex = ({ stageId }) => MAIN_STAGES.indexOf(findMainStage(stageId));

/** Returns the last main stage of each bill that sat before `asOf`, the most advanced bill first. */
function selectBillSittings(sittings, asOf) {
  const progressSittings = sittings
    .filter((sitting) => isProgressSitting(sitting, asOf))
    .filter(({ stageId, isAct }) => isAct || findMainStage(stageId).key !== 'royalAssent')
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || getStageIndex(first) - getStageIndex(second),
    );
  return deduplicateByKey(progressSittings, ({ billId }) => billId).sort(
    (first, second) => getStageIndex(second) - getStageIndex(first) || first.billId - second.billId,
  );
}

/** Maps each date of the week up to `asOf` to its text. Formatting a date is the slowest step of an item. */
function buildDateLabels(weekStart, asOf) {
  const dates = listWeekDates(weekStart).filter((date) => date <= asOf);
  return new Map(dates.map((date) => [date, formatShortDate(date)]));
}

function buildPetitionItems(petitions, dateLabels) {
  return deduplicateByKey(petitions)
    .filter(({ debateDate, responseDate }) => dateLabels.has(debateDate) || dateLabels.has(responseDate))
    .sort((first, second) => second.signatureCount - first.signatureCount)
    .map((petition) =>
      dateLabels.has(petition.debateDate)
        ? buildPetitionItem(petition, `Debated ${dateLabels.get(petition.debateDate)}`)
        : buildPetitionItem(petition, `Government responded ${dateLabels.get(petition.responseDate)}`),
    );
}

/** True when the digest holds every record of `sourceName` for its week, so that a total may be stated. */
export function isSourceComplete({ partialSources, failedSources }, sourceName) {
  return !partialSources.includes(sourceName) && !failedSources.includes(sourceName);
}

/**
 * Returns the digest of the week of `weekStart`, as known on the date `asOf`. Records outside the week are ignored.
 * A bill sitting is `{ billId, title, isAct, stageId, stageName, house, date }`.
 */
export function buildWeeklyDigest({
  weekStart,
  source,
  asOf,
  generatedAtMs,
  divisions,
  billSittings,
  petitions,
  isRecess = false,
  partialSources = [],
  failedSources = [],
}) {
  const dateLabels = buildDateLabels(weekStart, asOf);
  const isInWeek = ({ date }) => dateLabels.has(date);

  const weekDivisions = divisions.filter(isInWeek).map(getDivisionSummary).sort(compareDivisions);
  const keyDivisions = selectKeyDivisions(weekDivisions);
  const weekSittings = selectBillSittings(billSittings.filter(isInWeek), asOf).map((sitting) => ({
    ...sitting,
    dateLabel: dateLabels.get(sitting.date),
  }));
  const allCommonsDivisions = isSourceComplete({ partialSources, failedSources }, 'commons')
    ? weekDivisions.filter(({ house }) => house === 'commons')
    : [];

  return {
    weekStart,
    weekEnd: getWeekEnd(weekStart),
    source,
    asOf,
    generatedAtMs,
    isRecess,
    partialSources,
    failedSources,
    divisions: weekDivisions,
    headlines: buildHeadlines({ keyDivisions, allCommonsDivisions, billSittings: weekSittings }),
    items: [
      ...keyDivisions.map(buildDivisionItem),
      ...weekSittings.map(buildBillItem),
      ...buildPetitionItems(petitions, dateLabels),
    ],
  };
}

export function listDigestItems(digest, kind) {
  return digest.items.filter((item) => item.kind === kind);
}

/** Returns the summary that `item` refers to, or undefined for a bill or a petition. */
export function findItemDivision(digest, item) {
  return digest.divisions.find((division) => getDivisionRefId(division) === item.refId);
}

export function listHouseDivisions(digest, house) {
  return digest.divisions.filter((division) => division.house === house);
}

/** True when a House voted or a bill moved. The government answers petitions in a recess too. */
export function hasActivity(digest) {
  return digest.divisions.length > 0 || listDigestItems(digest, 'bill').length > 0;
}

/** True when the digest was made after its week ended. */
export function coversWholeWeek({ asOf, weekEnd }) {
  return asOf > weekEnd;
}
