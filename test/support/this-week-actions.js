import { fireEvent, screen } from '@testing-library/react-native';
import { formatWeekRange } from '@/lib/week';
import { syncRecentDigests } from '@/services/digest-sync';
import { flushUpdates, renderApp } from './render-app';
import { createTestRuntime } from './test-runtime';
import { clearActivity } from './week-scenarios';

/**
 * Syncs the digests for the state that `setUpState(state, samples)` builds from an empty one, then launches the
 * app on the same storage with an empty request log and the given `faults`.
 */
export async function launchAfterSync(setUpState, { preferences, isOnline, faults = [] } = {}) {
  const { runtime, server } = await createTestRuntime({ preferences });
  const samples = { ...server.state };
  clearActivity(server.state);
  setUpState(server.state, samples);
  await syncRecentDigests(runtime);
  server.requests.length = 0;
  faults.forEach(server.faults.add);
  const app = await renderApp({ server, storage: runtime.storage, isOnline });
  await flushUpdates();
  return app;
}

/** Presses the last button called `name`: a sheet's buttons follow the screen's. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushUpdates();
  // The rows that the press mounted read their saved records, which takes a second timer.
  await flushUpdates();
}

export async function selectWeek(weekStart) {
  await pressButton(/Choose a week$/);
  await pressButton(new RegExp(`^${formatWeekRange(weekStart)}`));
}
