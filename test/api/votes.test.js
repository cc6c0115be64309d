import {
  fetchCommonsDivisionCount,
  fetchCommonsDivisionPage,
  fetchCommonsMemberVotePage,
  parseCommonsDivision,
  parseCommonsMemberVotePage,
} from '@/api/commons-votes';
import { fetchLordsDivisionCount, fetchLordsDivisionPage, parseLordsDivision } from '@/api/lords-votes';
import { getMemberVote } from '@/lib/division';
import { addDivision } from '../../dev/mock-server/division-records';
import { buildDivision, buildDivisionBody } from '../support/division-fixtures';
import { HEXHAM_MP, PEER_WITH_SHARED_EMAIL as PEER } from '../support/known-records';
import { splitVoters } from '../support/mock-divisions';
import { startTestServer } from '../support/test-server';

const MALFORMED = expect.objectContaining({ kind: 'malformed' });

describe('parseCommonsDivision', () => {
  const body = buildDivisionBody(splitVoters({ ayeCount: 250, noCount: 288 }));

  test('decides the result from the official figures', () => {
    expect(parseCommonsDivision({ ...body, NoCount: 249 })).toMatchObject({ noCount: 249, result: 'aye' });
  });

  test.each(['2026-10-21T00:00:00', '2026-10-21T23:59:00.123'])('reads %s as 21 October', (timestamp) => {
    expect(parseCommonsDivision({ ...body, Date: timestamp }).date).toBe('2026-10-21');
  });

  test('accepts null teller lists', () => {
    expect(parseCommonsDivision({ ...body, AyeTellers: null, NoTellers: null }).result).toBe('no');
  });

  test('accepts an empty lobby', () => {
    expect(parseCommonsDivision({ ...body, Ayes: [], AyeCount: 0 }).ayeCount).toBe(0);
  });

  test('records who cast a proxy vote', () => {
    const division = buildDivision({
      ayeIds: [HEXHAM_MP.id],
      proxyNames: { [HEXHAM_MP.id]: 'Sample Proxy' },
    });

    expect(division.proxies).toEqual([{ memberId: HEXHAM_MP.id, proxyName: 'Sample Proxy' }]);
  });

  test('records no proxy vote for a member who did not vote', () => {
    expect(buildDivision({ proxyNames: { [HEXHAM_MP.id]: 'Sample Proxy' } }).proxies).toEqual([]);
  });

  test.each(['DivisionId', 'Date', 'Title', 'AyeCount', 'NoCount', 'Ayes', 'Noes'])(
    'rejects a missing %s',
    (name) => {
      expect(() => parseCommonsDivision({ ...body, [name]: undefined })).toThrow(MALFORMED);
    },
  );

  test('labels a null title', () => {
    expect(parseCommonsDivision({ ...body, Title: null }).title).toBe('Untitled division');
  });

  test('keeps the vote of a member whose name and party are null', () => {
    const voter = { ...body.Ayes[0], Name: null, Party: null };

    expect(getMemberVote(parseCommonsDivision({ ...body, Ayes: [voter] }), voter.MemberId)).toBe('aye');
  });

  test('rejects votes with no names', () => {
    expect(() => parseCommonsDivision({ ...body, Ayes: [], Noes: [] })).toThrow(MALFORMED);
  });
});

