import { act, screen } from '@testing-library/react-native';
import { addDaysToDate } from '@/lib/date';
import { getNonVotingReason } from '@/lib/non-voting-reason';
import { formatWeekRange } from '@/lib/week';
import { loadSnapshotDigests } from '@/store/digest-store';
import { HEXHAM, HEXHAM_MP, SPEAKER } from '../support/known-records';
import { renderApp } from '../support/render-app';
import { createTestRuntime } from '../support/test-runtime';
import { launchAfterSync, pressButton, selectWeek } from '../support/this-week-actions';
import {
  addDecidedDivision,
  addRecess,
  findBundledVotingWeek,
  LAST_WEEK_START,
} from '../support/week-scenarios';

const EARLIER_WEEK_START = addDaysToDate(LAST_WEEK_START, -7);
const WITH_MP = { myConstituencyId: HEXHAM.id };

const addLastWeekDivision = (state) =>
  addDecidedDivision(state, { date: LAST_WEEK_START, title: 'Sample motion' });

function addMyMpDivisions(state) {
  addDecidedDivision(state, { title: 'Sample motion A', ayeIds: [HEXHAM_MP.id] });
  addDecidedDivision(state, { title: 'Sample motion B', noTellerIds: [HEXHAM_MP.id] });
  addDecidedDivision(state, { title: 'Sample motion C' });
}

