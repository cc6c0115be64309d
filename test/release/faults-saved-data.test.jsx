import { screen } from '@testing-library/react-native';
import { decodeRecord } from '@/store/record-format';
import { createFakeStorage } from '../fakes/fake-storage';
import { HEXHAM } from '../support/known-records';
import { renderApp } from '../support/render-app';
import { startTestServer } from '../support/test-server';
import { ROUTE_FAULT_CASES } from './route-faults';
import { completeStep, getScreenText, getStepPath, TOUR_STEPS } from './tour';

// On these routes an empty list is a valid answer, which replaces the saved one: an address can be withdrawn,
// interests expire, and a petition may have no counts by constituency.
const ROUTES_WITH_VALID_EMPTY_LIST = [
  'members /Members/{id}/Contact',
  'members /Members/{id}/RegisteredInterests',
  'petitions /petitions/{id}.json',
];
const detectableCases = ROUTE_FAULT_CASES.filter(
  ({ routeName, mode }) => mode !== 'emptyList' || !ROUTES_WITH_VALID_EMPTY_LIST.includes(routeName),
);

const storedEntriesByStep = new Map();

async function visitStep(step, { fault, ...options }) {
  const server = await startTestServer();
  if (fault) server.faults.add(fault);
  const app = await renderApp({ path: getStepPath(step, server.state), server, ...options });
  await completeStep(app, step);
  return app.services.storage;
}

/** Returns a new storage that holds what a successful visit to `step` saves. */
async function createVisitedStorage(step) {
  if (!storedEntriesByStep.has(step)) {
    const { values } = await visitStep(step, { preferences: { myConstituencyId: HEXHAM.id } });
    storedEntriesByStep.set(step, [...values]);
    screen.unmount();
  }
  return createFakeStorage(storedEntriesByStep.get(step));
}

const readStoredValues = ({ values }) =>
  Object.fromEntries([...values].map(([key, text]) => [key, decodeRecord(text)?.value ?? text]));

test.each(detectableCases)(
  '$routeName with fault=$mode changes nothing that was saved',
  async ({ step, routeName, mode, requestTimeoutMs }) => {
    const storage = await createVisitedStorage(step);
    const savedValues = readStoredValues(storage);

    await visitStep(step, { storage, requestTimeoutMs, fault: { mode, routeName } });

    expect(readStoredValues(storage)).toMatchObject(savedValues);
  },
);

const STORAGE_FAULTS = {
  'corrupt values': ({ values }) => values.forEach((_text, key) => values.set(key, '{"value":[1,')),
  'interrupted writes': ({ values }) =>
    values.forEach((text, key) => values.set(key, text.slice(0, text.length / 2))),
  'a full disk': ({ failures }) => Object.assign(failures, { write: true }),
};

describe.each(Object.keys(STORAGE_FAULTS))('with %s', (faultName) => {
  const steps = TOUR_STEPS.filter(({ routeNames }) => routeNames.length > 0);

  test.each(steps)('the screen of $routeNames.0 loads from the network', async (step) => {
    const storage = await createVisitedStorage(step);
    STORAGE_FAULTS[faultName](storage);

    await visitStep(step, { storage });

    expect(getScreenText()).not.toMatch(/^$|Something went wrong|Couldn’t (load|update)/);
  });
});
