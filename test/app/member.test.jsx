import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fetchMember } from '@/api/members';
import { PARTY_IDS } from '@/constants/parties';
import { getContributionPath } from '@/lib/contribution';
import { formatCount } from '@/lib/format';
import { encodeRecord } from '@/store/record-format';
import { addDivision } from '../../dev/mock-server/division-records';
import { dissolveCommons, holdByElection, vacateSeat } from '../../dev/mock-server/roster-events';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import {
  BATH,
  DEPUTY_SPEAKER,
  HEXHAM,
  HEXHAM_MP,
  PEER_WITH_SHARED_EMAIL as PEER,
  SINN_FEIN_MP,
  SPEAKER,
} from '../support/known-records';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { createTestRuntime } from '../support/test-runtime';
import { startTestServer } from '../support/test-server';

const TABS = [
  { label: 'Votes', urlPart: '/commonsVotes/', text: /· ID \d+$/ },
  { label: 'Attendance', urlPart: 'searchTotalResults', text: /^Voted in \d+ of \d+ divisions$/ },
  { label: 'Questions', urlPart: '/questions/', text: /^Asked / },
  { label: 'Interests', urlPart: '/RegisteredInterests', text: /^Sample entry/ },
  { label: 'Career & Bio', urlPart: '/Biography', text: /^Sample synopsis/ },
  { label: 'Speeches', urlPart: '/hansard/', text: /^Sample debate/ },
];

const findMockMember = (server, { id }) => server.state.members.find((member) => member.id === id);
const openTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const findFirstByText = async (text) => (await screen.findAllByText(text))[0];
const listRequests = (server, urlPart) => server.requests.filter(({ url }) => url.includes(urlPart));

/** Renders a profile after `setUpServer(server)`. */
async function renderProfile({ member = HEXHAM_MP, setUpServer, ...options } = {}) {
  const server = options.server ?? (await startTestServer());
  setUpServer?.(server);
  return renderApp({ path: `/member/${member.id}`, ...options, server });
}

/** Unmounts the app after its pending writes, and returns the options that restart it offline. */
async function closeApp({ runtime, services, server }) {
  await act(() => runtime.recordCache.read('pending-writes'));
  screen.unmount();
  return { server, storage: services.storage, isOnline: false };
}

describe('header', () => {
  test('hides "Write to" after a dissolution', async () => {
    await renderProfile({ setUpServer: ({ state }) => dissolveCommons(state) });

    await screen.findByText(/^Former MP for/);

    expect(screen.queryByRole('button', { name: /^Write to/ })).not.toBeOnTheScreen();
  });

  test('shows a new MP’s own majority and contact', async () => {
    const server = await startTestServer();
    const member = holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.green });

    await renderProfile({ server, member });

    expect(await screen.findByText(formatCount(member.electionResult.majority))).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: `Write to ${member.name}` })).toBeOnTheScreen();
  });

  test('hides an election result from before the membership', async () => {
    const server = await startTestServer();
    const member = holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.green });
    member.electionResult = findMockMember(server, HEXHAM_MP).electionResult;

    await renderProfile({ server, member });
    await screen.findByText('No votes on record');

    expect(screen.queryByText('of valid votes')).not.toBeOnTheScreen();
  });

  test('addresses the draft to a changed email address', async () => {
    const { services, server } = await renderProfile();
    await findFirstByText(TABS[0].text);
    findMockMember(server, HEXHAM_MP).email = 'changed@example.org';

    await pullToRefresh();
    await flushUpdates();
    fireEvent.press(screen.getByRole('button', { name: /^Write to/ }));

    expect(services.mailComposer.compose).toHaveBeenCalledWith(
      expect.objectContaining({ recipient: 'changed@example.org' }),
    );
  });

  test('marks a member who has left as former, with no contact or majority', async () => {
    await renderProfile({ setUpServer: ({ state }) => vacateSeat(state, { constituencyId: HEXHAM.id }) });

    expect(await screen.findByText('Former MP')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Write to/ })).not.toBeOnTheScreen();
    expect(screen.queryByText('of valid votes')).not.toBeOnTheScreen();
  });

  test('does not show a saved member as sitting once a newer roster omits them', async () => {
    const server = await startTestServer();
    const member = holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.green });
    const { runtime, services } = await createTestRuntime({ server });
    const entry = encodeRecord(await fetchMember(runtime.http, member.id), { savedAtMs: 0, isPinned: false });
    await services.storage.setItem(`greenbench/record/member/${member.id}`, entry.text);

    await renderProfile({ server, member, storage: services.storage, isOnline: false });

    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: member.name })).not.toBeOnTheScreen();
  });

  test.each(['999999', 'abc'])('shows a not-found state for id=%s', async (id) => {
    await renderProfile({ member: { id } });

    expect(await screen.findByText('Member not found')).toBeOnTheScreen();
  });

  test('does not call an unknown id not found while offline', async () => {
    await renderProfile({ member: { id: 999_999 }, isOnline: false });

    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  });

  test.each([
    [HEXHAM, 1],
    [BATH, 0],
  ])('with my constituency %j, shows %i Follow switches', async ({ id }, expectedCount) => {
    await renderProfile({ preferences: { myConstituencyId: id }, isOnline: false });

    expect(screen.queryAllByRole('switch', { name: 'Follow' })).toHaveLength(expectedCount);
  });
});

