import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeStorage } from '../fakes/fake-storage';
import storedValues from '../fixtures/stored-format-1.json';
import { renderApp } from '../support/render-app';
import { createTestRuntime } from '../support/test-runtime';

// The fixture is what version 1 stored after a tour of the mock server. Never regenerate it: a release that
// changes a stored shape adds a migration that passes these tests, and a fixture of its own.

const SAVED_AT_MS = Date.parse('2027-01-11T12:00:00Z');

const getLaunchOptions = () => ({
  storage: createFakeStorage(Object.entries(storedValues)),
  clock: createFakeClock(SAVED_AT_MS),
  isOnline: false,
});

test('opens the preferences', async () => {
  const { runtime } = await createTestRuntime(getLaunchOptions());

  expect(runtime.preferencesStore.getState()).toMatchObject({
    myConstituencyId: 4100,
    notificationsOn: true,
    appearance: 'dark',
    reducedMotion: true,
    lastSyncAtMs: SAVED_AT_MS,
  });
});

test('opens the alert subscription', async () => {
  const { runtime } = await createTestRuntime(getLaunchOptions());

  await runtime.alertStore.load();

  expect(runtime.alertStore.getState().subscription).toMatchObject({
    memberId: 5081,
    followDate: '2027-01-11',
  });
});

test('opens every record', async () => {
  const { runtime } = await createTestRuntime(getLaunchOptions());
  const keys = Object.keys(storedValues).flatMap((storageKey) =>
    storageKey.split('greenbench/record/').slice(1),
  );

  const records = await Promise.all(keys.map((key) => runtime.recordCache.read(key)));

  expect(records).toEqual(keys.map(() => expect.objectContaining({ savedAtMs: SAVED_AT_MS })));
});

test.each([
  ['/', null, /^Key votes$/],
  ['/commons', null, /^As of \d+ \w+ 202[7-9]$/],
  ['/division/commons/10269', null, 'by 138 votes'],
  ['/division/lords/8812', null, 'by 155 votes'],
  ['/member/4602', 'Votes', 'Sample Farming Bill: Third Reading'],
  ['/member/4602', 'Attendance', 'Voted in 253 of 335 divisions'],
  ['/member/4602', 'Questions', 'Sample: Rural Bus Services'],
  ['/member/4602', 'Interests', /Sample entry: writing articles/],
  ['/member/4602', 'Career & Bio', 'Sample Select Committee'],
  ['/member/4602', 'Speeches', 'Sample debate: Affordable Housing'],
  ['/question/4602000', null, 'Sample: Rural Bus Services'],
  [
    '/contribution?debate=00000013-0000-4000-8000-000000000000&id=00000003-0000-4000-8000-000000000000',
    null,
    'Sample debate: Rural Bus Services',
  ],
  ['/divisions', 'Commons', /ID \d+/],
  ['/bills', null, 'Sample Coastal Paths Bill'],
  ['/bill/9001', null, 'Sample Coastal Paths Bill'],
  ['/petitions', null, 'Sample petition: Fund coastal paths'],
  ['/petition/900001', null, '635 signatures'],
])('shows the saved content of path=%s, tab=%s offline', async (path, tabName, expectedText) => {
  await renderApp({ path, ...getLaunchOptions() });

  if (tabName) fireEvent.press(screen.getByRole('tab', { name: tabName }));

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
