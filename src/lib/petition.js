import { formatLongDate } from './date';
import { formatCount, formatQuantity } from './format';

const RESPONSE_THRESHOLD = 10_000;
const DEBATE_THRESHOLD = 100_000;

/** A saved petition can still have state 'open' after its closing date, so `today` also decides. */
export function isPetitionOpen({ state, closingDate }, today) {
  return state === 'open' && (closingDate === null || closingDate >= today);
}

/** 'Open until 7 April 2027', 'Closed 30 April 2025'. `formatDate` defaults to the long format. */
export function describePetitionState(petition, today, formatDate = formatLongDate) {
  if (petition.state === 'rejected') return 'Rejected';
  const { closingDate } = petition;
  if (isPetitionOpen(petition, today)) return closingDate ? `Open until ${formatDate(closingDate)}` : 'Open';
  return closingDate ? `Closed ${formatDate(closingDate)}` : 'Closed';
}

/** The status below `threshold`. `openLabel` says what reaching it would bring. */
function getShortfallStatus(petition, { threshold, openLabel }, today) {
  const thresholdText = formatCount(threshold);
  if (isPetitionOpen(petition, today)) {
    const remainder = formatQuantity(threshold - petition.signatureCount, 'more signature');
    return { label: `${openLabel} at ${thresholdText}`, detail: `${remainder} needed` };
  }
  // A record that was saved while the petition was open does not hold the final count.
  const isCountFinal = petition.state !== 'open';
  return {
    label: `Below ${thresholdText}`,
    detail: isCountFinal ? `Did not reach ${thresholdText}` : `Below ${thresholdText} when last updated`,
  };
}

/** The service's `state` never says "responded": only the presence of a response does. */
function getResponseStatus(petition, today) {
  if (petition.hasResponse) {
    const dateText = petition.responseDate ? ` on ${formatLongDate(petition.responseDate)}` : '';
    return { label: 'Responded', detail: `The government responded${dateText}`, isComplete: true };
  }
  if (petition.signatureCount >= RESPONSE_THRESHOLD) {
    return { label: 'Awaiting response', detail: 'Waiting for the government to respond' };
  }
  return getShortfallStatus(petition, { threshold: RESPONSE_THRESHOLD, openLabel: 'Response' }, today);
}

/** Reaching the threshold does not guarantee a debate, and a petition below it can be debated. */
function getDebateStatus(petition, today) {
  const { debateDate, scheduledDebateDate } = petition;
  if (debateDate) {
    return { label: 'Debated', detail: `Debated on ${formatLongDate(debateDate)}`, isComplete: true };
  }
  if (petition.isDebateDeclined) {
    return { label: 'Not debated', detail: 'The Petitions Committee decided not to debate it' };
  }
  if (scheduledDebateDate) {
    const dateText = formatLongDate(scheduledDebateDate);
    return scheduledDebateDate >= today
      ? { label: 'Debate scheduled', detail: `Debate scheduled for ${dateText}` }
      : {
          label: 'Awaiting outcome',
          detail: `A debate was set for ${dateText}; no outcome is published yet`,
        };
  }
  if (petition.signatureCount >= DEBATE_THRESHOLD) {
    return { label: 'Eligible for debate', detail: 'No debate has been scheduled' };
  }
  return getShortfallStatus(petition, { threshold: DEBATE_THRESHOLD, openLabel: 'Possible debate' }, today);
}

/**
 * Returns `{ title, threshold, fraction, barTone, label, detail, isComplete }` for the response and for the debate.
 * barTone is a color token.
 */
export function listPetitionMilestones(petition, today) {
  const shortfallTone = isPetitionOpen(petition, today) ? 'accent' : 'vacant';
  return [
    { title: 'Government response', threshold: RESPONSE_THRESHOLD, ...getResponseStatus(petition, today) },
    { title: 'Considered for debate', threshold: DEBATE_THRESHOLD, ...getDebateStatus(petition, today) },
  ].map((milestone) => ({
    isComplete: false,
    fraction: Math.min(1, petition.signatureCount / milestone.threshold),
    barTone: petition.signatureCount >= milestone.threshold ? 'link' : shortfallTone,
    ...milestone,
  }));
}

/** Returns the non-blank lines of the service's plain `text`, which may be null. */
export function splitParagraphs(text) {
  return (text ?? '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function getPetitionUrl(petitionId) {
  return `https://petition.parliament.uk/petitions/${petitionId}`;
}