describe('the newest week', () => {
  test('is shown from storage with no request', async () => {
    const { server } = await launchAfterSync((state) => addDecidedDivision(state));

    expect(screen.getByText('This week in Parliament')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('replaces the bundled digest after the launch sync', async () => {
    const { server } = await createTestRuntime();
    addDecidedDivision(server.state);

    await renderApp({ server, preferences: { lastSyncAtMs: null } });

    expect(await screen.findByText('This week in Parliament')).toBeOnTheScreen();
  });

  test('in a recess is the newest sitting week, beneath a notice', async () => {
    await launchAfterSync((state) => {
      addLastWeekDivision(state);
      addRecess(state);
    });

    expect(screen.getByText('Parliament not sitting this week')).toBeOnTheScreen();
    expect(screen.getByText(formatWeekRange(LAST_WEEK_START))).toBeOnTheScreen();
  });

  test('says "No votes yet" when the calendar has no recess', async () => {
    await launchAfterSync(addLastWeekDivision);

    expect(screen.getByText('No votes yet this week')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  function addOneOfEach(state, { bills, petitions }) {
    addDecidedDivision(state, { id: 7, date: LAST_WEEK_START, title: 'Sample motion' });
    state.bills = [
      { ...bills[0], id: 8, title: 'Sample Bill', stages: [{ stageId: 6, dates: [LAST_WEEK_START] }] },
    ];
    state.petitions = [{ ...petitions[0], id: 9, debate: { date: LAST_WEEK_START, overview: '' } }];
  }

  test.each([
    [/Sample motion/, '/division/commons/7'],
    [/Sample Bill/, '/bill/8'],
    [/Sample petition/, '/petition/9'],
    [/See all/, '/divisions'],
    [new RegExp(HEXHAM_MP.name), `/member/${HEXHAM_MP.id}`],
  ])('%s opens %s', async (name, expectedPath) => {
    const { getPathname } = await launchAfterSync(addOneOfEach, { preferences: WITH_MP, isOnline: false });

    await pressButton(name);

    expect(getPathname()).toBe(expectedPath);
  });
});

describe('my MP', () => {
  test('is a postcode prompt until one is set', async () => {
    await launchAfterSync(addMyMpDivisions);

    expect(screen.getByText('Enter your postcode to find your MP')).toBeOnTheScreen();
  });

  test('is counted from whole divisions, with no request that names them', async () => {
    const { server } = await launchAfterSync(addMyMpDivisions, { preferences: WITH_MP });

    expect(await screen.findByText('Took part in 2 of 3 Commons votes')).toBeOnTheScreen();
    expect(server.requests.filter(({ url }) => url.includes(String(HEXHAM_MP.id)))).toEqual([]);
  });

  test('expands to one row for each vote', async () => {
    await launchAfterSync(addMyMpDivisions, { preferences: WITH_MP });
    await screen.findByText(/^Took part/);

    await pressButton(/Show each vote/);

    const [voteRow] = screen.getAllByRole('button', { name: 'Sample motion B' });
    expect(voteRow).toHaveTextContent(/^Sample motion B.*No \(teller\)$/);
  });

  test('has no figure offline while the votes are not loaded', async () => {
    await launchAfterSync(addMyMpDivisions, { preferences: WITH_MP, isOnline: false });

    expect(await screen.findByText('Their votes are available when online')).toBeOnTheScreen();
    expect(screen.queryByText('your MP voted')).not.toBeOnTheScreen();
  });

  test('has no figure after one division fails, until a retry loads it', async () => {
    const faults = [{ mode: 'serverError', urlPart: '/division/', count: 1 }];
    await launchAfterSync(addMyMpDivisions, { preferences: WITH_MP, faults });
    await screen.findByText('Couldn’t load their votes');
    expect(screen.queryByText('your MP voted')).not.toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByLabelText('2 your MP voted')).toBeOnTheScreen();
  });

  test('gets a reason and no figure when they are the Speaker', async () => {
    const { runtime } = await createTestRuntime();
    const speaker = runtime.rosterStore.getState().roster.membersById.get(SPEAKER.id);

    await launchAfterSync(addMyMpDivisions, { preferences: { myConstituencyId: speaker.constituencyId } });

    expect(await screen.findByText(getNonVotingReason(speaker))).toBeOnTheScreen();
    expect(screen.queryByText('your MP voted')).not.toBeOnTheScreen();
  });

  test('is read from the bundled votes offline', async () => {
    await renderApp({ preferences: WITH_MP, isOnline: false });

    await selectWeek(findBundledVotingWeek().weekStart);

    expect(await screen.findByText('Show each vote')).toBeOnTheScreen();
  });
});

describe('the week picker', () => {
  function addEarlierWeek(state) {
    addLastWeekDivision(state);
    addDecidedDivision(state, { date: EARLIER_WEEK_START, title: 'Sample earlier motion' });
  }

  test('fetches an older week on demand', async () => {
    await launchAfterSync(addEarlierWeek);

    await selectWeek(EARLIER_WEEK_START);

    expect(await screen.findByText('Sample earlier motion')).toBeOnTheScreen();
  });

  test('loads an unsaved week on reconnection', async () => {
    const { services } = await launchAfterSync(addEarlierWeek, { isOnline: false });
    await selectWeek(EARLIER_WEEK_START);
    expect(screen.getByRole('heading', { name: 'Available when online' })).toBeOnTheScreen();

    await act(() => services.networkMonitor.setIsOnline(true));

    expect(await screen.findByText('Sample earlier motion')).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    const { server } = await launchAfterSync(addEarlierWeek, { faults: [{ mode: 'serverError' }] });
    await selectWeek(EARLIER_WEEK_START);
    await screen.findByText('Couldn’t load this');
    server.faults.clear();

    await pressButton('Try again');

    expect(await screen.findByText('Sample earlier motion')).toBeOnTheScreen();
  });

  test('opens the oldest bundled week offline', async () => {
    const oldest = loadSnapshotDigests().at(-1);
    await renderApp({ isOnline: false });

    await selectWeek(oldest.weekStart);

    expect(screen.getAllByText(oldest.items[0].headline)[0]).toBeOnTheScreen();
  });
});

test('a long list of bills expands', async () => {
  await launchAfterSync((state, { bills }) => {
    const stages = [{ stageId: 6, dates: [LAST_WEEK_START] }];
    state.bills = bills.slice(0, 8).map((bill) => ({ ...bill, stages }));
  });

  await pressButton(/Show 3 more/);

  expect(screen.getAllByText(/^First reading/)).toHaveLength(8);
});
