import { addDivision } from '../../dev/mock-server/division-records';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import { HEXHAM, HEXHAM_MP } from './known-records';
import { createTestRuntime } from './test-runtime';

export const FOLLOWING_PREFERENCES = { myConstituencyId: HEXHAM.id, notificationsOn: true };

/** Adds a division in which the MP for Hexham voted Aye, unless `fields` says otherwise. */
export const addMyVote = (server, fields) => addDivision(server.state, { ayeIds: [HEXHAM_MP.id], ...fields });

export const addMySpeech = (server, fields) => addSpeech(server.state, { memberId: HEXHAM_MP.id, ...fields });

function addAlertAccessors(context) {
  const { runtime, services } = context;
  return { ...context, alerts: services.notifier.alerts, check: runtime.alertMonitor.check };
}

/** Resolves to createTestRuntime's result plus `{ alerts, check }`, with alerts on and no check run yet. */
export async function createAlertRuntime(options) {
  return addAlertAccessors(await createTestRuntime({ preferences: FOLLOWING_PREFERENCES, ...options }));
}

/** Like createAlertRuntime, after the first check. */
export async function createCheckedRuntime(options) {
  const context = await createAlertRuntime(options);
  await context.check();
  return context;
}

/** Resolves to a new runtime with the same storage, clock, notifier and server. */
export function restartRuntime({ server, services: { storage, clock, notifier } }, options) {
  return createAlertRuntime({ server, storage, clock, notifier, ...options });
}
