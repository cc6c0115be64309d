import { loadRuntime } from '@/services/runtime';
import { PREFERENCES_STORAGE_KEY } from '@/store/preferences-store';
import { createFakeServices } from '../fakes/fake-services';
import { createFakeStorage } from '../fakes/fake-storage';
import { startTestServer } from './test-server';
import { TEST_NOW_MS } from './test-time';

const openRuntimes = [];

afterEach(() => openRuntimes.splice(0).forEach(({ queryClient }) => queryClient.clear()));

/**
 * Resolves to `{ runtime, services, server }` with no React tree.
 *
 * `preferences` are stored first, with a recent lastSyncAtMs so that no sync starts; pass `lastSyncAtMs: null` for
 * a fresh install. To simulate a restart, pass the previous `storage` and `server`. Other options (`isOnline`,
 * `requestTimeoutMs`, any service) go to createFakeServices.
 */
export async function createTestRuntime({ server, preferences, storage, ...serviceOptions } = {}) {
  const testServer = server ?? (await startTestServer());
  const storedPreferences = JSON.stringify({ version: 1, lastSyncAtMs: TEST_NOW_MS, ...preferences });
  const services = createFakeServices({
    baseUrls: testServer.baseUrls,
    storage: storage ?? createFakeStorage([[PREFERENCES_STORAGE_KEY, storedPreferences]]),
    ...serviceOptions,
  });
  const runtime = await loadRuntime(services);
  // An infinite gcTime starts no timer, so nothing keeps Jest's process alive after a test.
  const { queries } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({ queries: { ...queries, gcTime: Infinity } });
  openRuntimes.push(runtime);
  return { runtime, services, server: testServer };
}
