import '../support/date-picker-modules';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { addDaysToDate } from '@/lib/date';
import { datePicker } from '@/services/device/date-picker';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import { HEXHAM_MP } from '../support/known-records';
import { getListItems, scrollToListEnd } from '../support/list-driver';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { TEST_TODAY } from '../support/test-time';

const QUERY_LABEL = 'Word or phrase';
const DATE_ORDER_MESSAGE = 'The end date can’t be before the start date.';
const CANAL_SPEECH = { html: 'Sample text on the <em>canal</em> &amp; its locks.' };

async function renderSearch(speeches = [CANAL_SPEECH], options) {
  const app = await renderApp({ path: '/debates', datePicker, ...options });
  app.server.state.hasSampleSpeeches = false;
  speeches.forEach((fields) => addSpeech(app.server.state, { memberId: HEXHAM_MP.id, ...fields }));
  return app;
}

const pressControl = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const typeQuery = (text) => act(async () => fireEvent.changeText(screen.getByLabelText(QUERY_LABEL), text));

async function submitQuery(text) {
  await typeQuery(text);
  await pressControl('button', 'Search');
}

/** Operates the real library: its dialog on Android, and its native view on iOS. */
async function pickDate(label, dayOffset) {
  const date = parseISO(addDaysToDate(TEST_TODAY, dayOffset));
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await pressControl('button', new RegExp(`^${label}`));
  } else {
    const nativeEvent = { timestamp: date.getTime() };
    await act(async () => fireEvent(screen.getByLabelText(label), 'change', { nativeEvent }));
  }
}

const listSearchRequests = (server) => server.requests.filter(({ service }) => service === 'hansard');
const getLastParameter = (server, name) => listSearchRequests(server).at(-1).query[`queryParameters.${name}`];

test('sends no request before a search, even on a pull to refresh', async () => {
  const { server } = await renderSearch();

  await pullToRefresh();

  expect(listSearchRequests(server)).toEqual([]);
});

test('shows a snippet with the word highlighted', async () => {
  await renderSearch();

  await submitQuery('CANAL');

  expect(await screen.findByText('Sample text on the canal & its locks.')).toBeOnTheScreen();
  expect(screen.getByTestId('snippet-match')).toHaveTextContent('canal');
});

test('shows the party of the attribution, not the current one', async () => {
  await renderSearch([
    { ...CANAL_SPEECH, date: '2025-03-04', attribution: 'Sample Member (Sample Town) (Ind)' },
  ]);

  await submitQuery('canal');

  expect(await screen.findByText('Independent · 4 Mar 2025')).toBeOnTheScreen();
});

test('opens a result in the contribution view, with the same party', async () => {
  const { getPathname } = await renderSearch([{ ...CANAL_SPEECH, attribution: 'Sample Member (Ind)' }]);
  await submitQuery('canal');

  fireEvent.press(await screen.findByTestId('debate-result'));

  expect(await screen.findByText('Independent')).toBeOnTheScreen();
  expect(getPathname()).toBe('/contribution');
});

test.each([
  ['a', 'Enter at least 2 characters.'],
  ['a'.repeat(100_000), /200 characters or fewer/],
])('rejects invalid query %# with no request', async (text, message) => {
  const { server } = await renderSearch();

  await submitQuery(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listSearchRequests(server)).toEqual([]);
});

test('sends &, #, quotes, brackets and emoji as text', async () => {
  const text = 'R&D #1 "a+b" [HL] (100%) 🚌';
  const { server } = await renderSearch();

  await submitQuery(text);

  await screen.findByText('No speeches match');
  expect(getLastParameter(server, 'searchTerm')).toBe(text);
});

test('stores no query', async () => {
  const { services } = await renderSearch();

  await submitQuery('locks canal');

  await screen.findByTestId('debate-result');
  await flushUpdates();
  expect(JSON.stringify([...services.storage.values])).not.toContain('canal');
});

