import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDaysToDate } from '@/lib/date';
import { formatDivisionDetails } from '@/lib/division';
import { getDivisionPath } from '@/lib/routes';
import { loadDivision } from '@/services/division-loader';
import { listSnapshotDivisions } from '@/store/snapshot-divisions';
import { addDivision } from '../../dev/mock-server/division-records';
import { ROSTER } from '../support/division-fixtures';
import { HEXHAM, HEXHAM_MP } from '../support/known-records';
import { splitVoters } from '../support/mock-divisions';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { startTestServer } from '../support/test-server';

const TITLE = 'Sample Lighthouses Bill: Second Reading';
const WITH_MP = { preferences: { myConstituencyId: HEXHAM.id, reducedMotion: true } };

/** Opens the list with one added division. With `isOnlyDivision` the sample divisions are removed. */
async function openList({ fields, isOnlyDivision = false, ...options } = {}) {
  const server = await startTestServer();
  if (isOnlyDivision) server.state.divisions.commons = [];
  const division = addDivision(server.state, {
    title: TITLE,
    ...splitVoters({ ayeCount: 41, noCount: 7 }),
    ...fields,
  });
  const context = await renderApp({ server, path: '/divisions', ...options });
  await screen.findByText(TITLE);
  await flushUpdates(50);
  return { ...context, division };
}

function submitSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Search by title'), text);
  fireEvent(screen.getByLabelText('Search by title'), 'submitEditing');
}

test('a row has the identifier, the split and the result', async () => {
  const { division } = await openList({ isOnlyDivision: true });

  expect(screen.getByRole('button', { name: TITLE })).toHaveTextContent(
    `${formatDivisionDetails(division)}${TITLE}Aye 41No 7Aye wins`,
  );
});

test('groups rows under their day', async () => {
  await openList({ isOnlyDivision: true, fields: { date: '2026-10-21' } });

  expect(screen.getByRole('heading', { name: 'Wednesday 21 October 2026' })).toBeOnTheScreen();
});

test('a row opens its replay', async () => {
  const { division, getPathname } = await openList(WITH_MP);

  fireEvent.press(screen.getByText(TITLE));
  await screen.findByLabelText('Replay position');

  expect(getPathname()).toBe(getDivisionPath(division));
});

test('requests the next 25 at the end of the list', async () => {
  const { server } = await openList();

  await act(async () => screen.root.find((node) => node.props.onEndReached).props.onEndReached());
  await flushUpdates(200);

  expect(server.requests.map(({ query }) => query)).toContainEqual({
    'queryParameters.skip': '25',
    'queryParameters.take': '25',
  });
});

test('switches to the Lords', async () => {
  const { server } = await openList();

  fireEvent.press(screen.getByRole('tab', { name: 'Lords' }));

  expect(await screen.findByText(formatDivisionDetails(server.state.divisions.lords[0]))).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('shows my MP’s vote once the division is saved', async () => {
  const fields = { ayeIds: [], noIds: [HEXHAM_MP.id] };
  const { runtime, division } = await openList({ isOnlyDivision: true, fields, ...WITH_MP });
  expect(screen.queryByText('Your MP')).not.toBeOnTheScreen();

  await act(() => loadDivision(runtime, division));

  expect(await screen.findByText('Your MP')).toBeOnTheScreen();
  expect(screen.getByText('No')).toBeOnTheScreen();
});

test('shows nothing for my MP in a division before their membership', async () => {
  const date = addDaysToDate(ROSTER.membersById.get(HEXHAM_MP.id).startDate, -1);
  const { runtime, division } = await openList({
    isOnlyDivision: true,
    fields: { date, ayeIds: [] },
    ...WITH_MP,
  });

  await act(() => loadDivision(runtime, division));
  await flushUpdates(50);

  expect(screen.queryByText('Your MP')).not.toBeOnTheScreen();
});

test('names no member in any request', async () => {
  const { server } = await openList(WITH_MP);

  expect(server.requests.filter(({ url }) => /member/i.test(url))).toEqual([]);
});

test('shows the bundled divisions offline on a first launch', async () => {
  await renderApp({ path: '/divisions', isOnline: false });

  expect(await screen.findByText(listSnapshotDivisions('commons')[0].title)).toBeOnTheScreen();
});

test('shows saved pages offline after a restart', async () => {
  const { server, services } = await openList();
  screen.unmount();

  await renderApp({ server, storage: services.storage, path: '/divisions', isOnline: false });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test.each([
  'serverError',
  'badRequest',
  'notFound',
  'rateLimit',
  'droppedConnection',
  'html',
  'missingFields',
  'emptyList',
])('keeps its rows under a banner after %s', async (mode) => {
  const { server } = await openList();
  server.faults.add({ mode });

  await pullToRefresh();

  expect(await screen.findByText(/Couldn’t update/)).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('finds an older division by a word of its title', async () => {
  const { server } = await openList();
  addDivision(server.state, { title: 'Sample Canals Bill', date: '2025-03-03' });

  submitSearch('canals');

  expect(await screen.findByText('Sample Canals Bill')).toBeOnTheScreen();
});

test('stores no search text', async () => {
  const { services } = await openList();

  submitSearch('zeppelin');
  await screen.findByText('No divisions match');

  expect((await services.storage.getAllKeys()).join()).not.toContain('zeppelin');
});

test('rejects an oversized search with no request', async () => {
  const { server } = await openList();

  submitSearch('z'.repeat(100_000));
  await flushUpdates(50);

  expect(screen.getByText(/Use 100 characters or fewer/)).toBeOnTheScreen();
  expect(server.requests.filter(({ url }) => url.includes('searchTerm'))).toEqual([]);
});
