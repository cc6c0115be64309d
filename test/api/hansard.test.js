import { fetchContribution, fetchContributionPage } from '@/api/hansard';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import { BATH_MP, HEXHAM_MP } from '../support/known-records';
import { startTestServer } from '../support/test-server';

test('pages through a member’s contributions, newest first', async () => {
  const { http } = await startTestServer();

  const firstPage = await fetchContributionPage(http, { memberId: HEXHAM_MP.id });
  const lastPage = await fetchContributionPage(http, {
    memberId: HEXHAM_MP.id,
    skip: firstPage.nextCursor,
    take: 100,
  });

  const dates = [...firstPage.items, ...lastPage.items].map(({ date }) => date);
  expect(dates).toHaveLength(firstPage.totalCount);
  expect(dates).toEqual([...dates].sort().reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('filters by search term, House and dates', async () => {
  const { http, state } = await startTestServer();
  const html = 'Sample text on lighthouses.';
  const expected = addSpeech(state, { memberId: BATH_MP.id, html, date: '2026-03-02' });
  addSpeech(state, { memberId: BATH_MP.id, html, date: '2026-03-03' });
  addSpeech(state, { memberId: BATH_MP.id, html, date: '2026-03-02', house: 'lords' });

  const { items } = await fetchContributionPage(http, {
    searchTerm: 'lighthouses',
    house: 'commons',
    startDate: '2026-03-01',
    endDate: '2026-03-02',
  });

  expect(items.map(({ id }) => id)).toEqual([expected.id]);
});

test('refetches a listed contribution from its debate', async () => {
  const { http } = await startTestServer();
  const [listed] = (await fetchContributionPage(http, { memberId: HEXHAM_MP.id })).items;

  expect(await fetchContribution(http, listed)).toEqual({ ...listed, speakerName: listed.attribution });
});

test('rejects with status 404 when the debate lacks the contribution', async () => {
  const { http, state } = await startTestServer();
  const { debateId } = addSpeech(state, { memberId: BATH_MP.id });

  await expect(fetchContribution(http, { debateId, id: debateId })).rejects.toMatchObject({ status: 404 });
});

test.each(['missingFields', 'html'])('rejects a %s response as malformed', async (mode) => {
  const { http, faults } = await startTestServer();
  faults.add({ mode });

  await expect(fetchContributionPage(http, {})).rejects.toMatchObject({ kind: 'malformed' });
});
