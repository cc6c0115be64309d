import { listSnapshotDivisions } from '@/store/snapshot-divisions';
import { addDivision } from '../../../dev/mock-server/division-records';
import { HEXHAM, HEXHAM_MP } from '../../../test/support/known-records';
import { splitVoters } from '../../../test/support/mock-divisions';

const DIVISION_ID = 800_000;
const COMMONS_PATH = `/division/commons/${DIVISION_ID}`;
const LORDS_PATH = `/division/lords/${DIVISION_ID}`;
const WITH_MP = { myConstituencyId: HEXHAM.id };
const AT_END = { ...WITH_MP, reducedMotion: true };

const copySample = (house) => (server) => {
  const sample = server.state.divisions[house].find(
    ({ title, ayeIds }) =>
      house === 'lords' || (/Third Reading/.test(title) && ayeIds.includes(HEXHAM_MP.id)),
  );
  addDivision(server.state, { ...sample, id: DIVISION_ID, ayeCount: sample.ayeCount - 1 });
};
const addSplit = (ayeCount, noCount, fields) => (server) =>
  addDivision(server.state, { id: DIVISION_ID, ...splitVoters({ ayeCount, noCount }), ...fields });
const addFault = (mode) => (server) => server.faults.add({ mode, urlPart: 'commonsVotes' });
const scrollToText =
  (text) =>
  ({ page }) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView());

const dragScrubber =
  (fraction) =>
  async ({ page }) => {
    const slider = page.getByRole('slider');
    await slider.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await slider.boundingBox();
    await page.mouse.move(x + width * 0.9, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * fraction, y + height / 2, { steps: 8 });
    await page.mouse.up();
  };

const commonsDivision = { path: COMMONS_PATH, preferences: AT_END, setUpServer: copySample('commons') };
const lordsDivision = { path: LORDS_PATH, preferences: AT_END, setUpServer: copySample('lords') };

export const scenarios = [
  { name: 'divisions-commons', path: '/divisions', preferences: WITH_MP, expectedText: /Sample .* Bill/ },
  {
    name: 'divisions-lords',
    path: '/divisions',
    interact: ({ page }) => page.getByRole('tab', { name: 'Lords' }).click(),
    expectedText: /^Not Content \d/,
  },
  {
    name: 'divisions-offline',
    path: '/divisions',
    preferences: WITH_MP,
    isOffline: true,
    expectedText: 'Your MP',
  },
  {
    name: 'divisions-no-matches',
    path: '/divisions',
    interact: async ({ page }) => {
      await page.getByLabel('Search by title').fill('zeppelin');
      await page.keyboard.press('Enter');
    },
    expectedText: 'No divisions match',
  },
  {
    name: 'division-start',
    ...commonsDivision,
    interact: dragScrubber(0),
    expectedText: 'The House divides',
  },
  {
    name: 'division-middle',
    ...commonsDivision,
    interact: dragScrubber(0.5),
    expectedText: 'The House divides',
  },
  { name: 'division-end', ...commonsDivision, preferences: WITH_MP, expectedText: 'Aye wins' },
  {
    name: 'division-parties',
    ...commonsDivision,
    interact: scrollToText('By party'),
    expectedText: 'By party',
  },
  {
    name: 'division-tellers',
    ...commonsDivision,
    interact: scrollToText('See the official record'),
    expectedText: 'Tellers count the votes',
  },
  {
    name: 'division-voters',
    ...commonsDivision,
    path: `${COMMONS_PATH}/voters?group=15`,
    expectedText: /^All \d/,
  },
  { name: 'division-tie', ...commonsDivision, setUpServer: addSplit(305, 305), expectedText: 'Tied' },
  {
    name: 'division-closure',
    path: COMMONS_PATH,
    preferences: { reducedMotion: true },
    setUpServer: addSplit(64, 12, { title: 'Sample Bill: Closure motion' }),
    expectedText: 'Not carried',
  },
  { name: 'division-unanimous', ...commonsDivision, setUpServer: addSplit(635, 0), expectedText: 'Aye wins' },
  { name: 'division-lords', ...lordsDivision, expectedText: 'Content wins' },
  {
    name: 'division-lords-parties',
    ...lordsDivision,
    interact: scrollToText('The question'),
    expectedText: 'By party',
  },
  {
    name: 'division-bundled',
    path: `/division/commons/${listSnapshotDivisions('commons')[1].id}`,
    preferences: AT_END,
    isOffline: true,
    expectedText: 'You’re offline',
  },
  { name: 'division-loading', path: COMMONS_PATH, setUpServer: addFault('timeout'), isLoading: true },
  {
    name: 'division-error',
    path: COMMONS_PATH,
    setUpServer: addFault('serverError'),
    expectedText: 'Try again',
  },
  { name: 'division-offline', path: COMMONS_PATH, isOffline: true, expectedText: 'Available when online' },
  { name: 'division-not-found', path: COMMONS_PATH, expectedText: 'Division not found' },
];
