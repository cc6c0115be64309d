import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PARTY_IDS } from '@/constants/parties';
import { addDaysToDate } from '@/lib/date';
import { getDisplayedVote } from '@/lib/division';
import { getDivisionPath } from '@/lib/routes';
import { getSnapshotDivision, listSnapshotDivisions } from '@/store/snapshot-divisions';
import { ROSTER } from '../support/division-fixtures';
import { advanceTime, installFakeFrames, uninstallFakeFrames } from '../support/fake-frames';
import { BATH_MP, HEXHAM, HEXHAM_MP, SPEAKER } from '../support/known-records';
import { listVoterIds, splitVoters } from '../support/mock-divisions';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { getShownTally, openDivision } from '../support/replay-screen';
import { startTestServer } from '../support/test-server';

const VOTERS = splitVoters({ ayeCount: 300, noCount: 250 });
const AT_END = { preferences: { reducedMotion: true } };
const AT_END_WITH_MP = { preferences: { reducedMotion: true, myConstituencyId: HEXHAM.id } };
const LABOUR_IDS = listVoterIds('commons', { partyId: PARTY_IDS.labour }).filter((id) => id !== HEXHAM_MP.id);
const MY_MP = ROSTER.membersById.get(HEXHAM_MP.id);

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const withinMyMp = () => within(screen.getByTestId('my-mp-vote'));

