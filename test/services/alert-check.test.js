import fc from 'fast-check';
import { HOUR_MS } from '@/constants/time';
import { getContributionPath } from '@/lib/contribution';
import { addDaysToDate } from '@/lib/date';
import { getDivisionPath } from '@/lib/routes';
import { ALERT_STORAGE_KEY } from '@/store/alert-store';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import {
  addMySpeech,
  addMyVote,
  createAlertRuntime,
  createCheckedRuntime,
  restartRuntime,
} from '../support/alert-runtime';
import { BATH_MP, HEXHAM_MP } from '../support/known-records';
import { TEST_NOW_MS, TEST_TODAY } from '../support/test-time';

const DAY_MS = 24 * HOUR_MS;
const listPaths = (alerts) => alerts.map(({ path }) => path);

describe('new items', () => {
  test('announces a vote with the path of its division', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    const division = addMyVote(server);

    await check();

    expect(alerts).toMatchObject([{ title: `${HEXHAM_MP.name} voted Aye`, path: getDivisionPath(division) }]);
  });

  test('announces a speech with the path of its contribution', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    const speech = addMySpeech(server);

    await check();

    expect(alerts).toMatchObject([{ title: `${HEXHAM_MP.name} spoke`, path: getContributionPath(speech) }]);
  });

  test('announces a division in which the MP was a teller', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    addMyVote(server, { ayeIds: [], noTellerIds: [HEXHAM_MP.id] });

    await check();

    expect(alerts).toMatchObject([{ title: `${HEXHAM_MP.name} was a teller for the Noes` }]);
  });

  test('ignores the votes and speeches of other members', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    addMyVote(server, { ayeIds: [BATH_MP.id] });
    addMySpeech(server, { memberId: BATH_MP.id });

    await check();

    expect(alerts).toEqual([]);
  });

  test('counts every page in the summary', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    for (let index = 0; index < 60; index += 1) {
      addMyVote(server);
      addMySpeech(server);
    }

    await check();

    expect(alerts).toMatchObject([{ body: '60 new votes and 60 new speeches on the record' }]);
  });

  test('reports a lower bound when the page limit is reached', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    for (let index = 0; index < 260; index += 1) addMyVote(server);

    await check();

    expect(alerts).toMatchObject([{ body: 'At least 250 new votes on the record' }]);
  });

  test('sends two requests when nothing is new', async () => {
    const { server, check } = await createCheckedRuntime();
    server.requests.length = 0;

    await check();

    expect(server.requests.map(({ service }) => service).sort()).toEqual(['commonsVotes', 'hansard']);
  });
});

describe('past items', () => {
  test('does not announce items from earlier on the day of following', async () => {
    const { server, alerts, check } = await createAlertRuntime();
    addMyVote(server);
    addMySpeech(server);

    await check();
    await check();

    expect(alerts).toEqual([]);
  });

  test('does not announce an earlier speech that is published after following', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    addMySpeech(server, { date: addDaysToDate(TEST_TODAY, -1) });

    await check();

    expect(alerts).toEqual([]);
  });

  test('does not announce past items after the stored state is corrupted', async () => {
    const context = await createCheckedRuntime();
    addMyVote(context.server);
    await context.check();
    const { values } = context.services.storage;
    values.set(ALERT_STORAGE_KEY, values.get(ALERT_STORAGE_KEY).replace('seenIds', 'corrupt'));

    await (await restartRuntime(context)).check();

    expect(context.alerts).toHaveLength(1);
  });
});

