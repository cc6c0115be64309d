import { dissolveCommons, vacateSeat } from '../../../dev/mock-server/roster-events';
import { HEXHAM, HEXHAM_MP } from '../../../test/support/known-records';
import { getChartPoint, holdPoint, pinchOpen } from '../touch';

const path = '/commons';
const preferences = { myConstituencyId: HEXHAM.id };
const unsyncedPreferences = { ...preferences, lastSyncAtMs: null };
const searchFor =
  (query) =>
  ({ page }) =>
    page.getByLabel(/^Search by/).fill(query);

export const scenarios = [
  { name: 'commons', path, preferences, expectedText: 'Your MP' },
  { name: 'commons-no-mp-offline', path, isOffline: true, expectedText: 'You’re offline' },
  {
    name: 'commons-search-party',
    path,
    preferences,
    interact: searchFor('LD'),
    expectedText: 'Liberal Democrat · ',
  },
  { name: 'commons-search-name', path, interact: searchFor('sarah'), expectedText: /\d+ matches/ },
  { name: 'commons-search-empty', path, interact: searchFor('zzz'), expectedText: 'No one matches' },
  {
    name: 'commons-show-seat',
    path,
    preferences,
    interact: ({ page }) => page.getByRole('button', { name: 'Show seat' }).click(),
    expectedText: `${HEXHAM_MP.name} · ${HEXHAM.name}`,
  },
  {
    name: 'commons-pinch',
    path,
    async interact({ page }) {
      await pinchOpen(page, await getChartPoint(page, 0.64, 0.42), 190);
      await page.getByLabel('Reset zoom').waitFor();
    },
    expectedText: 'Commons',
  },
  {
    name: 'commons-hold',
    path,
    async interact({ page }) {
      await holdPoint(page, await getChartPoint(page, 0.78, 0.6));
      await page.waitForFunction(() => document.querySelector('[data-testid=held-title]').value !== '');
    },
    expectedText: 'Commons',
  },
  {
    name: 'commons-vacancy',
    path,
    preferences: unsyncedPreferences,
    setUpServer: ({ state }) => vacateSeat(state, { constituencyId: HEXHAM.id }),
    expectedText: `Your seat · ${HEXHAM.name}`,
  },
  {
    name: 'commons-dissolved',
    path,
    preferences: unsyncedPreferences,
    setUpServer: ({ state }) => dissolveCommons(state),
    expectedText: 'Parliament is dissolved',
  },
  {
    name: 'commons-sync-failed',
    path,
    preferences: unsyncedPreferences,
    setUpServer: ({ faults }) => faults.add({ mode: 'serverError' }),
    expectedText: 'Couldn’t update',
  },
  { name: 'lords', path: '/lords', expectedText: 'Lord Speaker' },
  { name: 'lords-search', path: '/lords', interact: searchFor('bishops'), expectedText: /Bishops · \d+/ },
];
