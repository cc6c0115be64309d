import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { startDateTracker } from '@/services/date-tracker';
import { createFakeClock } from '../fakes/fake-clock';
import { createTestRuntime } from '../support/test-runtime';

// 23:50 in London, in summer time.
const START_MS = Date.parse('2027-06-06T22:50:00Z');

async function startTracker(clock) {
  const { runtime } = await createTestRuntime({ clock });
  return { ...runtime, stopTracker: startDateTracker(runtime) };
}

test('updates today at London’s midnight', async () => {
  const { clock, dateStore } = await startTracker(createFakeClock(START_MS));

  await clock.advance(10 * MINUTE_MS);

  expect(dateStore.getState().today).toBe('2027-06-07');
});

test('updates today on the foreground event when no timer has run', async () => {
  const suspendedClock = { ...createFakeClock(START_MS), schedule: () => () => {} };
  const { appState, clock, dateStore } = await startTracker(suspendedClock);
  await clock.advance(48 * HOUR_MS);

  appState.enterForeground();

  expect(dateStore.getState().today).toBe('2027-06-08');
});

test('does not update today after it is stopped', async () => {
  const { clock, dateStore, stopTracker } = await startTracker(createFakeClock(START_MS));
  stopTracker();

  await clock.advance(HOUR_MS);

  expect(dateStore.getState().today).toBe('2027-06-06');
});
