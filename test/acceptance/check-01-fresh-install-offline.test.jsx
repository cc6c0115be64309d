import { screen } from '@testing-library/react-native';
import { formatLongDate } from '@/lib/date';
import { getDigestItemPath } from '@/lib/digest-item';
import { formatDivisionDetails } from '@/lib/division';
import { formatWeekRange } from '@/lib/week';
import { findItemDivision, listDigestItems } from '@/lib/weekly-digest';
import { loadSnapshotDigests } from '@/store/digest-store';
import { createFakeStorage } from '../fakes/fake-storage';
import { flushUpdates, renderApp } from '../support/render-app';
import { pressButton, selectWeek } from '../support/this-week-actions';
import { findBundledVotingWeek } from '../support/week-scenarios';

const [bundled] = loadSnapshotDigests();

async function launchInAirplaneMode() {
  const app = await renderApp({ isOnline: false, storage: createFakeStorage() });
  await flushUpdates();
  return app;
}

test('opens on This Week', async () => {
  await launchInAirplaneMode();

  expect(screen.getByRole('tab', { name: 'This Week' })).toBeSelected();
});

test('shows the bundled digest with its "as of" date', async () => {
  await launchInAirplaneMode();

  expect(screen.getByText(formatWeekRange(bundled.weekStart))).toBeOnTheScreen();
  expect(screen.getByText(`You’re offline. As of ${formatLongDate(bundled.asOf)}.`)).toBeOnTheScreen();
});

test('opens a key division with no request', async () => {
  const { server, getPathname } = await launchInAirplaneMode();
  const digest = findBundledVotingWeek();
  const [item] = listDigestItems(digest, 'division');
  await selectWeek(digest.weekStart);

  await pressButton(new RegExp(formatDivisionDetails(findItemDivision(digest, item))));

  expect(getPathname()).toBe(getDigestItemPath(item));
  expect(server.requests).toEqual([]);
});
