import { fetchPetition, fetchPetitionPage, parsePetition } from '@/api/petitions';
import { buildPetition } from '../support/sample-petitions';
import { startTestServer } from '../support/test-server';

async function startServerWith(fields) {
  const server = await startTestServer();
  server.state.petitions = [buildPetition(fields)];
  return server;
}

test('derives hasResponse from the response, not from the state', async () => {
  const { http } = await startServerWith({ state: 'closed', response: { date: '2026-09-01' } });

  expect(await fetchPetition(http, 1)).toMatchObject({ state: 'closed', hasResponse: true });
});

test('reads a debate outcome with no date as declined', async () => {
  const { http } = await startServerWith({ debate: { date: null, overview: '' } });

  expect(await fetchPetition(http, 1)).toMatchObject({ debateDate: null, isDebateDeclined: true });
});

test('returns a null count for an onsCode that the response omits', async () => {
  const { http } = await startServerWith();

  expect((await fetchPetition(http, 1, { onsCode: 'E0' })).constituency.signatureCount).toBeNull();
});

test('drops a transcript link that is not HTTPS', async () => {
  const { http } = await startServerWith({ debate: { date: '2026-09-07' } });
  const body = await http.getJson('petitions', '/petitions/1.json');
  body.data.attributes.debate.transcript_url = 'tel:123';

  expect(parsePetition(body, null).transcriptUrl).toBeNull();
});

test('ends paging at the page that has no next link', async () => {
  const { http } = await startTestServer();

  const pages = await Promise.all([1, 2].map((page) => fetchPetitionPage(http, { state: 'open', page })));

  expect(pages.map(({ nextCursor }) => nextCursor)).toEqual([2, null]);
});
