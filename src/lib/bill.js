import { FINAL_STAGES, HOUSE_STAGES, MAIN_STAGES } from '@/constants/bill-stages';
import { buildSearchText, createMatcher } from './search-text';

/** Returns the entry of MAIN_STAGES that contains stageId, or undefined for a procedural stage. */
export function findMainStage(stageId) {
  return MAIN_STAGES.find(({ stageIds }) => stageIds.includes(stageId));
}

/** A sitting on `today` may not have taken place yet, so only an earlier date is past. */
function isPastSitting(date, today) {
  return date < today;
}

/** True if `sitting` (`{ stageId, date }`) is a main stage that sat before `today`. */
export function isProgressSitting({ stageId, date }, today) {
  return isPastSitting(date, today) && Boolean(findMainStage(stageId));
}

/**
 * Returns 'act', 'withdrawn', 'defeated', 'lapsed', 'sessionEnded' or 'live'. The Bills API has no flag for a bill
 * that lapsed, so `session` (`{ id, hasEnded }`) decides. Between two sessions a bill may yet be carried over.
 */
export function getBillStatus(bill, session) {
  if (bill.isAct) return 'act';
  if (bill.withdrawnDate) return 'withdrawn';
  if (bill.isDefeated) return 'defeated';
  if (bill.sessionIds.every((sessionId) => sessionId < session.id)) return 'lapsed';
  return session.hasEnded ? 'sessionEnded' : 'live';
}

/** True if the bill's `status` is neither 'live' nor 'act'. */
export function hasBillEnded({ status }) {
  return status !== 'live' && status !== 'act';
}

/**
 * Returns `{ pastDates, scheduledDates }` of `stage`. `asOf` is the date on which `bill` was fetched: a saved
 * record cannot show that a later sitting took place.
 */
export function splitStageDates(stage, bill, asOf) {
  const isPast = (date) =>
    bill.isAct || (isPastSitting(date, asOf) && (!bill.withdrawnDate || date <= bill.withdrawnDate));
  return {
    pastDates: stage.dates.filter(isPast),
    scheduledDates: stage.dates.filter((date) => !isPast(date)),
  };
}

/** Returns the current stage or, if that is procedural, the main stage before it in `bill.stages`. */
function findLatestMainStage({ currentStage, stages = [] }) {
  if (!currentStage) return undefined;
  const earlierStages = stages.filter(({ sortOrder }) => sortOrder < currentStage.sortOrder);
  return [...earlierStages, currentStage].filter(({ stageId }) => findMainStage(stageId)).pop();
}

/** Returns the bill's index in the steps of both Houses and the final stages, or null if it is unknown. */
function getStepIndex(bill) {
  if (bill.isAct) return 2 * HOUSE_STAGES.length + FINAL_STAGES.length;
  const stage = findLatestMainStage(bill);
  if (!stage) return null;
  const mainStage = findMainStage(stage.stageId);
  const hasLeftFirstHouse = FINAL_STAGES.includes(mainStage) || stage.house !== bill.originatingHouse;
  return MAIN_STAGES.indexOf(mainStage) + (hasLeftFirstHouse ? HOUSE_STAGES.length : 0);
}

/**
 * Returns `[{ house, steps }]` for the first House, the second House and the final stages, whose house is null.
 * A step is 'passed', 'current' or 'pending'. Returns null if the record does not determine the position.
 */
export function getBillProgress(bill) {
  const stepIndex = getStepIndex(bill);
  if (stepIndex === null || !bill.originatingHouse) return null;

  const secondHouse = bill.originatingHouse === 'commons' ? 'lords' : 'commons';
  return [bill.originatingHouse, secondHouse, null].map((house, groupIndex) => ({
    house,
    steps: (house ? HOUSE_STAGES : FINAL_STAGES).map((_, offset) => {
      const index = groupIndex * HOUSE_STAGES.length + offset;
      if (index === stepIndex) return 'current';
      return index < stepIndex ? 'passed' : 'pending';
    }),
  }));
}

/** Returns `searchBills(query)`, which selects the bills whose title has every word of `query`. */
export function createBillSearch(bills) {
  const searchTexts = bills.map(({ title }) => buildSearchText(title));
  return (query) => {
    const matchesQuery = createMatcher(query);
    return bills.filter((_, index) => matchesQuery(searchTexts[index]));
  };
}

export function getBillUrl(billId) {
  return `https://bills.parliament.uk/bills/${billId}`;
}
