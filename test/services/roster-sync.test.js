import { PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import { syncRoster } from '@/services/roster-sync';
import { getSnapshotDate, getSnapshotElectionResult, getSnapshotEmail } from '@/store/snapshot';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import { holdByElection, vacateSeat } from '../../dev/mock-server/roster-events';
import { createFakeClock } from '../fakes/fake-clock';
import { DEPUTY_SPEAKER, HEXHAM, HEXHAM_MP } from '../support/known-records';
import { createTestRuntime } from '../support/test-runtime';
import { TEST_TODAY } from '../support/test-time';

const getRoster = (runtime) => runtime.rosterStore.getState().roster;

test('reproduces the members that the service holds', async () => {
  const { runtime } = await createTestRuntime();
  const { membersByHouse } = getRoster(runtime);

  await syncRoster(runtime);

  expect(getRoster(runtime)).toMatchObject({ asOf: TEST_TODAY, membersByHouse });
});

test('removes a member who has left', async () => {
  const { runtime, server } = await createTestRuntime();
  holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.green });

  await syncRoster(runtime);

  expect(getRoster(runtime).membersById.has(HEXHAM_MP.id)).toBe(false);
});

test('gives a new MP neither the majority nor the email of the previous one', async () => {
  const { runtime, server } = await createTestRuntime();
  holdByElection(server.state, { constituencyId: HEXHAM.id, partyId: PARTY_IDS.green });

  await syncRoster(runtime);

  const { member } = getRoster(runtime).constituenciesById.get(HEXHAM.id);
  expect([getSnapshotElectionResult(member), getSnapshotEmail(member.id)]).toEqual([null, null]);
});

test('keeps the seat of an MP whose party is null', async () => {
  const { runtime } = await createTestRuntime();
  async function getJson(...parameters) {
    const body = await runtime.http.getJson(...parameters);
    const item = body.items?.find(({ value }) => value.id === HEXHAM_MP.id);
    if (item) item.value.latestParty = null;
    return body;
  }

  await syncRoster({ ...runtime, http: { getJson } });

  expect(getRoster(runtime).constituenciesById.get(HEXHAM.id).member.party).toMatchObject(UNKNOWN_PARTY);
});

test('takes the government from governmentType', async () => {
  const { runtime, server } = await createTestRuntime();
  server.state.parties.forEach((party) =>
    Object.assign(party, { isGovernment: party.id === PARTY_IDS.green }),
  );

  await syncRoster(runtime);

  expect(getRoster(runtime).parties.filter(({ isGovernment }) => isGovernment)).toMatchObject([
    { id: PARTY_IDS.green },
  ]);
});

test.each(Object.keys(FAULT_HANDLERS))('changes nothing when one page has fault=%s', async (mode) => {
  const { runtime, server } = await createTestRuntime({
    requestTimeoutMs: mode === 'timeout' ? 500 : undefined,
  });
  const roster = getRoster(runtime);
  server.faults.add({ mode, urlPart: 'skip=40&' });

  await expect(syncRoster(runtime)).rejects.toMatchObject({ name: 'ApiError' });
  expect(getRoster(runtime)).toBe(roster);
});

test('rejects a roster with two MPs for one constituency', async () => {
  const { runtime, server } = await createTestRuntime();
  server.state.members.push({ ...server.state.members.find(({ id }) => id === HEXHAM_MP.id), id: 99_999 });

  await expect(syncRoster(runtime)).rejects.toThrow(`duplicate constituencyId=${HEXHAM.id}`);
});

test('keeps the known Deputy Speakers when their route fails', async () => {
  const { runtime, server } = await createTestRuntime();
  server.faults.add({ mode: 'serverError', urlPart: 'SpeakerAndDeputies' });

  await syncRoster(runtime);

  expect(getRoster(runtime).membersById.get(DEPUTY_SPEAKER.id).isDeputySpeaker).toBe(true);
});

test('opens the synced roster after a restart', async () => {
  const { runtime, server } = await createTestRuntime();
  vacateSeat(server.state, { constituencyId: HEXHAM.id });
  await syncRoster(runtime);

  const restarted = await createTestRuntime({ server, storage: runtime.storage });

  expect(getRoster(restarted.runtime).constituenciesById.get(HEXHAM.id).member).toBeNull();
});

test('prefers the snapshot to an older saved roster', async () => {
  const { runtime, server } = await createTestRuntime({ clock: createFakeClock(Date.parse('2026-01-01')) });
  await syncRoster(runtime);

  const restarted = await createTestRuntime({ server, storage: runtime.storage });

  expect(getRoster(restarted.runtime).asOf).toBe(getSnapshotDate());
});
