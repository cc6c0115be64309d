import { fireEvent, screen } from '@testing-library/react-native';
import { typeSearch } from '../support/chart-driver';
import { submitPostcode } from '../support/find-my-mp-driver';
import { BATH, HEXHAM, HEXHAM_MP } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';

const renderScreen = (options) => renderApp({ path: '/find-my-mp', ...options });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('finds the MP for a postcode typed in lower case with a stray hyphen', async () => {
  await renderScreen();

  await submitPostcode(' ne46-1aa ');

  expect(await screen.findByRole('heading', { name: HEXHAM_MP.name })).toBeOnTheScreen();
});

test('offers the picker for an unknown postcode', async () => {
  await renderScreen();

  await submitPostcode('ZZ1 1ZZ');

  expect(await screen.findByText(/^Unknown postcode/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search constituencies')).toBeOnTheScreen();
});

test('keeps the typed postcode for correction after an unknown postcode', async () => {
  await renderScreen();
  await submitPostcode('ZZ1 1ZZ');

  await pressButton('Back to postcode');

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('ZZ1 1ZZ');
});

test('says that Jersey has no MP at Westminster', async () => {
  await renderScreen();

  await submitPostcode('JE2 3AB');

  expect(await screen.findByText('This area has no MP at Westminster')).toBeOnTheScreen();
});

test('stores the constituency chosen under "Not your constituency?"', async () => {
  const { runtime } = await renderScreen();
  await submitPostcode(HEXHAM.postcode);
  await pressButton(/^Not your constituency/);
  await typeSearch(BATH.name);
  await pressButton(BATH.name);

  await pressButton('Set as my MP');
  await flushUpdates();

  expect(runtime.preferencesStore.getState().myConstituencyId).toBe(BATH.id);
});

test('keeps the postcode out of storage and the query cache', async () => {
  const { runtime, services } = await renderScreen();
  await submitPostcode(HEXHAM.postcode);

  await pressButton('Set as my MP');
  await flushUpdates();

  const queries = runtime.queryClient.getQueryCache().getAll();
  const retainedText = JSON.stringify([
    [...services.storage.values],
    queries.map(({ queryKey, state }) => [queryKey, state]),
  ]);
  expect(retainedText).toContain(String(HEXHAM.id));
  expect(retainedText).not.toMatch(/NE46/i);
});

test('says so when the constituency cannot be saved', async () => {
  const { services } = await renderScreen();
  await submitPostcode(HEXHAM.postcode);
  services.storage.failures.write = true;

  await pressButton('Set as my MP');

  expect(await screen.findByText(/^Couldn’t save that/)).toBeOnTheScreen();
});
