import { addDaysToDate } from '@/lib/date';
import { createSittingDateLookup, SITTING_DAYS_PER_WEEK } from './sample-sitting-days';

/**
 * petition: { id, title, background, details, state, signatureCount, openedDate, closingDate, rejectionReason,
 *             response, scheduledDebateDate, debate }
 *
 * `response` is `{ date, summary, details }` or null. `debate` is `{ date, overview }` or null; its date is null
 * if the Petitions Committee declined a debate.
 */

const ACTIONS = [
  'Fund',
  'Protect',
  'Review the rules on',
  'Publish an annual report on',
  'Set national standards for',
];
const SUBJECTS = [
  'coastal paths',
  'public libraries in small towns',
  'rural bus services',
  'children’s play areas',
  'canal towpaths and locks',
  'allotments & community gardens',
  'street lighting',
  'local museum collections',
  'village halls',
  'weekly street markets',
  'historic lighthouses',
  'outdoor swimming pools',
  'public drinking fountains',
  'footbridges near schools',
];

const FIRST_PETITION_ID = 900_001;
const PETITION_COUNT = ACTIONS.length * SUBJECTS.length;
const OPEN_DAY_COUNT = 182;

function createResponse(date, subject) {
  return {
    date,
    summary: `Sample response: a summary of the government’s position on ${subject} would appear here.`,
    details: [
      `Sample text. The full response explains current policy on ${subject} and any plans to change it.`,
      'Sample text. It usually runs to several paragraphs, and is written by the department responsible.',
      'Sample Department',
    ].join('\r\n\r\n'),
  };
}

/** Signature counts fall with `index`, so the first petitions have the debates and the next the responses. */
function createPetition(index, { today, getSittingDate }) {
  const subject = SUBJECTS[index % SUBJECTS.length];
  const signatureCount = Math.round(412_873 * 0.89 ** index);
  const isOpen = index % 2 === 0;
  const openedDate = addDaysToDate(today, isOpen ? index - 170 : -200 - index);
  // The fifth petition passes the debate threshold with no debate scheduled.
  const hasDebate = signatureCount >= 100_000 && index !== 4;
  const debateDate = hasDebate ? getSittingDate(SITTING_DAYS_PER_WEEK * (1 - index) + 1) : null;
  const responseWeekCount = hasDebate ? index + 3 : index % 10;
  const responseDate = getSittingDate((index % 3) - SITTING_DAYS_PER_WEEK * responseWeekCount);
  const hasResponse = signatureCount >= 12_000 && responseDate < today;

  return {
    id: FIRST_PETITION_ID + index,
    title: `Sample petition: ${ACTIONS[index % ACTIONS.length]} ${subject}`,
    background: `Sample text. We want the government to act on ${subject} in every part of the UK.`,
    details:
      'Sample text. A petition’s creator gives their reasons here.\r\n\r\nIt can have several paragraphs.',
    state: isOpen ? 'open' : 'closed',
    signatureCount,
    openedDate,
    closingDate: addDaysToDate(openedDate, OPEN_DAY_COUNT),
    rejectionReason: null,
    response: hasResponse ? createResponse(responseDate, subject) : null,
    scheduledDebateDate: debateDate,
    debate: debateDate && debateDate < today ? { date: debateDate, overview: '' } : null,
  };
}

/** Returns open and closed petitions, with a debate and a response in each recent week. */
export function createSamplePetitions(today) {
  const context = { today, getSittingDate: createSittingDateLookup(today) };
  return Array.from({ length: PETITION_COUNT }, (_, index) => createPetition(index, context));
}