describe('tabs', () => {
  test.each(TABS.slice(1))('$label sends no request until it is opened', async ({ label, urlPart, text }) => {
    const { server } = await renderProfile();
    await findFirstByText(TABS[0].text);
    expect(listRequests(server, urlPart)).toEqual([]);

    openTab(label);

    expect(await findFirstByText(text)).toBeOnTheScreen();
  });

  test('every tab shows its saved copy after an offline restart', async () => {
    const app = await renderProfile();
    for (const { label, text } of TABS) {
      openTab(label);
      await findFirstByText(text);
    }

    await renderProfile(await closeApp(app));

    for (const { label, text } of TABS) {
      openTab(label);
      expect(await findFirstByText(text)).toBeOnTheScreen();
    }
  });

  test('every tab is "Available when online" with nothing saved', async () => {
    await renderProfile({ isOnline: false });

    for (const { label } of TABS) {
      openTab(label);
      expect(await screen.findByText('Available when online')).toBeOnTheScreen();
    }
  });

  test('a tab reports a timeout', async () => {
    await renderProfile({
      requestTimeoutMs: 200,
      setUpServer: ({ faults }) => faults.add({ mode: 'timeout' }),
    });

    expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
  });

  test.each(['serverError', 'badRequest', 'rateLimit', 'droppedConnection', 'html', 'missingFields'])(
    'every tab shows an error under the header with fault=%s',
    async (mode) => {
      await renderProfile({ setUpServer: ({ faults }) => faults.add({ mode }) });

      for (const { label } of TABS) {
        openTab(label);
        expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
      }
      expect(screen.getByRole('heading', { name: HEXHAM_MP.name })).toBeOnTheScreen();
    },
  );

  test.each([
    ['Votes', 'No votes on record'],
    ['Questions', 'No written questions'],
    ['Interests', 'No registered interests'],
    ['Speeches', 'No speeches'],
  ])('%s has an empty state', async (label, expectedTitle) => {
    // The mock server has no questions or speeches for a Sinn Féin MP.
    await renderProfile({
      member: SINN_FEIN_MP,
      setUpServer: ({ faults }) => faults.add({ mode: 'emptyList' }),
    });

    openTab(label);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a failing tab leaves another working', async () => {
    await renderProfile({
      setUpServer: ({ faults }) => faults.add({ mode: 'serverError', urlPart: '/commonsVotes/' }),
    });
    await screen.findByText('Couldn’t load this');

    openTab('Interests');

    expect(await findFirstByText(/^Sample entry/)).toBeOnTheScreen();
  });
});

