import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../dev/mock-server/route-modules';
import { HEXHAM } from '../support/known-records';
import { renderApp } from '../support/render-app';
import { startTestServer } from '../support/test-server';
import { ROUTE_FAULT_CASES } from './route-faults';
import { completeStep, getScreenText, getStepPath } from './tour';

// The native image view requests the first, and only the snapshot script requests the second.
const ROUTES_WITHOUT_SCREEN = ['members /Members/{id}/Thumbnail', 'members /Location/Constituency/Search'];

test('the fault cases cover every route of the mock server', () => {
  const coveredNames = new Set([
    ...ROUTE_FAULT_CASES.map(({ routeName }) => routeName),
    ...ROUTES_WITHOUT_SCREEN,
  ]);

  expect(coveredNames).toEqual(new Set(ROUTES.map(({ name }) => name)));
});

test.each(ROUTE_FAULT_CASES)(
  'with nothing saved, $routeName with fault=$mode ends in a readable state',
  async ({ step, routeName, mode, requestTimeoutMs }) => {
    const server = await startTestServer();
    server.faults.add({ mode, routeName });
    const path = getStepPath(step, server.state);
    const app = await renderApp({
      path,
      server,
      requestTimeoutMs,
      preferences: { myConstituencyId: HEXHAM.id },
    });

    await completeStep(app, step);

    expect(server.requests).toContainEqual(expect.objectContaining({ routeName }));
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
    expect(getScreenText()).not.toMatch(/^$|Something went wrong|\b(undefined|null|NaN|Invalid Date)\b|<\w+/);
  },
);
