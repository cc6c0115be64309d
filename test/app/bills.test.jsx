import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDaysToDate, formatShortDate } from '@/lib/date';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import { CURRENT_SESSION_ID } from '../../dev/mock-server/sample-bills';
import { createFakeClock } from '../fakes/fake-clock';
import { HEXHAM_MP } from '../support/known-records';
import { getListItems, scrollToListEnd } from '../support/list-driver';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { buildBill, buildStage, STAGE_IDS } from '../support/sample-bills';
import { startTestServer } from '../support/test-server';
import { TEST_NOW_MS, TEST_TODAY } from '../support/test-time';

const SEARCH_LABEL = 'Search bills by title';
const SECOND_PAGE_FAULT = { mode: 'serverError', urlPart: 'Skip=25' };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const formatOffset = (dayOffset) => formatShortDate(addDaysToDate(TEST_TODAY, dayOffset));

/** 30 bills at first reading, then one on the second page that is at second reading. */
const TWO_PAGES = [
  ...Array.from({ length: 30 }, (_, index) =>
    buildBill({ id: index + 1, title: `Sample Bill ${index + 1}` }),
  ),
  buildBill({
    id: 31,
    title: 'Children’s Homes Bill',
    stages: [buildStage(STAGE_IDS.commonsSecondReading, 4)],
  }),
];

async function renderBills(path, bills, { fault, ...options } = {}) {
  const server = await startTestServer();
  server.state.bills = bills;
  if (fault) server.faults.add(fault);
  return renderApp({ path, server, ...options });
}

const renderBill = (fields, options) => renderBills('/bill/1', [buildBill(fields)], options);

async function restartOffline(path, { server, services }, options) {
  await flushUpdates();
  screen.unmount();
  await renderApp({ path, server, storage: services.storage, isOnline: false, ...options });
}

