import { getMemberPath } from '@/lib/routes';
import { vacateSeat } from '../../../dev/mock-server/roster-events';
import { HEXHAM, HEXHAM_MP } from '../../../test/support/known-records';

const MY_MP = { myConstituencyId: HEXHAM.id };
const FOLLOWING = { ...MY_MP, notificationsOn: true };

const pressButton = (page, name) => page.getByRole('button', { name }).click();

function denyPermission(page) {
  return page.evaluate(() => {
    globalThis.devSettings.isPermissionDenied = true;
  });
}

const scrollTo =
  (text) =>
  ({ page }) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'end' }));

export const scenarios = [
  { name: 'settings-alerts-on', path: '/settings', preferences: FOLLOWING, expectedText: 'Last check' },
  {
    name: 'settings-first-launch-offline',
    path: '/settings',
    preferences: { lastSyncAtMs: null },
    isOffline: true,
    expectedText: 'Connect to refresh',
  },
  {
    name: 'settings-permission-denied',
    path: '/settings',
    preferences: MY_MP,
    async interact({ page }) {
      await denyPermission(page);
      await page.getByRole('switch', { name: 'Alerts' }).click();
    },
    expectedText: 'Notifications are blocked',
  },
  {
    name: 'settings-following',
    path: getMemberPath(HEXHAM_MP.id),
    preferences: FOLLOWING,
    expectedText: 'Following',
  },
  {
    name: 'settings-follow-denied',
    path: getMemberPath(HEXHAM_MP.id),
    preferences: MY_MP,
    async interact({ page }) {
      await denyPermission(page);
      await page.getByRole('switch', { name: 'Follow' }).click();
    },
    expectedText: 'Notifications are blocked',
    settleMs: 1_500,
  },
  {
    name: 'settings-vacant',
    path: '/settings',
    preferences: { ...FOLLOWING, lastSyncAtMs: null },
    setUpServer: ({ state }) => vacateSeat(state, { constituencyId: HEXHAM.id }),
    expectedText: 'Paused until the seat is filled',
  },
  {
    name: 'settings-syncing',
    path: '/settings',
    preferences: MY_MP,
    setUpServer: ({ faults }) => faults.add({ mode: 'timeout' }),
    interact: ({ page }) => pressButton(page, 'Refresh'),
    expectedText: 'Updating now',
  },
  {
    name: 'settings-sync-failed',
    path: '/settings',
    preferences: MY_MP,
    setUpServer: ({ faults }) => faults.add({ mode: 'serverError' }),
    interact: ({ page }) => pressButton(page, 'Refresh'),
    expectedText: 'Couldn’t update everything',
  },
  {
    name: 'settings-appearance',
    path: '/settings',
    preferences: MY_MP,
    interact: ({ page }) => pressButton(page, 'Appearance'),
    expectedText: 'Dark',
    settleMs: 1_500,
  },
  {
    name: 'settings-clear',
    path: '/settings',
    preferences: MY_MP,
    interact: ({ page }) => pressButton(page, 'Clear my MP'),
    expectedText: 'Clear your MP?',
    settleMs: 1_500,
  },
  { name: 'settings-privacy', path: '/privacy', expectedText: 'We collect nothing' },
  {
    name: 'settings-privacy-end',
    path: '/privacy',
    interact: scrollTo('Greenbench keeps no copy'),
    expectedText: 'Kept on your phone',
  },
  { name: 'settings-about', path: '/about', expectedText: 'Independent of Parliament' },
  {
    name: 'settings-about-end',
    path: '/about',
    interact: scrollTo('Built-in data as of'),
    expectedText: 'Built-in data as of',
  },
  {
    name: 'settings-about-license',
    path: '/about',
    interact: ({ page }) => pressButton(page, 'Typefaces'),
    expectedText: 'The Inter Project Authors',
    settleMs: 1_500,
  },
];
