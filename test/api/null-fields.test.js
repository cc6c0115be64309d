import { fetchBill, fetchSessionBillPage } from '@/api/bills';
import { parseElectionResult } from '@/api/election-result';
import { fetchContributionPage, parseDebateContribution } from '@/api/hansard';
import { parseInterests } from '@/api/member-interests';
import { parseMember } from '@/api/members';
import { parsePeerVotes } from '@/api/peer-votes';
import { parseNonSittingPeriods } from '@/api/sitting-calendar';
import { parseQuestionSearch } from '@/api/written-questions';
import { describeMember } from '@/lib/member';
import { isRecessWeek } from '@/lib/week';

const TIMESTAMP = '2026-09-07T00:00:00';

const createStubHttp = (body) => ({ getJson: async () => body });

describe('a member', () => {
  const MEMBERSHIP = { house: 1, membershipFrom: 'Sampleton', membershipStartDate: TIMESTAMP };
  const parseMemberWith = (fields) =>
    parseMember({
      value: {
        id: 1,
        nameDisplayAs: 'Sam Sample',
        nameListAs: 'Sample, Sam',
        latestParty: { id: 15, name: 'Labour' },
        latestHouseMembership: MEMBERSHIP,
        ...fields,
      },
    });

  test('with a null party is described without one', () => {
    expect(describeMember(parseMemberWith({ latestParty: null }))).toBe('MP for Sampleton');
  });

  test('with a null constituency name is described without one', () => {
    const latestHouseMembership = { ...MEMBERSHIP, membershipFrom: null };

    expect(describeMember(parseMemberWith({ latestHouseMembership }))).toBe('Labour MP');
  });

  test('with a null list name is sorted by their display name', () => {
    expect(parseMemberWith({ nameListAs: null }).sortName).toBe('sam sample');
  });

  test('who is not active and has a null statusId is inactive', () => {
    const membershipStatus = { statusIsActive: false, statusId: null };

    expect(parseMemberWith({ latestHouseMembership: { ...MEMBERSHIP, membershipStatus } }).status).toBe(
      'inactive',
    );
  });

  test('with a null start date is malformed', () => {
    const latestHouseMembership = { ...MEMBERSHIP, membershipStartDate: null };

    expect(() => parseMemberWith({ latestHouseMembership })).toThrow('membershipStartDate');
  });
});

describe('an election result', () => {
  const RESULT = { electionDate: TIMESTAMP, isGeneralElection: true, majority: 20, turnout: 100 };
  const UNRANKED_CANDIDATES = [40, 60].map((votes) => ({ name: 'Sample', rankOrder: null, votes }));

  test.each([
    ['null candidates', null],
    ['null ranks', UNRANKED_CANDIDATES],
  ])('with %s has the published majority and no candidates', (_, candidates) => {
    expect(parseElectionResult({ value: { ...RESULT, candidates } })).toMatchObject({
      majority: 20,
      candidates: null,
    });
  });
});

describe('Hansard', () => {
  const ROW = {
    ContributionExtId: 'A',
    ContributionTextFull: 'Sample text.',
    DebateSectionExtId: 'D',
    DebateSection: 'Sample debate',
    SittingDate: TIMESTAMP,
    House: 'Commons',
    MemberId: 1,
  };
  const fetchPage = (Results) =>
    fetchContributionPage(createStubHttp({ Results, TotalResultCount: 10 }), { memberId: 1 });

  test.each([{ ContributionExtId: null }, { DebateSectionExtId: null }, { MemberId: 2 }])(
    'omits a row with %j and counts it in nextCursor',
    async (fields) => {
      const page = await fetchPage([{ ...ROW, ContributionExtId: 'B', ...fields }, ROW]);

      expect(page).toMatchObject({ items: [{ id: 'A' }], nextCursor: 2 });
    },
  );

  test('rejects a page that holds only another member’s speeches', async () => {
    await expect(fetchPage([{ ...ROW, MemberId: 2 }])).rejects.toMatchObject({ kind: 'malformed' });
  });

  test('finds a contribution in a debate whose child debate has a null title', () => {
    const Overview = { ExtId: 'D', Title: 'Sample debate', Date: TIMESTAMP, House: 'Commons' };
    const debate = {
      Overview,
      Items: [{ ExternalId: 'A', Value: 'Sample text.' }],
      ChildDebates: [{ Overview: { ...Overview, Title: null }, Items: [] }],
    };

    expect(parseDebateContribution(debate, 'A').debateTitle).toBe('Sample debate');
  });
});

describe('a bill', () => {
  const BILL = {
    billId: 1,
    shortTitle: null,
    originatingHouse: 'Commons',
    currentHouse: 'Commons',
    isAct: false,
    isDefeated: false,
    introducedSessionId: 40,
    includedSessionIds: [40],
    currentStage: { id: 1, stageId: 6, description: null, house: 'Commons', sortOrder: 1 },
  };

  test('with a null title and stage name is listed', async () => {
    const http = createStubHttp({ items: [BILL], totalResults: 1 });

    const { items } = await fetchSessionBillPage(http, { sessionId: 40, cursor: 0 });

    expect(items).toMatchObject([{ title: 'Untitled bill', currentStage: { name: 'Unnamed stage' } }]);
  });

  test('keeps a sponsor whose name is null', async () => {
    const http = createStubHttp({
      ...BILL,
      sponsors: [{ member: { memberId: 2, name: null }, sortOrder: 1 }],
    });

    expect((await fetchBill(http, 1)).sponsors).toMatchObject([{ memberId: 2 }]);
  });
});

test('a written question with a null heading, number and text is listed', () => {
  const value = { id: 1, dateTabled: TIMESTAMP, heading: null, uin: null, questionText: null };

  const { questions } = parseQuestionSearch({ totalResults: 1, results: [{ value }] });

  expect(questions).toMatchObject([{ heading: 'Written question' }]);
});

test('a peer’s vote with a null title is listed', () => {
  const flags = { inAffirmativeLobby: true, inNegativeLobby: false, actedAsTeller: false };
  const value = { id: 1, date: TIMESTAMP, divisionNumber: 1, title: null, ...flags };

  expect(parsePeerVotes({ totalResults: 1, items: [{ value }] }).votes).toMatchObject([{ vote: 'aye' }]);
});

test('an interest in a category with a null name is listed', () => {
  const category = { id: 1, name: null, interests: [{ id: 1, interest: 'Entry' }] };

  expect(parseInterests({ value: [category] })).toMatchObject([{ lines: ['Entry'] }]);
});

test('a non-sitting period with a null House applies to neither House', () => {
  const periods = parseNonSittingPeriods([
    { House: null, StartDate: TIMESTAMP, EndDate: '2026-09-30T00:00:00' },
  ]);

  expect(isRecessWeek('2026-09-07', periods)).toBe(false);
});
