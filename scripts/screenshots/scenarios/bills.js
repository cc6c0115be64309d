import { CURRENT_SESSION_ID } from '../../../dev/mock-server/sample-bills';
import { buildBill, buildStage, STAGE_IDS } from '../../../test/support/sample-bills';

// These titles are real; the stages and dates are the mock server's samples.
const REAL_TITLES = [
  'Cyber Security and Resilience (Network and Information Systems) Bill',
  'Northern Ireland Troubles Bill',
  'Women’s State Pension Age (Ombudsman Report and Compensation Scheme) Bill',
  'Mental Health Support (Sentence of Detention and Imprisonment for Public Protection) Bill [HL]',
  'Building Safety (Remediation of Unsafe Cladding etc) Bill',
  'Diego Garcia Military Base and British Indian Ocean Territory Bill',
  'Railways Bill',
  'Civil Aviation (Consumer Protection and Regulatory Reform) Bill [HL]',
];

function setRealTitles({ state }) {
  REAL_TITLES.forEach((title, index) => Object.assign(state.bills[index], { title }));
}

const setBill = (fields) => (server) => {
  server.state.bills = [buildBill({ stages: server.state.bills[1].stages, ...fields })];
};
const search =
  (text) =>
  async ({ page }) =>
    page.getByLabel('Search bills by title').fill(text);
const addFault = (mode) => (server) => server.faults.add({ mode, urlPart: '/bills/' });
const toSponsors = (...memberIds) => memberIds.map((memberId) => ({ memberId, organizationName: null }));

const LAPSED_BILL = {
  title: 'Terminally Ill Adults (End of Life) Bill',
  sessionIds: [CURRENT_SESSION_ID - 1],
  sponsors: toSponsors(4923, 2758),
  stages: [
    buildStage(STAGE_IDS.commonsFirstReading, -817),
    buildStage(STAGE_IDS.commonsThirdReading, -570),
    buildStage(STAGE_IDS.lordsCommittee, -423, -416, -402),
  ],
};

export const scenarios = [
  { name: 'bills', path: '/bills', setUpServer: setRealTitles, expectedText: REAL_TITLES[0] },
  {
    name: 'bills-filtered',
    path: '/bills',
    interact: ({ page }) => page.getByRole('tab', { name: 'Second reading' }).click(),
    expectedText: 'Lords · Second reading',
  },
  {
    name: 'bills-search',
    path: '/bills',
    setUpServer: setRealTitles,
    interact: search('womens'),
    expectedText: REAL_TITLES[2],
  },
  { name: 'bills-no-match', path: '/bills', interact: search('zeppelin'), expectedText: 'No bills match' },
  { name: 'bills-loading', path: '/bills', setUpServer: addFault('timeout'), isLoading: true },
  { name: 'bills-error', path: '/bills', setUpServer: addFault('serverError'), expectedText: 'Try again' },
  { name: 'bills-offline', path: '/bills', isOffline: true, expectedText: 'Available when online' },
  {
    name: 'bills-saved',
    path: '/bills',
    setUpServer: setRealTitles,
    async interact({ page }) {
      await page.getByRole('button', { name: REAL_TITLES[0] }).waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'You’re offline',
  },
  {
    name: 'bill-commons',
    path: '/bill/1',
    setUpServer: setBill({
      title: 'Women’s State Pension Age (Ombudsman Report and Compensation Scheme) Bill',
      stages: [
        buildStage(STAGE_IDS.commonsFirstReading, -40),
        buildStage(STAGE_IDS.commonsSecondReading, 11),
      ],
    }),
    expectedText: 'In the Commons',
  },
  {
    name: 'bill-lords',
    path: '/bill/1',
    setUpServer: setBill({ title: 'Health Bill', sponsors: toSponsors(4504, 347) }),
    expectedText: 'In the Lords',
  },
  {
    name: 'bill-timeline',
    path: '/bill/9002',
    interact: ({ page }) => page.getByText('Business can be postponed').scrollIntoViewIfNeeded(),
    expectedText: 'Scheduled:',
  },
  { name: 'bill-lapsed', path: '/bill/1', setUpServer: setBill(LAPSED_BILL), expectedText: 'Lapsed' },
  {
    name: 'bill-act',
    path: '/bill/1',
    setUpServer: setBill({
      title: 'Steel Industry (Nationalisation) Act 2026',
      isAct: true,
      stages: [buildStage(STAGE_IDS.commonsFirstReading, -242), buildStage(STAGE_IDS.royalAssent, -180)],
    }),
    expectedText: 'Now law',
  },
  { name: 'bill-loading', path: '/bill/9001', setUpServer: addFault('timeout'), isLoading: true },
  { name: 'bill-not-found', path: '/bill/1', expectedText: 'Bill not found' },
];
