import { fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '@/constants/theme';
import { computeHexLayout } from '@/lib/hex-map';
import * as chart from '../support/chart-driver';
import { BATH, HEXHAM, HEXHAM_MP } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const { cells } = computeHexLayout(buildSnapshotRoster().constituencies);
const findCell = ({ id }) => cells.find((cell) => cell.id === id);
const getCellPoint = (constituency) => chart.getScreenPoint(findCell(constituency));
const renderMap = () => renderApp({ path: '/map', isOnline: false });

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

test('draws 650 hexagons offline', async () => {
  await renderMap();

  expect(chart.listDrawnShapes()).toHaveLength(650);
});

test('shows the constituency, its member and the majority for a tapped hexagon', async () => {
  await renderMap();

  await chart.tapPoint(getCellPoint(HEXHAM));

  expect(screen.getByRole('heading', { name: HEXHAM.name })).toBeOnTheScreen();
  expect(screen.getByText(HEXHAM_MP.name)).toBeOnTheScreen();
  expect(screen.getByText(/Majority 3,713 \(7\.2%\)/)).toBeOnTheScreen();
});

test('opens the profile from the sheet', async () => {
  const { getPathname } = await renderMap();
  await chart.tapPoint(getCellPoint(HEXHAM));

  await pressButton(HEXHAM_MP.name);

  expect(getPathname()).toBe(`/member/${HEXHAM_MP.id}`);
});

test('rings the hexagon after "Set as my MP"', async () => {
  const { x, y } = findCell(BATH);
  await renderMap();
  await chart.tapPoint(getCellPoint(BATH));

  await pressButton('Set as my MP');

  expect(chart.getRingPosition()).toEqual({ x, y });
});

test('dims the constituencies that do not match a search', async () => {
  await renderMap();

  await chart.typeSearch('ynys mon');

  expect(chart.listDrawnShapes(PALETTES.light.dimmed)).toHaveLength(649);
});

test('shows names at high zoom', async () => {
  await renderMap();

  await chart.pinchChart(5, getCellPoint(HEXHAM));

  expect(screen.getByText(HEXHAM.name)).toBeOnTheScreen();
});

test.each([
  ['Open the map', '/map'],
  ['Recent divisions', '/divisions'],
  ['Bills', '/bills'],
  ['Petitions', '/petitions'],
  ['Debate search', '/debates'],
  ['Sources', '/about'],
])('the Explore entry "%s" opens path=%s', async (name, expectedPath) => {
  const { getPathname } = await renderApp({ path: '/explore', isOnline: false });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPath);
  expect(screen.queryByText('There’s no such page')).not.toBeOnTheScreen();
});