describe('the bill list', () => {
  test('shows a bill with its House, stage and scheduled date', async () => {
    await renderBills('/bills', TWO_PAGES.slice(-1));

    expect(await screen.findByTestId('bill-row')).toHaveTextContent(
      `Children’s Homes BillCommons · Second readingScheduled ${formatOffset(4)}`,
    );
  });

  test('dates a bill by its last sitting, although the mock’s lastUpdate is today', async () => {
    await renderBills('/bills', [buildBill({ stages: [buildStage(STAGE_IDS.commonsFirstReading, -90)] })]);

    expect(await screen.findByText(formatOffset(-90))).toBeOnTheScreen();
  });

  test('opens a bill', async () => {
    const { getPathname } = await renderBills('/bills', [buildBill({ id: 7 })]);

    fireEvent.press(await screen.findByText('Sample Bill'));

    await screen.findByText('Stage by stage');
    expect(getPathname()).toBe('/bill/7');
  });

  test('filters by stage on the server', async () => {
    const { server } = await renderBills('/bills', TWO_PAGES);
    await screen.findByText('Sample Bill 1');

    fireEvent.press(screen.getByRole('tab', { name: 'Second reading' }));

    await screen.findByText('Children’s Homes Bill');
    expect(server.requests.map(({ query }) => query.BillStage)).toContainEqual(['2', '7']);
  });

  test('finds a title on a later page without its apostrophe', async () => {
    await renderBills('/bills', TWO_PAGES);

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), ' CHILDRENS ');

    expect(await screen.findByText('Children’s Homes Bill')).toBeOnTheScreen();
  });

  test('neither sends nor stores the search text', async () => {
    const { server, services } = await renderBills('/bills', TWO_PAGES);

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'zeppelin');

    await screen.findByText('No bills match');
    expect(JSON.stringify([server.requests, [...services.storage.values]])).not.toContain('zeppelin');
  });

  test('does not report "no match" offline when only the first page is saved', async () => {
    const { services } = await renderBills('/bills', TWO_PAGES, { fault: SECOND_PAGE_FAULT });
    await screen.findByText('Sample Bill 1');
    await act(() => services.networkMonitor.setIsOnline(false));

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'children');

    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  });

  test('marks the matches in a saved first page as incomplete', async () => {
    const { services } = await renderBills('/bills', TWO_PAGES, { fault: SECOND_PAGE_FAULT });
    await screen.findByText('Sample Bill 1');
    await act(() => services.networkMonitor.setIsOnline(false));

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), '12');

    expect(await screen.findByText('More is available when online.')).toBeOnTheScreen();
  });

  test('rejects a search of 100,000 characters', async () => {
    await renderBills('/bills', TWO_PAGES);

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'a'.repeat(100_000));

    expect(await screen.findByText(/too long to search/)).toBeOnTheScreen();
  });

  test('keeps the first page when the second fails, and retries it', async () => {
    const { server } = await renderBills('/bills', TWO_PAGES, { fault: SECOND_PAGE_FAULT });
    await screen.findByText('Sample Bill 1');

    await scrollToListEnd();
    await screen.findByText('Couldn’t load any more.');
    expect(getListItems()).toHaveLength(25);

    server.faults.clear();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await waitFor(() => expect(getListItems()).toHaveLength(31));
  });

  test('shows the saved list after an offline restart', async () => {
    const app = await renderBills('/bills', [buildBill()]);
    await screen.findByText('Sample Bill');

    await restartOffline('/bills', app);

    expect(await screen.findByText('Sample Bill')).toBeOnTheScreen();
  });

  test.each(Object.keys(FAULT_HANDLERS))('offers a retry after fault mode=%s', async (mode) => {
    const requestTimeoutMs = mode === 'timeout' ? 50 : undefined;
    await renderBills('/bills', TWO_PAGES, { fault: { mode, urlPart: '/bills/' }, requestTimeoutMs });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('a bill', () => {
  test('marks only the future dates of a stage as scheduled', async () => {
    await renderBill({ stages: [buildStage(STAGE_IDS.commonsCommittee, -3, 5)] });

    expect(await screen.findByTestId('stage-row')).toHaveTextContent(
      `Committee stageCommons${formatOffset(-3)}Scheduled: ${formatOffset(5)}`,
    );
  });

  test('keeps a saved date as scheduled once it has passed', async () => {
    const app = await renderBill({ stages: [buildStage(STAGE_IDS.commonsSecondReading, 2)] });
    await screen.findByTestId('stage-row');

    await restartOffline('/bill/1', app, { clock: createFakeClock(TEST_NOW_MS + WEEK_MS) });

    expect(await screen.findByText(`Scheduled: ${formatOffset(2)}`)).toBeOnTheScreen();
  });

  test.each([
    ['Lapsed', { sessionIds: [CURRENT_SESSION_ID - 1] }],
    ['Withdrawn', { withdrawnDate: TEST_TODAY }],
    ['Defeated', { isDefeated: true }],
  ])('that is %s does not look live', async (label, fields) => {
    await renderBill({ ...fields, stages: [buildStage(STAGE_IDS.commonsSecondReading, 5)] });

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.queryByText(/In the Commons|Scheduled/)).not.toBeOnTheScreen();
  });

  test('that is an Act is shown as law', async () => {
    await renderBill({ isAct: true, stages: [buildStage(STAGE_IDS.royalAssent, -3)] });

    expect(await screen.findByText('Now law')).toBeOnTheScreen();
  });

  test('at Royal Assent with isAct false is not shown as law', async () => {
    await renderBill({ stages: [buildStage(STAGE_IDS.royalAssent)] });

    expect(await screen.findByText('Awaiting Royal Assent')).toBeOnTheScreen();
  });

  test('with no stages says so', async () => {
    await renderBill({ stages: [] });

    expect(await screen.findByText('Parliament lists no stages for this bill.')).toBeOnTheScreen();
  });

  test('opens the profile of a sponsor', async () => {
    const { getPathname } = await renderBill({ sponsors: [{ memberId: HEXHAM_MP.id }] });

    fireEvent.press(await screen.findByText(HEXHAM_MP.name));

    await waitFor(() => expect(getPathname()).toBe(`/member/${HEXHAM_MP.id}`));
  });

  test('names a sponsor that is an organisation', async () => {
    await renderBill({ sponsors: [{ memberId: null, organizationName: 'Sample Department' }] });

    expect(await screen.findByText('Sample Department')).toBeOnTheScreen();
  });

  test('stays on screen when a refresh fails', async () => {
    const { server } = await renderBill();
    await screen.findByText('Sample Bill');
    server.faults.add({ mode: 'html' });

    await pullToRefresh();

    await screen.findByText(/Couldn’t update/);
    expect(screen.getByText('Sample Bill')).toBeOnTheScreen();
  });

  test.each(Object.keys(FAULT_HANDLERS))('shows a message after fault mode=%s', async (mode) => {
    const requestTimeoutMs = mode === 'timeout' ? 50 : undefined;
    await renderBill({}, { fault: { mode, urlPart: '/Bills/1' }, requestTimeoutMs });

    expect(await screen.findByText(/^(Couldn’t load this|Bill not found)$/)).toBeOnTheScreen();
  });

  test('is unavailable offline when it is not saved', async () => {
    await renderBill({}, { isOnline: false });

    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  });

  test.each(['/bill/2', '/bill/abc'])('is not found at %s', async (path) => {
    await renderBills(path, [buildBill()]);

    expect(await screen.findByText('Bill not found')).toBeOnTheScreen();
  });
});
