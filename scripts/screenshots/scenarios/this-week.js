import { formatWeekRange, listWeekStarts } from '@/lib/week';
import { loadSnapshotDigests } from '@/store/digest-store';
import { vacateSeat } from '../../../dev/mock-server/roster-events';
import { HEXHAM } from '../../../test/support/known-records';
import {
  addRecess,
  clearActivity,
  clearCurrentWeek,
  CURRENT_WEEK_START,
  findBundledVotingWeek,
} from '../../../test/support/week-scenarios';

const FIRST_LAUNCH = { lastSyncAtMs: null };
const WITH_MP = { myConstituencyId: HEXHAM.id };
const SYNCED_WITH_MP = { path: '/', preferences: { ...FIRST_LAUNCH, ...WITH_MP } };

const [newestBundled] = loadSnapshotDigests();
const [UNSAVED_WEEK_START] = listWeekStarts(CURRENT_WEEK_START, 12)
  .filter((weekStart) => !loadSnapshotDigests().some((digest) => digest.weekStart === weekStart))
  .slice(-1);

const openPicker = ({ page }) => page.getByLabel(/Choose a week$/).click();

async function waitForSync({ page }) {
  await page.getByText(/Lords votes?$/).waitFor();
  await page.getByLabel('Updating').waitFor({ state: 'detached' });
}

const selectWeek = (weekStart) => async (context) => {
  await openPicker(context);
  await context.page.getByText(formatWeekRange(weekStart), { exact: true }).last().click();
};

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

const scrollAfterSync = (heading) => async (context) => {
  await waitForSync(context);
  await scrollToTop(context.page.getByRole('heading', { name: heading }));
};

const failWith = (mode) => (server) => server.faults.add({ mode });
const setUpInactiveWeek = ({ state }) => clearCurrentWeek(state);

export const scenarios = [
  {
    name: 'this-week-first-launch-offline',
    path: '/',
    preferences: FIRST_LAUNCH,
    isOffline: true,
    expectedText: formatWeekRange(newestBundled.weekStart),
  },
  {
    name: 'this-week-bundled-my-mp',
    path: '/',
    preferences: WITH_MP,
    isOffline: true,
    interact: selectWeek(findBundledVotingWeek().weekStart),
    expectedText: 'Show each vote',
  },
  { name: 'this-week-current', ...SYNCED_WITH_MP, interact: waitForSync, expectedText: 'Your MP' },
  {
    name: 'this-week-no-votes-yet',
    ...SYNCED_WITH_MP,
    setUpServer: setUpInactiveWeek,
    interact: waitForSync,
    expectedText: 'No votes yet this week',
  },
  {
    name: 'this-week-recess',
    path: '/',
    preferences: FIRST_LAUNCH,
    setUpServer({ state }) {
      clearCurrentWeek(state);
      addRecess(state);
    },
    interact: waitForSync,
    expectedText: 'Parliament not sitting this week',
  },
  {
    name: 'this-week-my-mp-votes',
    ...SYNCED_WITH_MP,
    setUpServer: setUpInactiveWeek,
    async interact(context) {
      await waitForSync(context);
      await context.page.getByText('Show each vote').click();
      await scrollAfterSync('Your MP')(context);
    },
    expectedText: 'Show fewer',
  },
  {
    name: 'this-week-my-mp-error',
    ...SYNCED_WITH_MP,
    setUpServer(server) {
      setUpInactiveWeek(server);
      server.faults.add({ mode: 'serverError', urlPart: '/commonsVotes/division/' });
    },
    interact: scrollAfterSync('Your MP'),
    expectedText: 'Couldn’t load their votes',
  },
  {
    name: 'this-week-vacant-seat',
    ...SYNCED_WITH_MP,
    setUpServer: ({ state }) => vacateSeat(state, { constituencyId: HEXHAM.id }),
    interact: scrollAfterSync('Your MP'),
    expectedText: 'Your constituency has no MP at the moment',
  },
  {
    name: 'this-week-key-votes',
    ...SYNCED_WITH_MP,
    setUpServer: setUpInactiveWeek,
    interact: scrollAfterSync('Key votes'),
    expectedText: 'See all',
  },
  {
    name: 'this-week-bills-and-petitions',
    ...SYNCED_WITH_MP,
    setUpServer: setUpInactiveWeek,
    interact: scrollAfterSync('Petitions'),
    expectedText: 'Petitions',
  },
  {
    name: 'this-week-sync-failed',
    path: '/',
    preferences: FIRST_LAUNCH,
    setUpServer: failWith('serverError'),
    expectedText: /Couldn’t update/,
  },
  {
    name: 'this-week-picker',
    path: '/',
    isOffline: true,
    interact: openPicker,
    expectedText: 'Choose a week',
    settleMs: 1_000,
  },
  {
    name: 'this-week-share',
    path: '/',
    interact: ({ page }) => page.getByLabel('Share the week').click(),
    expectedText: /of 280 characters/,
    settleMs: 1_000,
  },
  {
    name: 'this-week-older-loading',
    path: '/',
    setUpServer: failWith('timeout'),
    interact: selectWeek(UNSAVED_WEEK_START),
    isLoading: true,
  },
  {
    name: 'this-week-older-error',
    path: '/',
    setUpServer: failWith('serverError'),
    interact: selectWeek(UNSAVED_WEEK_START),
    expectedText: 'Try again',
  },
  {
    name: 'this-week-older-offline',
    path: '/',
    isOffline: true,
    interact: selectWeek(UNSAVED_WEEK_START),
    expectedText: /It will load when you reconnect/,
  },
  {
    name: 'this-week-older-empty',
    path: '/',
    setUpServer: ({ state }) => clearActivity(state),
    interact: selectWeek(UNSAVED_WEEK_START),
    expectedText: 'No votes that week',
  },
];
