import { fireEvent, screen } from '@testing-library/react-native';
import { buildChamber } from '@/lib/chamber';
import { getRingPosition } from '../support/chart-driver';
import { submitPostcode } from '../support/find-my-mp-driver';
import { HEXHAM, HEXHAM_MP } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

test('shows the MP card for a valid postcode', async () => {
  await renderApp({ path: '/find-my-mp' });

  await submitPostcode(HEXHAM.postcode);

  expect(await screen.findByRole('heading', { name: HEXHAM_MP.name })).toBeOnTheScreen();
});

test('rings the seat in the chart after "Set as my MP"', async () => {
  const { x, y } = buildChamber(buildSnapshotRoster(), 'commons').seats.find(
    ({ member }) => member?.id === HEXHAM_MP.id,
  );
  await renderApp({ path: '/commons' });
  fireEvent.press(screen.getByRole('button', { name: 'Enter your postcode to find your MP' }));
  await submitPostcode(HEXHAM.postcode);

  fireEvent.press(await screen.findByRole('button', { name: 'Set as my MP' }));
  await flushUpdates();

  expect(getRingPosition()).toEqual({ x, y });
});
