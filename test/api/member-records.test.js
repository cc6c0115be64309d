import { parseCareerEntries } from '@/api/member-career';
import { parseInterests } from '@/api/member-interests';
import { parsePeerVotes } from '@/api/peer-votes';
import { parseQuestion } from '@/api/written-questions';
import { buildTimeline } from '@/lib/career';
import { describeInterestDates } from '@/lib/interest';
import { describeQuestionStatus } from '@/lib/question';

describe('interests', () => {
  const buildCategory = (id, interestFields) => ({
    id,
    name: `Category ${id}`,
    sortOrder: id,
    interests: [{ id: 1, interest: 'Entry', createdWhen: '2025-11-24T14:27:42.69', ...interestFields }],
  });
  const describeDates = (fields) =>
    describeInterestDates(parseInterests({ value: [buildCategory(1, fields)] })[0]);

  test('makes the entries of a repeated category adjacent', () => {
    const interests = parseInterests({ value: [1, 2, 1].map((id) => buildCategory(id)) });

    expect(interests.map(({ category }) => category)).toEqual(['Category 1', 'Category 1', 'Category 2']);
  });

  test('keeps entries nested to any depth', () => {
    const childInterests = [
      { id: 2, interest: 'Child', childInterests: [{ id: 3, interest: 'Grandchild' }] },
    ];

    const [interest] = parseInterests({ value: [buildCategory(1, { childInterests })] });

    expect(interest.children[0].children[0].lines).toEqual(['Grandchild']);
  });

  test('prefers the register’s own date to the record’s timestamp', () => {
    expect(describeDates({ interest: 'Entry\r\n(Registered 2 May 2024)' })).toBe('Registered 2 May 2024');
  });

  test('labels the timestamps of an entry with no date in its text', () => {
    expect(
      describeDates({ lastAmendedWhen: '2026-01-05T00:00:00', deletedWhen: '2026-02-01T00:00:00' }),
    ).toBe('Added 24 Nov 2025 · Amended 5 Jan 2026 · Removed 1 Feb 2026');
  });
});

describe('written questions', () => {
  const QUESTION = {
    id: 1,
    uin: '7',
    askingMemberId: 2,
    dateTabled: '2026-09-01T00:00:00',
    questionText: 'Why?',
  };

  test.each([
    [{ dateAnswered: '2026-09-04T00:00:00' }, 'Answered 4 Sep 2026'],
    [{ dateForAnswer: '2026-09-08T00:00:00' }, 'Awaiting an answer, due 8 Sep 2026'],
    [
      { dateAnswered: '2026-09-04T00:00:00', answerIsHolding: true },
      'Holding answer; awaiting a full answer',
    ],
    [{ isWithdrawn: true }, 'Withdrawn'],
  ])('describes %j as "%s"', (fields, expectedStatus) => {
    expect(describeQuestionStatus(parseQuestion({ value: { ...QUESTION, ...fields } }))).toBe(expectedStatus);
  });

  test('uses the question’s number until it has a heading', () => {
    expect(parseQuestion({ value: QUESTION }).heading).toBe('Question 7');
  });
});

describe('career', () => {
  const entries = parseCareerEntries({
    value: {
      representations: [{ house: 1, name: 'Sampleton', startDate: '2010-05-06', endDate: '2019-11-06' }],
      houseMemberships: [
        { house: 1, name: 'Commons', startDate: '2010-05-06', endDate: '2019-11-06' },
        { house: 2, name: 'Lords', startDate: '2020-09-01', endDate: null },
      ],
      partyAffiliations: null,
      governmentPosts: [],
      oppositionPosts: [],
      otherPosts: [],
      committeeMemberships: [],
    },
  });

  test('lists a peer’s membership above their earlier seat', () => {
    expect(buildTimeline(entries, { status: 'active' })).toMatchObject([
      { title: 'Member of the House of Lords', period: 'Since September 2020', isCurrent: true },
      { title: 'MP for Sampleton', period: 'May 2010 to November 2019', isCurrent: false },
    ]);
  });

  test('marks no entry of a former member as current', () => {
    expect(buildTimeline(entries, { status: 'former' })[0]).toMatchObject({
      period: 'From September 2020',
      isCurrent: false,
    });
  });
});

test('reports a peer who was a teller in neither lobby as a teller', () => {
  const flags = { inAffirmativeLobby: false, inNegativeLobby: false, actedAsTeller: true };
  const value = { id: 1, date: '2026-09-01T00:00:00', divisionNumber: 1, title: 'Sample Bill', ...flags };

  expect(parsePeerVotes({ totalResults: 1, items: [{ value }] }).votes[0].vote).toBe('teller');
});