describe('exactly once', () => {
  test('does not repeat an alert after a restart', async () => {
    const context = await createCheckedRuntime();
    addMyVote(context.server);
    await context.check();

    await (await restartRuntime(context)).check();

    expect(context.alerts).toHaveLength(1);
  });

  test('does not repeat an alert when checks overlap', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    addMyVote(server);

    await Promise.all([check(), check(), check()]);

    expect(alerts).toHaveLength(1);
  });

  test('announces a division whose id is lower than an announced one', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    addMyVote(server, { id: 800_002 });
    await check();
    addMyVote(server, { id: 800_001 });

    await check();

    expect(listPaths(alerts)).toEqual(['/division/commons/800002', '/division/commons/800001']);
  });

  test('announces a vote that a correction adds five days later', async () => {
    const { server, services, alerts, check } = await createCheckedRuntime();
    server.state.hasSampleSpeeches = false;
    const division = addMyVote(server, { ayeIds: [] });
    await services.clock.advance(5 * DAY_MS);
    await check();
    division.ayeIds.push(HEXHAM_MP.id);

    await check();

    expect(listPaths(alerts)).toEqual([getDivisionPath(division)]);
  });

  test('does not repeat a vote that a correction removes and restores', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    const division = addMyVote(server);
    await check();
    division.ayeIds = [];
    await check();
    division.noIds = [HEXHAM_MP.id];

    await check();

    expect(alerts).toHaveLength(1);
  });

  test('announces a vote from the start of a 60-day gap between checks', async () => {
    const { server, services, alerts, check } = await createCheckedRuntime();
    const division = addMyVote(server, { date: addDaysToDate(TEST_TODAY, 1) });
    await services.clock.advance(60 * DAY_MS);

    await check();

    expect(listPaths(alerts)).toEqual([getDivisionPath(division)]);
  });

  test('announces a later vote when the device was offline at the time of following', async () => {
    const { server, services, alerts, check } = await createCheckedRuntime({ isOnline: false });
    const division = addMyVote(server, { date: addDaysToDate(TEST_TODAY, 1) });
    await services.clock.advance(2 * DAY_MS);
    await services.networkMonitor.setIsOnline(true);

    await check();

    expect(listPaths(alerts)).toEqual([getDivisionPath(division)]);
  });

  test('announces each item once for any sequence of restarts and failures', async () => {
    const stepArbitrary = fc.record({
      addItem: fc.constantFrom(addMyVote, addMySpeech),
      failure: fc.constantFrom('none', 'server', 'storage', 'notifier'),
      isRestarted: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 3 }), async (steps) => {
      let context = await createCheckedRuntime();
      const { server, services, alerts } = context;
      for (const { addItem, failure, isRestarted } of steps) {
        addItem(server);
        if (failure === 'server') server.faults.add({ mode: 'serverError', count: 1 });
        services.storage.failures.write = failure === 'storage';
        services.notifier.state.canSchedule = failure !== 'notifier';
        await context.check();
        if (isRestarted) context = await restartRuntime(context);
      }
      services.storage.failures.write = false;
      services.notifier.state.canSchedule = true;
      await context.check();

      expect(new Set(listPaths(alerts)).size).toBe(steps.length);
      expect(alerts).toHaveLength(steps.length);
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('failures', () => {
  test.each(Object.keys(FAULT_HANDLERS))(
    'announces each item once after a fault with mode=%s',
    async (mode) => {
      const context = await createCheckedRuntime();
      const { server, alerts } = context;
      addMyVote(server);
      await context.check();
      addMySpeech(server);
      server.faults.add({ mode });
      await (await restartRuntime(context, { requestTimeoutMs: 500 })).check();
      server.faults.clear();

      await (await restartRuntime(context)).check();

      expect(alerts.map(({ title }) => title)).toEqual([
        `${HEXHAM_MP.name} voted Aye`,
        `${HEXHAM_MP.name} spoke`,
      ]);
    },
  );

  test('announces votes while Hansard fails', async () => {
    const { server, alerts, check } = await createCheckedRuntime();
    server.faults.add({ mode: 'serverError', urlPart: '/hansard/' });
    addMyVote(server);

    expect(await check()).toBe(false);
    expect(alerts).toHaveLength(1);
  });

  test('keeps lastCheckAtMs when a feed fails', async () => {
    const { runtime, server, services, check } = await createCheckedRuntime();
    server.faults.add({ mode: 'serverError', urlPart: '/hansard/' });
    await services.clock.advance(HOUR_MS);

    await check();

    expect(runtime.alertStore.getState().subscription.lastCheckAtMs).toBe(TEST_NOW_MS);
  });

  test('withholds an alert until its id is saved', async () => {
    const { server, services, alerts, check } = await createCheckedRuntime();
    addMyVote(server);
    services.storage.failures.write = true;

    await check();

    expect(alerts).toEqual([]);
  });
});
