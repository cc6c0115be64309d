import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createHttpClient } from '@/api/http-client';
import { MINUTE_MS } from '@/constants/time';
import { createAlertStore } from '@/store/alert-store';
import { createDigestStore } from '@/store/digest-store';
import { createPreferencesStore } from '@/store/preferences-store';
import { createRecordCache } from '@/store/record-cache';
import { createRosterStore } from '@/store/roster-store';
import { createAlertMonitor } from './alert-monitor';
import { createSyncScheduler } from './sync-scheduler';
import { SYNC_STEPS } from './sync-steps';

const runtimePromises = new WeakMap();

function createQueryClient() {
  // Hooks pass `enabled: isOnline` and offer "Try again", so the library's own pausing and retrying are off.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 5 * MINUTE_MS } },
  });
}

async function createRuntime(services) {
  const recordCache = createRecordCache(services);
  const runtime = {
    ...services,
    http: createHttpClient({ baseUrls: services.baseUrls, timeoutMs: services.requestTimeoutMs }),
    recordCache,
    queryClient: createQueryClient(),
    preferencesStore: createPreferencesStore(services),
    alertStore: createAlertStore(services),
    rosterStore: createRosterStore({ recordCache }),
    digestStore: createDigestStore({ recordCache }),
    connectionStore: createStore(() => ({ isOnline: true })),
    dateStore: createStore(() => ({ today: services.clock.getToday() })),
    toastStore: createStore(() => ({ toast: null })),
  };
  const steps = SYNC_STEPS.map((step) => () => step(runtime));
  runtime.syncScheduler = createSyncScheduler({ ...runtime, steps });
  runtime.alertMonitor = createAlertMonitor(runtime);

  const [isOnline] = await Promise.all([
    services.networkMonitor.fetchIsOnline(),
    runtime.preferencesStore.load(),
    runtime.rosterStore.load(),
    runtime.digestStore.load(),
  ]);
  runtime.connectionStore.setState({ isOnline });
  return runtime;
}

/**
 * Resolves to `services` plus the HTTP client and the loaded stores. The React tree and the background task get
 * the same instance for the same `services`, so neither overwrites the other's state.
 */
export function loadRuntime(services) {
  if (!runtimePromises.has(services)) runtimePromises.set(services, createRuntime(services));
  return runtimePromises.get(services);
}
