import { describePetitionState, listPetitionMilestones, splitParagraphs } from '@/lib/petition';

const TODAY = '2026-10-21';

const createPetition = (fields) => ({
  state: 'open',
  signatureCount: 2_500,
  closingDate: '2026-12-01',
  hasResponse: false,
  responseDate: null,
  scheduledDebateDate: null,
  debateDate: null,
  isDebateDeclined: false,
  ...fields,
});
const getMilestones = (fields) => listPetitionMilestones(createPetition(fields), TODAY);

test.each([
  [{}, 'Open until 1 December 2026'],
  [{ closingDate: TODAY }, 'Open until 21 October 2026'],
  [{ closingDate: null }, 'Open'],
  [{ closingDate: '2026-10-20' }, 'Closed 20 October 2026'],
  [{ state: 'closed', closingDate: '2026-05-01' }, 'Closed 1 May 2026'],
  [{ state: 'rejected' }, 'Rejected'],
])('describes the state of %j as %s', (fields, expected) => {
  expect(describePetitionState(createPetition(fields), TODAY)).toBe(expected);
});

test('measures progress against 10,000 and 100,000, up to 1', () => {
  expect(getMilestones({ signatureCount: 25_000 }).map(({ fraction }) => fraction)).toEqual([1, 0.25]);
});

test.each([
  [{ signatureCount: 9_999 }, '1 more signature needed'],
  [{ signatureCount: 10_000 }, 'Waiting for the government to respond'],
  [{ hasResponse: true }, 'The government responded'],
  [
    { state: 'closed', hasResponse: true, responseDate: '2026-09-01' },
    'The government responded on 1 September 2026',
  ],
  [{ state: 'closed' }, 'Did not reach 10,000'],
  [{ closingDate: '2026-10-20' }, 'Below 10,000 when last updated'],
])('describes the response to %j as %s', (fields, expected) => {
  expect(getMilestones(fields)[0].detail).toBe(expected);
});

test.each([
  [{ signatureCount: 99_999 }, 'Possible debate at 100,000'],
  [{ signatureCount: 100_000 }, 'Eligible for debate'],
  [{ state: 'closed' }, 'Below 100,000'],
  [{ scheduledDebateDate: TODAY }, 'Debate scheduled'],
  [{ scheduledDebateDate: '2026-10-19' }, 'Awaiting outcome'],
  [{ scheduledDebateDate: '2026-10-19', debateDate: '2026-10-19' }, 'Debated'],
  [{ signatureCount: 150_000, isDebateDeclined: true }, 'Not debated'],
])('labels the debate of %j as %s', (fields, expected) => {
  expect(getMilestones(fields)[1].label).toBe(expected);
});

test('splits text at line breaks and drops blank lines', () => {
  expect(splitParagraphs('One.\r\n \r\nTwo.\r\n')).toEqual(['One.', 'Two.']);
});
