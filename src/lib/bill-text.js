import { HOUSES } from '@/constants/houses';
import { findMainStage, hasBillEnded, splitStageDates } from './bill';
import { groupByKey } from './collections';
import { formatLongDate, formatShortDate } from './date';

const STATUS_LABELS = {
  act: 'Now law',
  withdrawn: 'Withdrawn',
  defeated: 'Defeated',
  lapsed: 'Lapsed',
  sessionEnded: 'Session ended',
};

const ENDED_EXPLANATIONS = {
  withdrawn: 'This bill was withdrawn and will go no further.',
  defeated: 'This bill was defeated and will go no further.',
  lapsed: 'The session ended before this bill became law, so it is no longer before Parliament.',
  sessionEnded: 'The session has ended. This bill will go no further unless it is carried over to the next.',
};

/** 'In the Lords', 'Now law', 'Withdrawn' */
export function getBillStatusLabel({ status, currentHouse }) {
  if (status !== 'live') return STATUS_LABELS[status];
  return currentHouse ? `In the ${HOUSES[currentHouse].name}` : 'Before Parliament';
}

/** The API names 'Royal Assent' as the current stage before it is given, so a bill at that stage awaits it. */
export function getCurrentStageName({ currentStage, isAct }) {
  if (!currentStage) return 'No stage recorded';
  const isAwaitingAssent = !isAct && findMainStage(currentStage.stageId)?.key === 'royalAssent';
  return isAwaitingAssent ? 'Awaiting Royal Assent' : currentStage.name;
}

/** The next scheduled date of the current stage or else its latest date, or null. */
export function describeCurrentStageDate(bill, asOf) {
  if (!bill.currentStage || hasBillEnded(bill)) return null;
  const { pastDates, scheduledDates } = splitStageDates(bill.currentStage, bill, asOf);
  if (scheduledDates.length > 0) return `Scheduled ${formatShortDate(scheduledDates[0])}`;
  if (pastDates.length > 0) return formatShortDate(pastDates[pastDates.length - 1]);
  return bill.isAct ? null : 'No date set';
}

/** Returns `{ title, explanation }` of where the bill stands. `explanation` is null at a procedural stage. */
export function describeBillPosition(bill) {
  if (bill.isAct) {
    return {
      title: 'Received Royal Assent',
      explanation: 'This is an Act of Parliament. Its provisions can come into force on different dates.',
    };
  }
  if (hasBillEnded(bill)) {
    const title = bill.withdrawnDate ? `Withdrawn on ${formatLongDate(bill.withdrawnDate)}` : 'Not law';
    return { title, explanation: ENDED_EXPLANATIONS[bill.status] };
  }
  return {
    title: getCurrentStageName(bill),
    explanation: findMainStage(bill.currentStage?.stageId)?.explanation ?? null,
  };
}

/** Formats ascending dates with each month named once: '10, 17, 19 Nov 2025; 9 Dec 2025'. */
export function formatDateList(dates) {
  return [...groupByKey(dates, (date) => date.slice(0, 7)).values()]
    .map((monthDates) => {
      const earlierDays = monthDates.slice(0, -1).map((date) => Number(date.slice(8)));
      return [...earlierDays, formatShortDate(monthDates[monthDates.length - 1])].join(', ');
    })
    .join('; ');
}
