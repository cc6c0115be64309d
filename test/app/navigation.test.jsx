import { act, fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '@/constants/theme';
import { computeHexLayout } from '@/lib/hex-map';
import * as chart from '../support/chart-driver';
import { HEXHAM } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

test('opens a screen once for a double tap', async () => {
  const { getPathname } = await renderApp({ path: '/explore', isOnline: false });
  const row = screen.getByRole('button', { name: 'Petitions' });

  fireEvent.press(row);
  fireEvent.press(row);
  await flushUpdates();
  await pressButton('Back');

  expect(getPathname()).toBe('/explore');
});

test('closes an open sheet when an alert opens another screen', async () => {
  const { cells } = computeHexLayout(buildSnapshotRoster().constituencies);
  const { services } = await renderApp({ path: '/map', isOnline: false });
  await chart.tapPoint(chart.getScreenPoint(cells.find(({ id }) => id === HEXHAM.id)));

  act(() => services.notifier.tapAlert({ path: '/privacy' }));
  await flushUpdates();

  expect(screen.queryByText('Set as my MP', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('gives the native stack the dark background in dark mode', async () => {
  const { runtime } = await renderApp({ path: '/privacy', isOnline: false });

  await act(() => runtime.preferencesStore.update({ appearance: 'dark' }));

  expect(screen.root.findByType('RNSScreenStack').props.nativeContainerBackgroundColor).toBe(
    PALETTES.dark.background,
  );
});