describe('parseLordsDivision', () => {
  const body = buildDivisionBody({
    house: 'lords',
    ...splitVoters({ house: 'lords', ayeCount: 90, noCount: 60 }),
  });

  test('returns the same fields as for the Commons', () => {
    expect(Object.keys(parseLordsDivision(body)).sort()).toEqual(Object.keys(buildDivision({})).sort());
  });

  test('reports a teller who is also in their lobby as a teller', () => {
    expect(getMemberVote(buildDivision({ house: 'lords', noTellerIds: [PEER.id] }), PEER.id)).toBe(
      'teller_no',
    );
  });

  test('accepts a null list for a lobby with no votes', () => {
    const fields = { notContents: null, authoritativeNotContentCount: 0 };

    expect(parseLordsDivision({ ...body, ...fields }).noCount).toBe(0);
  });

  test.each(['contents', 'notContents'])('rejects %s=null when that lobby has votes', (name) => {
    expect(() => parseLordsDivision({ ...body, [name]: null })).toThrow(MALFORMED);
  });

  test('keeps the vote of a peer whose name and party are null', () => {
    const voter = { ...body.contents[0], name: null, party: null };

    expect(getMemberVote(parseLordsDivision({ ...body, contents: [voter] }), voter.memberId)).toBe('aye');
  });

  test('follows the service’s inquorate flag', () => {
    expect(parseLordsDivision({ ...body, isInquorate: true }).result).toBe('inquorate');
  });

  test('converts the motion to text', () => {
    const amendmentMotionNotes = '<p>To insert &ldquo;must&rdquo;. The House divided:</p>';

    expect(parseLordsDivision({ ...body, amendmentMotionNotes }).motionText).toBe('To insert “must”.');
  });

  test('shortens a long motion', () => {
    const { motionText } = parseLordsDivision({ ...body, amendmentMotionNotes: 'word '.repeat(5_000) });

    expect(motionText).toMatch(/^.{1,1500}…$/);
  });
});

test('a teller’s side comes from the teller lists when the row’s flags are false', () => {
  const row = {
    MemberId: HEXHAM_MP.id,
    MemberVotedAye: false,
    MemberVotedNo: false,
    MemberWasTeller: true,
    PublishedDivision: buildDivisionBody({ ayeTellerIds: [HEXHAM_MP.id] }),
  };

  expect(parseCommonsMemberVotePage([row])[0].vote).toBe('teller_aye');
});

describe('requests', () => {
  const DATE = '2020-03-03';
  const RANGE = { startDate: DATE, endDate: DATE };

  async function startServerWithVotes(house, memberId) {
    const server = await startTestServer();
    addDivision(server.state, { house, date: DATE, number: 1, ayeIds: [memberId], noIds: [memberId] });
    addDivision(server.state, { house, date: DATE, number: 2, noTellerIds: [memberId] });
    addDivision(server.state, { house, date: DATE, number: 3 });
    return server;
  }

  test('a search page holds the divisions in a date range', async () => {
    const { http } = await startServerWithVotes('commons', HEXHAM_MP.id);

    expect((await fetchCommonsDivisionPage(http, RANGE)).map(({ number }) => number)).toEqual([3, 2, 1]);
  });

  describe.each([
    ['commons', fetchCommonsDivisionPage],
    ['lords', fetchLordsDivisionPage],
  ])('a title search in the %s', (house, fetchPage) => {
    test.each(["keepers' lighthouse", 'keepers’ lighthouse', 'lighthouse   bill'])(
      'for %j matches titles with either apostrophe',
      async (searchTerm) => {
        const { http, state } = await startTestServer();
        addDivision(state, { house, date: DATE, number: 1, title: "Sample Keepers' Lighthouse Bill" });
        addDivision(state, { house, date: DATE, number: 2, title: 'Sample Keepers’ Lighthouse Bill' });

        expect(await fetchPage(http, { searchTerm })).toHaveLength(2);
      },
    );
  });

  test('a member’s page includes telling and omits missed divisions', async () => {
    const { http } = await startServerWithVotes('commons', HEXHAM_MP.id);

    const rows = await fetchCommonsMemberVotePage(http, { ...RANGE, memberId: HEXHAM_MP.id });

    expect(rows.map(({ vote }) => vote)).toEqual(['teller_no', 'both']);
  });

  test.each([
    ['commons', fetchCommonsDivisionCount, HEXHAM_MP.id],
    ['lords', fetchLordsDivisionCount, PEER.id],
  ])('a member’s count in the %s includes telling', async (house, fetchCount, memberId) => {
    const { http } = await startServerWithVotes(house, memberId);

    expect(await fetchCount(http, { ...RANGE, memberId })).toBe(2);
  });
});
