import { PARTY_IDS } from '@/constants/parties';
import { HOUR_MS } from '@/constants/time';
import { defineBackgroundTask } from '@/services/background-task';
import { startLifecycle } from '@/services/lifecycle';
import { syncRoster } from '@/services/roster-sync';
import { holdByElection, vacateSeat } from '../../dev/mock-server/roster-events';
import { createFakeServices } from '../fakes/fake-services';
import {
  addMyVote,
  createAlertRuntime,
  createCheckedRuntime,
  restartRuntime,
} from '../support/alert-runtime';
import { BATH, BATH_MP, HEXHAM, HEXHAM_MP } from '../support/known-records';

/** Resolves when `store` holds a state for which `predicate` is true. */
function waitForState(store, predicate) {
  return new Promise((resolve) => {
    store.subscribe((state) => predicate(state) && resolve());
  });
}

describe('background task', () => {
  test('is registered while alerts are on', async () => {
    const { services } = await createCheckedRuntime();

    expect(services.notifier.state.isTaskRegistered).toBe(true);
  });

  test('is unregistered when alerts are turned off', async () => {
    const { runtime, services, check } = await createCheckedRuntime();
    await runtime.preferencesStore.update({ notificationsOn: false });

    await check();

    expect(services.notifier.state.isTaskRegistered).toBe(false);
  });

  test('announces a vote from a cold start with no React tree', async () => {
    const { server, services, alerts } = await createCheckedRuntime();
    const { baseUrls, storage, notifier } = services;
    notifier.defineBackgroundCheck(null);
    addMyVote(server);

    defineBackgroundTask(createFakeServices({ baseUrls, storage, notifier }));
    await notifier.runBackgroundCheck();

    expect(alerts).toHaveLength(1);
  });

  test('stays registered when the preferences cannot be read', async () => {
    const context = await createCheckedRuntime();
    context.services.storage.failures.read = true;

    await (await restartRuntime(context)).check();

    expect(context.services.notifier.state.isTaskRegistered).toBe(true);
  });
});

describe('lifecycle', () => {
  test('checks when the app enters the foreground', async () => {
    const { runtime, server, services, alerts, check } = await createAlertRuntime();
    startLifecycle(runtime);
    await check();
    addMyVote(server);

    await services.appState.enterForeground();

    expect(alerts).toHaveLength(1);
  });

  test('checks when the connection returns', async () => {
    const { runtime, services, check } = await createAlertRuntime({ isOnline: false });
    startLifecycle(runtime);
    await check();

    services.networkMonitor.setIsOnline(true);
    await waitForState(runtime.alertStore, ({ subscription }) => subscription.lastCheckAtMs !== null);

    expect(runtime.alertStore.getState().subscription.lastCheckAtMs).toBe(services.clock.getNowMs());
  });
});

describe('followed member', () => {
  test('sends no request while alerts are off', async () => {
    const { server } = await createCheckedRuntime({ preferences: { myConstituencyId: HEXHAM.id } });

    expect(server.requests).toEqual([]);
  });

  test('does not announce a vote from the time when alerts were off', async () => {
    const { runtime, server, alerts, check } = await createCheckedRuntime();
    await runtime.preferencesStore.update({ notificationsOn: false });
    await check();
    addMyVote(server);
    await runtime.preferencesStore.update({ notificationsOn: true });

    await check();

    expect(alerts).toEqual([]);
  });

  test('announces only the later votes of a newly selected MP', async () => {
    const { runtime, server, alerts, check } = await createCheckedRuntime();
    addMyVote(server, { ayeIds: [HEXHAM_MP.id, BATH_MP.id] });
    await runtime.preferencesStore.update({ myConstituencyId: BATH.id });
    await check();
    addMyVote(server, { noIds: [BATH_MP.id] });

    await check();

    expect(alerts).toMatchObject([{ title: `${BATH_MP.name} voted No` }]);
  });

  test('discards a check that is in progress when alerts are turned off', async () => {
    const { runtime, server, services, alerts, check } = await createCheckedRuntime();
    addMyVote(server);
    services.networkMonitor.fetchIsOnline = async () => {
      await runtime.preferencesStore.update({ notificationsOn: false });
      return true;
    };

    await check();

    expect(alerts).toEqual([]);
  });

  test('sends no request while the seat is vacant', async () => {
    const { runtime, server, check } = await createCheckedRuntime();
    vacateSeat(server.state, { constituencyId: HEXHAM.id });
    await syncRoster(runtime);
    server.requests.length = 0;

    await check();

    expect(server.requests).toEqual([]);
  });

  test('follows the winner of a by-election', async () => {
    const { runtime, server, check } = await createCheckedRuntime();
    holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.independent });
    await syncRoster(runtime);
    const winner = runtime.rosterStore.getState().roster.constituenciesById.get(HEXHAM.id).member;

    await check();

    expect(winner.id).not.toBe(HEXHAM_MP.id);
    expect(runtime.alertStore.getState().subscription.memberId).toBe(winner.id);
  });

  test('resumes after the clock is set back to before followDate', async () => {
    const { server, services, alerts, check } = await createAlertRuntime();
    await services.clock.advance(1000 * HOUR_MS);
    await check();
    await services.clock.advance(-1000 * HOUR_MS);
    await check();
    addMyVote(server);

    await check();

    expect(alerts).toHaveLength(1);
  });
});

describe('revoked permission', () => {
  async function createRevokedRuntime() {
    const context = await createCheckedRuntime();
    context.services.notifier.state.isPermissionGranted = false;
    context.server.requests.length = 0;
    await context.check();
    return context;
  }

  test('turns alerts off', async () => {
    const { runtime } = await createRevokedRuntime();

    expect(runtime.preferencesStore.getState().notificationsOn).toBe(false);
  });

  test('unregisters the task', async () => {
    const { services } = await createRevokedRuntime();

    expect(services.notifier.state.isTaskRegistered).toBe(false);
  });

  test('sends no request', async () => {
    const { server } = await createRevokedRuntime();

    expect(server.requests).toEqual([]);
  });

  test('keeps isPermissionDenied across a restart', async () => {
    const { runtime, check } = await restartRuntime(await createRevokedRuntime());

    await check();

    expect(runtime.alertStore.getState().isPermissionDenied).toBe(true);
  });
});
