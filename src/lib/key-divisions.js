import { groupByKey } from './collections';
import { compareDivisions } from './division';
import { classifyDivision } from './division-question';

const MAX_KEY_DIVISION_COUNT = 5;
const MAX_COUNT_PER_SUBJECT = 2;

const READING_KINDS = ['secondReading', 'thirdReading'];
const BILL_NAME = /^[^:]*\bBill\b/;
const AMENDMENT_SUFFIX = /: (Amendment|New Clause)\b.*$/i;

/** Returns the bill that a division's title starts with, or null. */
export function getBillName(title) {
  return BILL_NAME.exec(title)?.[0] ?? null;
}

/** True for a vote on a whole bill: its second or third reading. */
export function isReadingDivision(division) {
  return READING_KINDS.includes(classifyDivision(division)?.kind);
}

const getSubject = ({ title }) => getBillName(title) ?? title.replace(AMENDMENT_SUFFIX, '');

/**
 * Returns the key divisions among the summaries `divisions`, by a rule that reads no party or member.
 *
 * Readings of a whole bill rank first. The size of the smaller side ranks next, because it grows with both
 * closeness and turnout. Every subject gets one division before any gets a second, and none gets a third.
 */
export function selectKeyDivisions(divisions) {
  const ranked = divisions
    .map((division) => ({
      division,
      isReading: isReadingDivision(division),
      smallerCount: Math.min(division.ayeCount, division.noCount),
    }))
    .sort(
      (first, second) =>
        second.isReading - first.isReading ||
        second.smallerCount - first.smallerCount ||
        compareDivisions(first.division, second.division),
    )
    .map(({ division }) => division);

  const subjectGroups = [...groupByKey(ranked, getSubject).values()];
  return Array.from({ length: MAX_COUNT_PER_SUBJECT }, (_, index) =>
    subjectGroups.map((group) => group[index]),
  )
    .flat()
    .filter(Boolean)
    .slice(0, MAX_KEY_DIVISION_COUNT);
}
