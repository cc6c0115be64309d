import fc from 'fast-check';
import { addDaysToDate } from '@/lib/date';
import { fetchVoteHistoryPage } from '@/services/vote-history';
import { addDivision, findMockVote } from '../../dev/mock-server/division-records';
import { HEXHAM_MP, PEER_WITH_SHARED_EMAIL } from '../support/known-records';
import { startTestServer } from '../support/test-server';
import { TEST_TODAY } from '../support/test-time';

const MP = {
  id: HEXHAM_MP.id,
  house: 'commons',
  startDate: '2026-03-05',
  endDate: null,
  confirmedDate: TEST_TODAY,
};
const PEER = { id: PEER_WITH_SHARED_EMAIL.id, house: 'lords' };

/** Starts a server whose only Commons divisions have the given fields. */
async function startServerWithDivisions(divisionFields) {
  const server = await startTestServer();
  server.state.divisions.commons = [];
  divisionFields.forEach((fields) => addDivision(server.state, fields));
  return server;
}

async function fetchAllRows(http, member, searchTerm = '') {
  const rows = [];
  let cursor = null;
  do {
    const page = await fetchVoteHistoryPage(http, { member, searchTerm, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return rows;
}

const fetchVotes = async (...parameters) => (await fetchAllRows(...parameters)).map(({ vote }) => vote);

describe('an MP’s history', () => {
  test.each([
    ['aye', { ayeIds: [MP.id] }],
    ['no', { noIds: [MP.id] }],
    ['both', { ayeIds: [MP.id], noIds: [MP.id] }],
    ['teller_aye', { ayeTellerIds: [MP.id] }],
    ['teller_no', { noTellerIds: [MP.id] }],
    ['absent', {}],
  ])('reports vote=%s', async (expectedVote, fields) => {
    const { http } = await startServerWithDivisions([fields]);

    expect(await fetchVotes(http, MP)).toEqual([expectedVote]);
  });

  test('reports no missed division after the last date on which the member is known to sit', async () => {
    const { http } = await startServerWithDivisions([{}]);

    expect(await fetchVotes(http, { ...MP, confirmedDate: addDaysToDate(TEST_TODAY, -1) })).toEqual([]);
  });

  test('rejects an empty list of votes that the count contradicts', async () => {
    const { http, faults } = await startServerWithDivisions([{ ayeIds: [MP.id] }]);
    faults.add({ mode: 'emptyList', urlPart: 'membervoting' });

    await expect(fetchVotes(http, MP)).rejects.toMatchObject({ kind: 'malformed' });
  });

  test('reports every division once with its true vote, wherever the pages divide', async () => {
    const { http, state } = await startTestServer();
    const divisionArbitrary = fc.record({ dayOffset: fc.nat(3), hasVoted: fc.nat(9).map(Boolean) });

    await fc.assert(
      fc.asyncProperty(fc.array(divisionArbitrary, { maxLength: 120, size: 'max' }), async (samples) => {
        state.divisions.commons = [];
        samples.forEach(({ dayOffset, hasVoted }) =>
          addDivision(state, {
            date: addDaysToDate(state.today, -dayOffset),
            ayeIds: hasVoted ? [MP.id] : [],
          }),
        );

        const rows = await fetchAllRows(http, MP);

        expect(rows.map(({ division, vote }) => [division.id, vote])).toEqual(
          state.divisions.commons.map(({ id, ayeIds }) => [id, ayeIds.length > 0 ? 'aye' : 'absent']),
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test.each([
    ['before the membership', '2026-03-04'],
    ['on polling day', MP.startDate],
    ['on the last day', '2026-06-10'],
    ['after the membership', '2026-06-11'],
  ])('omits a missed division %s', async (_title, date) => {
    const { http } = await startServerWithDivisions([{ date }]);

    expect(await fetchVotes(http, { ...MP, endDate: '2026-06-10' })).toEqual([]);
  });

  test('continues with the votes of an earlier membership', async () => {
    const { http } = await startServerWithDivisions([
      { date: '2026-04-01', ayeIds: [MP.id] },
      { date: '2026-02-02' },
      { date: '2025-11-03', noIds: [MP.id] },
    ]);

    expect(await fetchVotes(http, MP)).toEqual(['aye', 'no']);
  });

  test('returns a match from an earlier membership on the first page', async () => {
    const { http } = await startServerWithDivisions([
      { date: '2025-11-03', title: 'Sample Canals Bill', noIds: [MP.id] },
    ]);

    const { items } = await fetchVoteHistoryPage(http, { member: MP, searchTerm: 'canals', cursor: null });

    expect(items).toHaveLength(1);
  });

  test('lists missed divisions among search results', async () => {
    const { http } = await startServerWithDivisions([
      { title: 'Sample Canals Bill: Second Reading', noIds: [MP.id] },
      { title: 'Sample Roads Bill: Second Reading', ayeIds: [MP.id] },
      { title: 'Sample Canals Bill: Third Reading' },
    ]);

    expect(await fetchVotes(http, MP, 'canals')).toEqual(['absent', 'no']);
  });

  test('rejects when the member’s votes fail to load, so no vote looks missed', async () => {
    const { http, faults } = await startTestServer();
    faults.add({ mode: 'serverError', urlPart: 'membervoting' });

    await expect(fetchAllRows(http, MP)).rejects.toMatchObject({ status: 500 });
  });
});

describe('a peer’s history', () => {
  test('pages through every vote that they cast', async () => {
    const { http, state } = await startTestServer();
    const expectedIds = state.divisions.lords.filter((row) => findMockVote(row, PEER.id)).map(({ id }) => id);

    const rows = await fetchAllRows(http, PEER);

    expect(expectedIds.length).toBeGreaterThan(20);
    expect(rows.map(({ division }) => division.id)).toEqual(expectedIds);
  });

  test('reports a teller’s side', async () => {
    const { http, state } = await startTestServer();
    addDivision(state, { house: 'lords', noTellerIds: [PEER.id] });

    expect((await fetchVotes(http, PEER))[0]).toBe('teller_no');
  });
});