test('ignores a response that arrives after a newer search', async () => {
  const { runtime } = await renderSearch([CANAL_SPEECH, { html: 'Sample text on a tram.' }]);
  const { getJson } = runtime.http;
  let releaseResponse;
  jest.spyOn(runtime.http, 'getJson').mockImplementationOnce(async (service, path, { params }) => {
    const body = await getJson(service, path, { params });
    return new Promise((resolve) => {
      releaseResponse = () => resolve(body);
    });
  });
  await submitQuery('canal');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  await submitQuery('tram');
  await screen.findByText('Sample text on a tram.');

  releaseResponse();
  await flushUpdates();

  expect(screen.getByTestId('debate-result')).toHaveTextContent(/on a tram/);
});

test('repeats the search when the House changes', async () => {
  const { server } = await renderSearch();
  await submitQuery('canal');
  await screen.findByTestId('debate-result');

  await pressControl('tab', 'Lords');

  await screen.findByText('No speeches match');
  expect(getLastParameter(server, 'house')).toBe('Lords');
});

test('sends the picked dates', async () => {
  const { server } = await renderSearch([{ ...CANAL_SPEECH, date: addDaysToDate(TEST_TODAY, -50) }]);
  await pressControl('tab', 'Custom');
  await pickDate('Start date', -60);
  await pickDate('End date', -40);

  await submitQuery('canal');

  await screen.findByTestId('debate-result');
  expect(['startDate', 'endDate'].map((name) => getLastParameter(server, name))).toEqual(
    [-60, -40].map((dayOffset) => addDaysToDate(TEST_TODAY, dayOffset)),
  );
});

test('rejects an end date before the start date with no request', async () => {
  const { server } = await renderSearch();
  await pressControl('tab', 'Custom');
  await pickDate('End date', -90);

  await submitQuery('canal');

  expect(screen.getByText(DATE_ORDER_MESSAGE)).toBeOnTheScreen();
  expect(listSearchRequests(server)).toEqual([]);
});

test('clears the date message when the start date is corrected', async () => {
  await renderSearch();
  await pressControl('tab', 'Custom');
  await pickDate('End date', -90);
  await screen.findByText(DATE_ORDER_MESSAGE);

  await pickDate('Start date', -100);

  expect(screen.queryByText(DATE_ORDER_MESSAGE)).not.toBeOnTheScreen();
});

test('returns to the introduction when the query is cleared', async () => {
  await renderSearch();
  await submitQuery('canal');
  await screen.findByTestId('debate-result');

  await pressControl('button', 'Clear');

  expect(await screen.findByText('Find who said what')).toBeOnTheScreen();
  expect(screen.getByLabelText(QUERY_LABEL)).toHaveDisplayValue('');
});

test('loads the next page at the end of the list', async () => {
  await renderSearch(Array(20).fill(CANAL_SPEECH));
  await submitQuery('canal');
  await screen.findByText('20 results');

  await scrollToListEnd();

  await waitFor(() => expect(getListItems()).toHaveLength(20));
});

test('runs a search that was entered offline on reconnection', async () => {
  const { services } = await renderSearch(undefined, { isOnline: false });
  await submitQuery('canal');
  await screen.findByText(/Searching debates needs a connection/);

  await act(() => services.networkMonitor.setIsOnline(true));

  expect(await screen.findByTestId('debate-result')).toBeOnTheScreen();
});

test('repeats a failed search when it is submitted again', async () => {
  const { server } = await renderSearch();
  server.faults.add({ mode: 'serverError', count: 1 });
  await submitQuery('canal');
  await screen.findByText('Couldn’t load this');

  await pressControl('button', 'Search');

  expect(await screen.findByTestId('debate-result')).toBeOnTheScreen();
});

test.each(Object.keys(FAULT_HANDLERS).filter((mode) => mode !== 'emptyList'))(
  'offers a retry after fault mode=%s',
  async (mode) => {
    const { server } = await renderSearch(undefined, {
      requestTimeoutMs: mode === 'timeout' ? 50 : undefined,
    });
    server.faults.add({ mode });

    await submitQuery('canal');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  },
);
