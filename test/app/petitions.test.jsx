import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatQuantity } from '@/lib/format';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import { listConstituencySignatures } from '../../dev/mock-server/routes/petitions';
import { BATH, HEXHAM } from '../support/known-records';
import { getListItems, scrollToListEnd } from '../support/list-driver';
import { flushUpdates, renderApp } from '../support/render-app';
import { buildPetition } from '../support/sample-petitions';
import { startTestServer } from '../support/test-server';

const IN_HEXHAM = { preferences: { myConstituencyId: HEXHAM.id } };
const POPULAR = { signatureCount: 650_000 };
const RESPONSE = { date: '2026-11-03', summary: 'Sample summary.', details: 'Sample full response.' };
const SIGN_LABEL = 'Sign on the official site';

const findRow = (constituency) =>
  listConstituencySignatures(POPULAR).find(({ name }) => name === constituency.name);
const getCountText = (constituency) => formatQuantity(findRow(constituency).signature_count, 'signature');
const readStorage = (services) => [...services.storage.values.values()].join('');
const setConstituency = (runtime, { id }) =>
  act(() => runtime.preferencesStore.update({ myConstituencyId: id }));

async function renderPetitions(path, petitions, { fault, ...options } = {}) {
  const server = await startTestServer();
  server.state.petitions = petitions ?? server.state.petitions;
  if (fault) server.faults.add(fault);
  return renderApp({ path, server, ...options });
}

const renderPetition = (fields, options) => renderPetitions('/petition/1', [buildPetition(fields)], options);

describe('the petition list', () => {
  test('shows the count and both thresholds', async () => {
    await renderPetitions('/petitions', [buildPetition()]);

    expect(await screen.findByTestId('petition-row')).toHaveTextContent(
      /8,000 signatures.*Response at 10,000.*debate at 100,000/,
    );
  });

  test('shows a closed petition with a response as responded', async () => {
    await renderPetitions('/petitions', [buildPetition({ state: 'closed', response: RESPONSE })]);

    fireEvent.press(screen.getByRole('tab', { name: 'Closed' }));

    expect(await screen.findByTestId('petition-row')).toHaveTextContent(/Closed.*Responded/);
  });

  test('opens a petition', async () => {
    await renderPetitions('/petitions', [buildPetition()]);

    fireEvent.press(await screen.findByText('Sample petition'));

    expect(await screen.findByText('Sample background.')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const { server } = await renderPetitions('/petitions');
    const openCount = server.state.petitions.filter(({ state }) => state === 'open').length;
    await screen.findAllByTestId('petition-row');

    await scrollToListEnd();

    await waitFor(() => expect(getListItems()).toHaveLength(openCount));
  });

  test('loads by itself on reconnection', async () => {
    const { services } = await renderPetitions('/petitions', [buildPetition()], { isOnline: false });
    await screen.findByText('Available when online');

    await act(() => services.networkMonitor.setIsOnline(true));

    expect(await screen.findByText('Sample petition')).toBeOnTheScreen();
  });

  test.each(Object.keys(FAULT_HANDLERS).filter((mode) => mode !== 'emptyList'))(
    'offers a retry after fault mode=%s',
    async (mode) => {
      const requestTimeoutMs = mode === 'timeout' ? 50 : undefined;
      await renderPetitions('/petitions', null, { fault: { mode }, requestTimeoutMs });

      expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    },
  );
});

describe('a petition', () => {
  test('opens its page on the official site to sign', async () => {
    const { services } = await renderPetition();

    fireEvent.press(await screen.findByRole('link', { name: SIGN_LABEL }));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://petition.parliament.uk/petitions/1');
  });

  test('cannot be signed once closed', async () => {
    await renderPetition({ state: 'closed', closingDate: '2026-07-30' });

    await screen.findByText('Closed 30 July 2026');
    expect(screen.queryByText(SIGN_LABEL)).not.toBeOnTheScreen();
  });

  test('expands the government’s response', async () => {
    await renderPetition({ response: RESPONSE });

    fireEvent.press(await screen.findByRole('button', { name: 'Read the full response' }));

    expect(screen.getByText(RESPONSE.details)).toBeOnTheScreen();
  });

  test('links to the transcript of its debate', async () => {
    const { services } = await renderPetition({ debate: { date: '2026-11-16', overview: '' } });

    fireEvent.press(await screen.findByText('Read the transcript'));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('hansard.parliament.uk'),
    );
  });

  test.each(['serverError', 'html', 'missingFields'])('offers a retry after fault mode=%s', async (mode) => {
    await renderPetition({}, { fault: { mode } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('gives the reason for a rejection', async () => {
    await renderPetition({ state: 'rejected', rejectionReason: 'Sample reason.' });

    expect(await screen.findByText('Sample reason.')).toBeOnTheScreen();
  });

  test.each([
    ['/petition/1', { mode: 'gone' }],
    ['/petition/2', null],
    ['/petition/1e3', null],
  ])('is not found at %s with fault=%j', async (path, fault) => {
    await renderPetitions(path, [buildPetition()], { fault });

    expect(await screen.findByText('Petition not found')).toBeOnTheScreen();
  });
});

describe('signatures in my constituency', () => {
  test('prompt for a postcode when no constituency is set', async () => {
    await renderPetition(POPULAR);

    expect(await screen.findByText('Enter your postcode to find your MP')).toBeOnTheScreen();
  });

  test('need no request that names the constituency', async () => {
    const { server } = await renderPetition(POPULAR, IN_HEXHAM);

    await screen.findByText(getCountText(HEXHAM));

    expect(JSON.stringify(server.requests)).not.toMatch(
      new RegExp(`${HEXHAM.name}|${findRow(HEXHAM).ons_code}`, 'i'),
    );
  });

  test('are the only constituency count in storage', async () => {
    const { services } = await renderPetition(POPULAR, IN_HEXHAM);

    await waitFor(() =>
      expect(readStorage(services).match(/[ENSW]\d{8}/g)).toEqual([findRow(HEXHAM).ons_code]),
    );
  });

  test('are stored without the creator’s name', async () => {
    const { services } = await renderPetition(POPULAR, IN_HEXHAM);

    await waitFor(() => expect(readStorage(services)).toContain('Sample background.'));
    expect(readStorage(services)).not.toContain('Sample Creator');
  });

  test('follow a change of constituency', async () => {
    const { runtime } = await renderPetition(POPULAR, IN_HEXHAM);
    await screen.findByText(getCountText(HEXHAM));

    await setConstituency(runtime, BATH);

    expect(await screen.findByText(getCountText(BATH))).toBeOnTheScreen();
  });

  test('never show the previous constituency’s count offline', async () => {
    const { runtime, services } = await renderPetition(POPULAR, IN_HEXHAM);
    await screen.findByText(getCountText(HEXHAM));
    await act(() => services.networkMonitor.setIsOnline(false));

    await setConstituency(runtime, BATH);

    expect(screen.queryByText(getCountText(HEXHAM))).not.toBeOnTheScreen();
    expect(screen.getByText('Available when online')).toBeOnTheScreen();
  });

  test('are requested once when the request for a new constituency fails', async () => {
    const { runtime, server } = await renderPetition(POPULAR, IN_HEXHAM);
    await screen.findByText(getCountText(HEXHAM));
    server.faults.add({ mode: 'serverError' });

    await setConstituency(runtime, BATH);

    await screen.findByText('Couldn’t load this count');
    await flushUpdates();
    expect(server.requests.filter(({ path }) => path.endsWith('/1.json'))).toHaveLength(2);
  });
});
