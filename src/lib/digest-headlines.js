import { HOUSES } from '@/constants/houses';
import { findMainStage } from './bill';
import { buildBillItem, buildDivisionItem, formatDivisionCounts } from './digest-item';
import { classifyDivision } from './division-question';
import { joinDetails } from './format';
import { getBillName, isReadingDivision } from './key-divisions';

const MAX_HEADLINE_COUNT = 2;
const MIN_DIVISION_COUNT_FOR_CLOSEST = 3;

const READING_NAMES = { secondReading: 'second reading', thirdReading: 'third reading' };
const VERBS_BY_RESULT = { aye: 'backed', no: 'rejected' };

const getMargin = ({ ayeCount, noCount }) => Math.abs(ayeCount - noCount);

function buildActHeadline(sitting) {
  return {
    ...buildBillItem(sitting),
    headline: `${sitting.title} became law`,
    body: `Royal Assent on ${sitting.dateLabel}`,
  };
}

function buildReadingHeadline(division) {
  const readingName = READING_NAMES[classifyDivision(division).kind];
  return {
    ...buildDivisionItem(division),
    headline: `MPs ${VERBS_BY_RESULT[division.result]} the ${getBillName(division.title)} at ${readingName}`,
    body: joinDetails(formatDivisionCounts(division), `ID ${division.id}`),
  };
}

function buildClosestHeadline(division) {
  const margin = getMargin(division);
  return {
    ...buildDivisionItem(division),
    headline: `Closest Commons vote: ${margin === 0 ? 'a tie' : `a margin of ${margin}`}`,
    body: joinDetails(division.title, `ID ${division.id}`),
  };
}

// A sitting records that a stage was taken, not how it ended, so this template never says "passed".
function buildThirdReadingHeadline(sitting) {
  return {
    ...buildBillItem(sitting),
    headline: `${sitting.title} reached third reading`,
    body: `In the ${HOUSES[sitting.house].name} on ${sitting.dateLabel}`,
  };
}

function findClosestDivisions(commonsDivisions) {
  const decided = commonsDivisions.filter(({ result }) => ['aye', 'no', 'tied'].includes(result));
  if (decided.length < MIN_DIVISION_COUNT_FOR_CLOSEST) return [];
  return decided.sort((first, second) => getMargin(first) - getMargin(second)).slice(0, 1);
}

/**
 * Returns digest items whose text comes from fixed templates. `allCommonsDivisions` is empty unless it is known to
 * hold the whole week, because "closest" is a statement about every division.
 */
export function buildHeadlines({ keyDivisions, allCommonsDivisions, billSittings }) {
  const filterSittings = (stageKey) =>
    billSittings.filter(({ stageId }) => findMainStage(stageId).key === stageKey);
  const readings = keyDivisions.filter(
    (division) =>
      isReadingDivision(division) && division.result in VERBS_BY_RESULT && getBillName(division.title),
  );
  const hasReadingHeadline = ({ title }) =>
    readings.some((division) => getBillName(division.title) === getBillName(title));

  return [
    ...filterSittings('royalAssent').slice(0, 1).map(buildActHeadline),
    ...readings.map(buildReadingHeadline),
    ...findClosestDivisions(allCommonsDivisions).map(buildClosestHeadline),
    ...filterSittings('thirdReading')
      .filter((sitting) => !hasReadingHeadline(sitting))
      .map(buildThirdReadingHeadline),
  ].slice(0, MAX_HEADLINE_COUNT);
}
