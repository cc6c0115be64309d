import { MAIN_STAGES } from '@/constants/bill-stages';

/** Returns the entry of MAIN_STAGES that contains stageId, or undefined for a procedural stage. */
export function findMainStage(stageId) {
  return MAIN_STAGES.find(({ stageIds }) => stageIds.includes(stageId));
}

/** A sitting on `today` may not have taken place yet, so only an earlier date is past. */
export function isPastSitting(date, today) {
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