describe('playback', () => {
  async function startReplay() {
    const context = await openDivision(VOTERS, AT_END);
    await flushUpdates(100);
    installFakeFrames();
    pressButton('Replay');
    return context;
  }

  function dragScrubber(fraction) {
    fireEvent(screen.getByLabelText('Replay position'), 'layout', {
      nativeEvent: { layout: { width: 218 } },
    });
    const x = 9 + 200 * fraction;
    fireGestureHandler(getByGestureTestId('scrubber-pan'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]);
    advanceTime(100);
  }

  afterEach(uninstallFakeFrames);

  test('shows the result only after 8 seconds', async () => {
    await startReplay();

    advanceTime(7_800);
    expect(screen.queryByText('Aye wins')).not.toBeOnTheScreen();
    advanceTime(400);
    expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  });

  test('climbs the tally with no React commit', async () => {
    const { getCommitCount } = await startReplay();
    const commitCount = getCommitCount();

    advanceTime(6_000);

    expect(getShownTally().aye).toBeGreaterThan(150);
    expect(getCommitCount()).toBe(commitCount);
  });

  test('holds the tally while paused', async () => {
    await startReplay();
    advanceTime(4_000);
    pressButton('Pause');
    advanceTime(100);
    const pausedTally = getShownTally();

    advanceTime(8_000);

    expect(getShownTally()).toEqual(pausedTally);
  });

  test('resumes from the paused position', async () => {
    await startReplay();
    advanceTime(6_000);
    pressButton('Pause');

    pressButton('Play');
    advanceTime(2_200);

    expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  });

  test('ends after 4 seconds at double speed', async () => {
    await startReplay();

    fireEvent.press(screen.getByRole('switch', { name: 'Double speed' }));
    advanceTime(4_200);

    expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  });

  test('scrubs forward to the result', async () => {
    await startReplay();

    dragScrubber(1);

    expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  });

  test('scrubs back to an empty tally', async () => {
    await startReplay();
    advanceTime(6_000);

    dragScrubber(0);

    expect(getShownTally()).toEqual({ aye: 0, no: 0 });
  });

  test('skips to the final tally on request', async () => {
    await startReplay();

    pressButton('Skip to result');
    advanceTime(100);

    expect(getShownTally()).toEqual({ aye: 300, no: 250 });
  });

  test('pauses when another screen covers it', async () => {
    await startReplay();
    advanceTime(2_000);

    act(() => router.push('/no-such-page'));
    advanceTime(10_000);
    act(() => router.back());

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('pauses when the app leaves the foreground', async () => {
    AppState.addEventListener.mockClear();
    await startReplay();

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('gives screen readers the result while it plays', async () => {
    await startReplay();

    expect(screen.getByLabelText(/Aye 300, No 250 · Aye wins/)).toBeOnTheScreen();
  });

  test('steps the scrubber by one second for a screen reader', async () => {
    await startReplay();
    advanceTime(3_000);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2 of 8 seconds' });
  });
});

describe('the record', () => {
  test('ends on the official figure and explains a different count of names', async () => {
    await openDivision({ ...splitVoters({ ayeCount: 300, noCount: 288 }), noCount: 256 }, AT_END);

    expect(getShownTally()).toEqual({ aye: 300, no: 256 });
    expect(screen.getByText(/published names, which differ \(Aye 300, No 288\)/)).toBeOnTheScreen();
  });

  test('names no winner for a tie', async () => {
    await openDivision(splitVoters({ ayeCount: 200, noCount: 200 }), AT_END);

    expect(screen.getByText('Tied')).toBeOnTheScreen();
    expect(screen.queryByText(/wins/)).not.toBeOnTheScreen();
  });

  test('says what an Aye meant', async () => {
    await openDivision({ ...VOTERS, title: 'Sample Bill: Reasoned Amendment to Second Reading' }, AT_END);

    expect(screen.getByText(/^An Aye opposed the bill/)).toBeOnTheScreen();
  });

  test('uses the Lords’ terms for a Lords division', async () => {
    await openDivision(
      { house: 'lords', ...splitVoters({ house: 'lords', ayeCount: 90, noCount: 180 }) },
      AT_END,
    );

    expect(screen.getByText('Not Content wins')).toBeOnTheScreen();
  });

  test('lists a teller by name', async () => {
    await openDivision({ ayeIds: LABOUR_IDS, noTellerIds: [BATH_MP.id] }, AT_END);

    expect(
      within(screen.getByRole('button', { name: BATH_MP.name })).getByText('No (teller)'),
    ).toBeOnTheScreen();
  });

  test('lists a member who voted against most of their party', async () => {
    await openDivision({ ayeIds: LABOUR_IDS, noIds: [HEXHAM_MP.id] }, AT_END);

    expect(screen.getByText('Voted against most of their party')).toBeOnTheScreen();
    expect(screen.getByText(HEXHAM_MP.name)).toBeOnTheScreen();
  });

  test('opens the official record', async () => {
    const { services, division } = await openDivision(VOTERS, AT_END);

    fireEvent.press(screen.getByRole('link', { name: 'See the official record' }));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      `https://votes.parliament.uk/votes/commons/division/${division.id}`,
    );
  });
});

describe('my MP', () => {
  test('is ringed', async () => {
    await openDivision({ ayeIds: [...LABOUR_IDS, HEXHAM_MP.id] }, AT_END_WITH_MP);

    expect(screen.getByTestId('seat-ring')).toBeOnTheScreen();
  });

  test.each([
    ['Aye', { ayeIds: [...LABOUR_IDS, HEXHAM_MP.id] }],
    ['Voted in both lobbies', { ayeIds: [...LABOUR_IDS, HEXHAM_MP.id], noIds: [HEXHAM_MP.id] }],
    ['No vote recorded', { ayeIds: LABOUR_IDS }],
    [/by proxy/, { ayeIds: [HEXHAM_MP.id], proxyNames: { [HEXHAM_MP.id]: 'Sample Proxy' } }],
    [/after this vote/, { ayeIds: LABOUR_IDS, date: addDaysToDate(MY_MP.startDate, -1) }],
  ])('shows %s', async (expectedText, fields) => {
    await openDivision(fields, AT_END_WITH_MP);

    expect(withinMyMp().getByText(expectedText)).toBeOnTheScreen();
  });

  test('has a reason for no vote when they are the Speaker', async () => {
    const myConstituencyId = ROSTER.membersById.get(SPEAKER.id).constituencyId;
    await openDivision(VOTERS, { preferences: { reducedMotion: true, myConstituencyId } });

    expect(withinMyMp().getByText(/votes only to break a tie/)).toBeOnTheScreen();
  });

  test('is not named in any request', async () => {
    const { server, division } = await openDivision(VOTERS, AT_END_WITH_MP);

    expect(server.requests.map(({ url }) => url)).toContain(`/commonsVotes/division/${division.id}.json`);
    expect(server.requests.filter(({ url }) => url.includes(String(HEXHAM_MP.id)))).toEqual([]);
  });
});

describe('the members of a party', () => {
  test('open from its row, and filter by vote', async () => {
    await openDivision({ ayeIds: LABOUR_IDS, noIds: [HEXHAM_MP.id] }, AT_END);

    fireEvent.press(screen.getByText('Labour'));
    fireEvent.press(await screen.findByRole('tab', { name: 'No 1' }));

    expect(screen.getByText(HEXHAM_MP.name)).toBeOnTheScreen();
    expect(screen.queryByText('Aye')).not.toBeOnTheScreen();
  });

  test('include a voter who is in no roster, whose row opens a profile', async () => {
    const { server } = await openDivision({ ayeIds: [...LABOUR_IDS, 99_999] }, AT_END);
    server.state.members.push({ ...MY_MP, id: 99_999, status: 'former', endDate: server.state.today });

    pressButton('Find an MP’s vote');
    fireEvent.changeText(await screen.findByLabelText('Search by name or constituency'), 'former');
    fireEvent.press(screen.getByText('Sample Former Member'));

    expect(await screen.findByText(`Former MP for ${HEXHAM.name}`)).toBeOnTheScreen();
    await flushUpdates(200);
  });
});

describe('a bundled division', () => {
  const summary = listSnapshotDivisions('commons')[0];
  const path = getDivisionPath(summary);

  test('opens offline with its tally', async () => {
    await renderApp({ path, isOnline: false, ...AT_END });
    await screen.findByText(summary.title);

    expect(getShownTally()).toEqual({ aye: summary.ayeCount, no: summary.noCount });
  });

  test('is replaced by the first fetch', async () => {
    const server = await startTestServer();
    server.state.divisions.commons.find(({ id }) => id === summary.id).ayeCount = 444;

    await renderApp({ server, path, ...AT_END });

    expect(await screen.findByLabelText(/Aye 444/)).toBeOnTheScreen();
    expect(screen.queryByText(/provisional/i)).not.toBeOnTheScreen();
  });

  test('shows its own vote label for an MP whom it does not name', async () => {
    const division = getSnapshotDivision(summary);
    const member = ROSTER.membersByHouse.commons.find((mp) =>
      /absent|unknown/.test(getDisplayedVote(division, mp)),
    );
    const preferences = { reducedMotion: true, myConstituencyId: member.constituencyId };

    await renderApp({ path, isOnline: false, preferences });
    await screen.findByText(summary.title);

    const expectedLabel = summary.isProvisional ? 'Not known offline' : 'No vote recorded';
    expect(withinMyMp().getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('faults', () => {
  async function openWithFault(mode) {
    const server = await startTestServer();
    server.faults.add({ mode, urlPart: '/division/', count: 1 });
    const path = getDivisionPath(server.state.divisions.commons[0]);
    return renderApp({ server, path, requestTimeoutMs: mode === 'timeout' ? 50 : undefined, ...AT_END });
  }

  test.each([
    '/division/commons/777777',
    '/division/commons/abc',
    '/division/constructor/1',
    '/division/lords/0/voters',
  ])('%s is not found', async (path) => {
    await renderApp({ path });

    expect(await screen.findByText('Division not found')).toBeOnTheScreen();
  });

  test.each([
    'serverError',
    'badRequest',
    'rateLimit',
    'timeout',
    'droppedConnection',
    'html',
    'missingFields',
    'emptyList',
  ])('%s shows the error state', async (mode) => {
    await openWithFault(mode);

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  test('a removed division is not found', async () => {
    await openWithFault('gone');

    expect(await screen.findByText('Division not found')).toBeOnTheScreen();
  });

  test('Try again loads the division', async () => {
    await openWithFault('serverError');

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByLabelText('Replay position')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the division under a banner', async () => {
    const { server } = await openDivision(VOTERS, AT_END);
    server.faults.add({ mode: 'emptyList' });

    await pullToRefresh();

    expect(await screen.findByText(/Couldn’t update/)).toBeOnTheScreen();
    expect(getShownTally()).toEqual({ aye: 300, no: 250 });
  });

  test('an unsaved division says that it is available when online', async () => {
    await renderApp({ path: '/division/commons/777777', isOnline: false });

    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  });

  test('an opened division works offline after a restart', async () => {
    const { server, services, division } = await openDivision(VOTERS, AT_END);
    screen.unmount();

    await renderApp({ server, storage: services.storage, path: getDivisionPath(division), isOnline: false });

    expect(await screen.findByText('Aye wins')).toBeOnTheScreen();
  });
});
