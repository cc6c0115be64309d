import { getContributionPath } from '@/lib/contribution';
import { vacateSeat } from '../../../dev/mock-server/roster-events';
import { getSampleSpeeches } from '../../../dev/mock-server/sample-speeches';
import {
  BATH,
  BATH_MP,
  HEXHAM,
  HEXHAM_MP,
  PEER_WITH_SHARED_EMAIL as PEER,
  SINN_FEIN_MP,
  SPEAKER,
} from '../../../test/support/known-records';
import { TEST_TODAY } from '../../../test/support/test-time';

const TAB_LABELS = {
  votes: 'Votes',
  attendance: 'Attendance',
  questions: 'Questions',
  interests: 'Interests',
  career: 'Career & Bio',
  speeches: 'Speeches',
};
const MP_TEXTS = {
  votes: /· ID \d+$/,
  attendance: /Voted in \d+ of/,
  questions: /Awaiting an answer/,
  interests: /Sample entry/,
  career: /Sample synopsis/,
  speeches: /Sample debate/,
};
const NON_VOTER_TEXTS = {
  ...MP_TEXTS,
  attendance: 'No attendance figure',
  questions: 'No written questions',
};

const SUBJECTS = [
  { name: 'mp', member: HEXHAM_MP, texts: MP_TEXTS, preferences: { myConstituencyId: HEXHAM.id } },
  { name: 'peer', member: PEER, texts: MP_TEXTS },
  { name: 'speaker', member: SPEAKER, texts: NON_VOTER_TEXTS },
  { name: 'sinn-fein', member: SINN_FEIN_MP, texts: { ...NON_VOTER_TEXTS, speeches: 'No speeches' } },
];

const SCROLL_DURATION_MS = 1_000;
const MP_PATH = `/member/${HEXHAM_MP.id}`;
const SPEECH_PATH = getContributionPath(
  getSampleSpeeches(TEST_TODAY).find(({ memberId, html }) => memberId === HEXHAM_MP.id && html.length > 600),
);

const openTab = (page, tab) => page.getByRole('tab', { name: TAB_LABELS[tab] }).click();
const addFault = (mode, urlPart) => (server) => server.faults.add({ mode, urlPart });

async function scrollList(page, distance) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

function buildTabScenario(name, tab, options) {
  return { name: `profile-${name}`, path: MP_PATH, interact: ({ page }) => openTab(page, tab), ...options };
}

function buildScrolledScenario(tab, distance) {
  return buildTabScenario(`scrolled-${tab}`, tab, {
    interact: async ({ page }) => {
      await openTab(page, tab);
      await page.getByText(MP_TEXTS[tab]).filter({ visible: true }).first().waitFor();
      await scrollList(page, distance);
    },
    expectedText: MP_TEXTS[tab],
  });
}

function buildSearchScenario(name, searchText, expectedText) {
  return {
    name: `profile-${name}`,
    path: MP_PATH,
    interact: async ({ page }) => {
      await page.getByLabel('Search these votes').click();
      await page.waitForTimeout(SCROLL_DURATION_MS);
      await page.keyboard.type(searchText);
    },
    expectedText,
    settleMs: 1_500,
  };
}

function buildQuestionScenario(name, statusText, expectedText) {
  return {
    name: `question-${name}`,
    path: MP_PATH,
    interact: async ({ page }) => {
      await openTab(page, 'questions');
      await page.getByText(statusText).first().dispatchEvent('click');
    },
    expectedText,
  };
}

export const scenarios = [
  ...SUBJECTS.flatMap(({ name, member, texts, preferences }) =>
    Object.keys(TAB_LABELS).map((tab) =>
      buildTabScenario(`${name}-${tab}`, tab, {
        path: `/member/${member.id}`,
        preferences,
        expectedText: texts[tab],
      }),
    ),
  ),
  buildScrolledScenario('votes', 900),
  buildScrolledScenario('career', 620),
  buildScrolledScenario('interests', 330),
  buildSearchScenario('search', 'housing', /Sample Housing Bill/),
  buildSearchScenario('search-empty', 'lighthouses', 'No votes match'),
  buildTabScenario('state-loading', 'votes', {
    setUpServer: addFault('timeout', '/commonsVotes'),
    isLoading: true,
  }),
  buildTabScenario('state-loading-attendance', 'attendance', {
    setUpServer: addFault('timeout', '/commonsVotes'),
    isLoading: true,
  }),
  buildTabScenario('state-offline', 'votes', { isOffline: true, expectedText: 'Available when online' }),
  buildTabScenario('state-error', 'speeches', {
    setUpServer: addFault('serverError', '/hansard'),
    expectedText: 'Try again',
  }),
  buildTabScenario('state-no-interests', 'interests', {
    setUpServer: addFault('emptyList', '/RegisteredInterests'),
    expectedText: 'No registered interests',
  }),
  {
    name: 'profile-state-saved',
    path: MP_PATH,
    interact: async ({ page, server }) => {
      await page.getByText(MP_TEXTS.votes).filter({ visible: true }).first().waitFor();
      server.faults.add({ mode: 'serverError' });
      await page.reload();
    },
    expectedText: /Showing what’s saved/,
  },
  {
    name: 'profile-state-former',
    path: `/member/${BATH_MP.id}`,
    setUpServer: ({ state }) => vacateSeat(state, { constituencyId: BATH.id }),
    expectedText: MP_TEXTS.votes,
  },
  {
    name: 'profile-state-leave',
    path: `/member/${PEER.id}`,
    setUpServer: ({ state }) =>
      Object.assign(
        state.members.find(({ id }) => id === PEER.id),
        { status: 'leave' },
      ),
    expectedText: 'On leave of absence',
  },
  { name: 'profile-state-not-found', path: '/member/999999', expectedText: 'Member not found' },
  {
    name: 'profile-state-loading-member',
    path: '/member/999999',
    setUpServer: addFault('timeout'),
    isLoading: true,
  },
  buildQuestionScenario('answered', /^Answered/, /Sample answer/),
  buildQuestionScenario('awaiting', /^Awaiting/, 'No answer yet'),
  { name: 'speech', path: SPEECH_PATH, expectedText: /Sample text/ },
  { name: 'speech-loading', path: SPEECH_PATH, setUpServer: addFault('timeout'), isLoading: true },
  { name: 'speech-not-found', path: '/contribution', expectedText: 'Speech not found' },
];
