import { vacateSeat } from '../../../dev/mock-server/roster-events';
import { BATH, HEXHAM } from '../../../test/support/known-records';
import { getChartPoint } from '../touch';

const path = '/map';
const preferences = { myConstituencyId: HEXHAM.id };
const searchFor = (page, query) => page.getByLabel('Search constituencies').fill(query);

async function zoomToMaximum({ page }) {
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await page.waitForTimeout(1_000);
  }
}

export const scenarios = [
  { name: 'explore', path: '/explore', preferences, expectedText: 'Open the map' },
  { name: 'map', path, preferences, expectedText: 'Constituency map' },
  { name: 'map-zoomed', path, preferences, interact: zoomToMaximum, expectedText: 'Constituency map' },
  {
    name: 'map-search',
    path,
    interact: ({ page }) => searchFor(page, 'birmingham'),
    expectedText: /\d+ constituencies/,
  },
  {
    name: 'map-search-empty',
    path,
    interact: ({ page }) => searchFor(page, 'zzz'),
    expectedText: 'No constituency matches',
  },
  {
    name: 'map-sheet',
    path,
    preferences,
    async interact({ page }) {
      const { x, y } = await getChartPoint(page, 0.6, 0.7);
      await page.touchscreen.tap(x, y);
    },
    expectedText: 'Set as my MP',
    settleMs: 1_000,
  },
  {
    name: 'map-sheet-vacant',
    path,
    preferences: { lastSyncAtMs: null },
    setUpServer: ({ state }) => vacateSeat(state, { constituencyId: BATH.id }),
    async interact({ page }) {
      await searchFor(page, 'vacant');
      await page.getByRole('button', { name: BATH.name }).click();
    },
    expectedText: 'Set as my constituency',
    settleMs: 1_000,
  },
];
