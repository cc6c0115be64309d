import { HEXHAM } from '../../../test/support/known-records';
import { buildPetition } from '../../../test/support/sample-petitions';

// These titles and counts are real, as of November 2026; the texts and dates are samples.
const REAL_PETITIONS = [
  ['Make statutory maternity pay 90% of wage for first 12 weeks & minimum wage after', 84_167],
  ['Ban children & their likeness being used to promote pornography or adult-content', 45_329],
  ['Introduce a national strategy to tackle the cat overpopulation and rescue crisis', 22_062],
].map(([title, signatureCount], index) =>
  buildPetition({
    id: index + 1,
    title,
    signatureCount,
    response: { date: '2026-11-03', summary: 'Sample summary of a response.', details: 'Sample response.' },
  }),
);

const MY_CONSTITUENCY = { myConstituencyId: HEXHAM.id };

function setRealPetitions({ state }) {
  state.petitions = [
    ...REAL_PETITIONS,
    ...state.petitions.filter(({ signatureCount }) => signatureCount < 12_000),
  ];
}

const setPetition = (fields) => (server) => {
  server.state.petitions = [buildPetition(fields)];
};
const addFault = (mode) => (server) => server.faults.add({ mode, urlPart: '/petitions/' });
const selectList =
  (name) =>
  ({ page }) =>
    page.getByRole('tab', { name }).click();

export const scenarios = [
  { name: 'petitions', path: '/petitions', setUpServer: setRealPetitions, expectedText: '84,167' },
  {
    name: 'petitions-closed',
    path: '/petitions',
    interact: selectList('Closed'),
    expectedText: /^Closed \d/,
  },
  {
    name: 'petitions-empty',
    path: '/petitions',
    setUpServer: ({ state }) => Object.assign(state, { petitions: [] }),
    expectedText: 'No open petitions',
  },
  { name: 'petitions-loading', path: '/petitions', setUpServer: addFault('timeout'), isLoading: true },
  { name: 'petitions-error', path: '/petitions', setUpServer: addFault('html'), expectedText: 'Try again' },
  { name: 'petitions-offline', path: '/petitions', isOffline: true, expectedText: 'Available when online' },
  {
    name: 'petition-open',
    path: '/petition/1',
    preferences: MY_CONSTITUENCY,
    setUpServer: setRealPetitions,
    expectedText: 'From Hexham',
  },
  {
    name: 'petition-closed',
    path: '/petition/1',
    setUpServer: setPetition({
      title: 'Retain legal right to assessment and support in education for children with SEND',
      state: 'closed',
      signatureCount: 132_789,
      openedDate: '2025-04-09',
      closingDate: '2025-10-09',
      response: { date: null, summary: 'Sample summary of a response.', details: 'Sample response.' },
      debate: { date: '2025-09-15', overview: '' },
    }),
    expectedText: 'Debated on 15 September 2025',
  },
  {
    name: 'petition-response',
    path: '/petition/900004',
    preferences: MY_CONSTITUENCY,
    async interact({ page }) {
      await page.getByRole('button', { name: 'Read the full response' }).click();
      await page.getByText('Watch the debate').scrollIntoViewIfNeeded();
    },
    expectedText: 'Show less',
  },
  {
    name: 'petition-rejected',
    path: '/petition/1',
    setUpServer: setPetition({ state: 'rejected', signatureCount: 21, rejectionReason: 'Sample reason.' }),
    expectedText: 'Why it was rejected',
  },
  {
    name: 'petition-removed',
    path: '/petition/900001',
    setUpServer: addFault('gone'),
    expectedText: 'Petition not found',
  },
];
