import { act, fireEvent, screen } from '@testing-library/react-native';
import { getContributionPath } from '@/lib/contribution';
import { getQuestionPath } from '@/lib/question';
import { getBillPath, getDivisionPath, getMemberPath, getPetitionPath } from '@/lib/routes';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import { submitPostcode } from '../support/find-my-mp-driver';
import { BATH_MP, HEXHAM, PEER_WITH_SHARED_EMAIL } from '../support/known-records';
import { flushUpdates } from '../support/render-app';

/** A visit to every screen that sends a request or stores a record. None opens the profile of Hexham's MP. */

export const DEBATE_QUERY = 'flood';

const selectTab = (name) => () => fireEvent.press(screen.getByRole('tab', { name }));

async function searchDebates() {
  fireEvent.changeText(screen.getByLabelText('Word or phrase'), DEBATE_QUERY);
  await act(() => fireEvent.press(screen.getByRole('button', { name: 'Search' })));
}

const mpPath = getMemberPath(BATH_MP.id);
const peerPath = getMemberPath(PEER_WITH_SHARED_EMAIL.id);

/**
 * Each step is `{ path, interact?, routeNames }`. `path` is a string or a function of the mock state. routeNames
 * lists the routes whose faults are tested on that screen.
 */
export const TOUR_STEPS = [
  {
    path: '/',
    interact: ({ runtime }) => act(() => runtime.syncScheduler.syncNow()),
    routeNames: [
      'members /Members/Search',
      'members /Posts/SpeakerAndDeputies/{forDate}',
      'bills /Sittings',
      'bills /Stages',
      'whatsOn /events/nonsitting.json',
    ],
  },
  {
    path: '/find-my-mp',
    interact: () => submitPostcode(HEXHAM.postcode),
    routeNames: ['postcodes /postcodes/{postcode}'],
  },
  { path: '/divisions', routeNames: ['commonsVotes /divisions.json/search'] },
  { path: '/divisions', interact: selectTab('Lords'), routeNames: ['lordsVotes /Divisions/search'] },
  {
    path: (state) => getDivisionPath(state.divisions.commons[0]),
    routeNames: ['commonsVotes /division/{id}.json'],
  },
  {
    path: (state) => getDivisionPath(state.divisions.lords.at(-1)),
    routeNames: ['lordsVotes /Divisions/{id}'],
  },
  {
    path: mpPath,
    routeNames: [
      'members /Members/{id}',
      'members /Members/{id}/Contact',
      'members /Members/{id}/LatestElectionResult',
      'commonsVotes /divisions.json/membervoting',
    ],
  },
  {
    path: mpPath,
    interact: selectTab('Attendance'),
    routeNames: ['commonsVotes /divisions.json/searchTotalResults'],
  },
  { path: mpPath, interact: selectTab('Questions'), routeNames: ['questions /writtenquestions/questions'] },
  {
    path: mpPath,
    interact: selectTab('Interests'),
    routeNames: ['members /Members/{id}/RegisteredInterests'],
  },
  {
    path: mpPath,
    interact: selectTab('Career & Bio'),
    routeNames: ['members /Members/{id}/Synopsis', 'members /Members/{id}/Biography'],
  },
  {
    path: mpPath,
    interact: selectTab('Speeches'),
    routeNames: ['hansard /search/contributions/{contributionType}.json'],
  },
  { path: peerPath, routeNames: ['members /Members/{id}/Voting'] },
  {
    path: peerPath,
    interact: selectTab('Attendance'),
    routeNames: ['lordsVotes /Divisions/searchTotalResults'],
  },
  { path: getQuestionPath(BATH_MP.id * 1_000), routeNames: ['questions /writtenquestions/questions/{id}'] },
  {
    path: (state) => getContributionPath(addSpeech(state, { memberId: BATH_MP.id })),
    routeNames: ['hansard /debates/debate/{debateSectionExtId}.json'],
  },
  { path: '/bills', routeNames: ['bills /Bills', 'whatsOn /sessions/list.json'] },
  {
    path: (state) => getBillPath(state.bills[0].id),
    routeNames: ['bills /Bills/{id}', 'bills /Bills/{id}/Stages'],
  },
  { path: '/petitions', routeNames: ['petitions /petitions.json'] },
  { path: (state) => getPetitionPath(state.petitions[0].id), routeNames: ['petitions /petitions/{id}.json'] },
  { path: '/debates', interact: searchDebates, routeNames: [] },
  ...['/commons', '/lords', '/explore', '/map', '/settings', '/privacy', '/about'].map((path) => ({
    path,
    routeNames: [],
  })),
];

export const getStepPath = ({ path }, state) => (typeof path === 'function' ? path(state) : path);

/** Resolves once no query has been in progress for several consecutive polls. */
async function waitUntilIdle({ runtime }) {
  for (let idleCount = 0; idleCount < 3;) {
    await flushUpdates(10);
    idleCount = runtime.queryClient.isFetching() === 0 ? idleCount + 1 : 0;
  }
}

/** Completes `step` on its mounted screen. `app` is the result of renderApp. */
export async function completeStep(app, step) {
  await waitUntilIdle(app);
  await step.interact?.(app);
  await waitUntilIdle(app);
}

export function getScreenText() {
  const texts = screen.root.findAllByType('Text').flatMap(({ children }) => children);
  return texts.filter((child) => typeof child === 'string').join('\n');
}
