const PATH = '/debates';

async function submitSearch(page, text) {
  await page.getByLabel('Word or phrase').fill(text);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

const search =
  (text) =>
  ({ page }) =>
    submitSearch(page, text);
const addFault = (mode) => (server) => server.faults.add({ mode, urlPart: '/hansard/' });

export const scenarios = [
  { name: 'debates', path: PATH, expectedText: 'Find who said what' },
  { name: 'debates-results', path: PATH, interact: search('flood defences'), expectedText: 'Newest first' },
  { name: 'debates-no-match', path: PATH, interact: search('zeppelin'), expectedText: 'No speeches match' },
  {
    name: 'debates-too-short',
    path: PATH,
    interact: search('a'),
    expectedText: 'Enter at least 2 characters',
  },
  {
    name: 'debates-date-order',
    path: PATH,
    async interact({ page }) {
      await page.getByLabel('Word or phrase').fill('dentistry');
      await page.getByRole('tab', { name: 'Custom' }).click();
      await page.getByLabel('End date').fill('2026-03-02');
    },
    expectedText: 'The end date can’t be before the start date.',
  },
  {
    name: 'debates-loading',
    path: PATH,
    setUpServer: addFault('timeout'),
    interact: search('flood'),
    isLoading: true,
  },
  {
    name: 'debates-error',
    path: PATH,
    setUpServer: addFault('serverError'),
    interact: search('flood'),
    expectedText: 'Try again',
  },
  {
    name: 'debates-offline',
    path: PATH,
    isOffline: true,
    expectedText: 'Searching debates needs a connection',
  },
];