describe('Votes', () => {
  test('a row shows the identifier and a missed division', async () => {
    const server = await startTestServer();
    const { id } = addDivision(server.state);

    await renderProfile({ server });

    const [row] = await screen.findAllByTestId('vote-row');
    expect(row).toHaveTextContent(new RegExp(`ID ${id}No vote recorded$`));
  });

  test('a peer’s row says Not Content and opens the Lords replay', async () => {
    const server = await startTestServer();
    const { id } = addDivision(server.state, { house: 'lords', noIds: [PEER.id] });
    const { getPathname } = await renderProfile({ server, member: PEER });
    const [row] = await screen.findAllByTestId('vote-row');

    fireEvent.press(within(row).getByText('Not Content'));

    expect(getPathname()).toBe(`/division/lords/${id}`);
  });

  test('a search finds an old vote and stores no search text', async () => {
    const server = await startTestServer();
    addDivision(server.state, { title: 'Sample Canals Bill', date: '2025-02-03', ayeIds: [HEXHAM_MP.id] });
    const { services } = await renderProfile({ server });

    fireEvent.changeText(screen.getByLabelText('Search these votes'), 'canals');

    expect(await screen.findByText('Sample Canals Bill')).toBeOnTheScreen();
    const storedEntries = await services.storage.multiGet(await services.storage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toMatch(/canals/i);
  });

  test('pasted text of 100,000 characters gets a message', async () => {
    await renderProfile({ isOnline: false });

    fireEvent.changeText(screen.getByLabelText('Search these votes'), 'a'.repeat(100_000));

    expect(screen.getByText(/Use 100 characters or fewer/)).toBeOnTheScreen();
  });

  test.each([
    [SPEAKER, /^The Speaker is impartial/],
    [DEPUTY_SPEAKER, /^Deputy Speakers do not vote/],
    [SINN_FEIN_MP, /^Sinn Féin MPs do not take their seats/],
  ])('gives the reason why %j does not vote', async (member, expectedReason) => {
    await renderProfile({ member });
    await screen.findAllByTestId('vote-row');

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('Attendance', () => {
  test('shows the percentage with its counts and its limits', async () => {
    await renderProfile({
      setUpServer: ({ state }) => {
        state.divisions.commons = [];
        [[HEXHAM_MP.id], [HEXHAM_MP.id], [HEXHAM_MP.id], []].forEach((ayeIds) =>
          addDivision(state, { ayeIds }),
        );
      },
    });

    openTab('Attendance');

    expect(await screen.findByText('75%')).toBeOnTheScreen();
    expect(screen.getByText('Voted in 3 of 4 divisions')).toBeOnTheScreen();
    expect(screen.getByText(/doesn’t measure other work/)).toBeOnTheScreen();
  });

  test('gives a reason when no division was held', async () => {
    await renderProfile({ setUpServer: ({ state }) => state.divisions.commons.splice(0) });

    openTab('Attendance');

    expect(await screen.findByText(/^No divisions were held from /)).toBeOnTheScreen();
  });

  test('requests no count for a peer whose leave the snapshot lacks', async () => {
    const { server } = await renderProfile({
      member: PEER,
      setUpServer: (mockServer) => Object.assign(findMockMember(mockServer, PEER), { status: 'leave' }),
    });

    openTab('Attendance');

    expect(await screen.findByText('No attendance figure')).toBeOnTheScreen();
    expect(listRequests(server, 'searchTotalResults')).toEqual([]);
  });
});

test('Career & Bio shows every candidate of the last election', async () => {
  await renderProfile();

  openTab('Career & Bio');

  await waitFor(() => expect(screen.getAllByText(/^[\d,]+ votes$/)).toHaveLength(4));
});

describe('a written question', () => {
  test('opens to the whole answer, beyond the list’s 255 characters', async () => {
    await renderProfile();
    openTab('Questions');

    fireEvent.press(await findFirstByText(/^Answered /));

    expect(await screen.findByText('This is the last paragraph of the sample answer.')).toBeOnTheScreen();
  });

  test.each(['1', 'abc'])('shows a not-found state for id=%s', async (id) => {
    await renderApp({ path: `/question/${id}` });

    expect(await screen.findByText('Question not found')).toBeOnTheScreen();
  });
});

describe('a speech', () => {
  const SPEECH = {
    memberId: HEXHAM_MP.id,
    debateTitle: 'Sample canals debate',
    html: `${'Sample words. '.repeat(30)}\r\n\r\nThe <em>last</em> paragraph.`,
  };

  test('opens from the list with no request', async () => {
    const { server } = await renderProfile({ setUpServer: ({ state }) => addSpeech(state, SPEECH) });
    openTab('Speeches');

    fireEvent.press(await screen.findByText(SPEECH.debateTitle));

    expect(await screen.findByText('The last paragraph.')).toBeOnTheScreen();
    expect(listRequests(server, '/debates/')).toEqual([]);
  });

  test('opens offline from a saved list', async () => {
    const app = await renderProfile({ setUpServer: ({ state }) => addSpeech(state, SPEECH) });
    openTab('Speeches');
    await screen.findByText(SPEECH.debateTitle);
    await renderProfile(await closeApp(app));
    openTab('Speeches');

    fireEvent.press(await screen.findByText(SPEECH.debateTitle));

    expect(await screen.findByText('The last paragraph.')).toBeOnTheScreen();
  });

  test('opens from its path alone', async () => {
    const server = await startTestServer();

    await renderApp({ server, path: getContributionPath(addSpeech(server.state, SPEECH)) });

    expect(await screen.findByText('The last paragraph.')).toBeOnTheScreen();
  });

  test('links to the same contribution in Hansard', async () => {
    const server = await startTestServer();
    const speech = addSpeech(server.state, SPEECH);
    const { services } = await renderApp({ server, path: getContributionPath(speech) });

    fireEvent.press(await screen.findByRole('link', { name: 'Open in Hansard' }));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      `https://hansard.parliament.uk/Commons/${speech.date}/debates/${speech.debateId}/#contribution-${speech.id}`,
    );
  });

  test('shows a not-found state for an id that is not a GUID', async () => {
    await renderApp({ path: '/contribution?debate=1&id=2' });

    expect(screen.getByText('Speech not found')).toBeOnTheScreen();
  });
});
