import { screen } from '@testing-library/react-native';
import { addDivision } from '../../dev/mock-server/division-records';
import { getDivisionPath } from '@/lib/routes';
import { renderApp } from './render-app';
import { startTestServer } from './test-server';

/** Adds the mock division `fields`, opens it and waits for its replay. `options` go to renderApp. */
export async function openDivision(fields, options) {
  const server = await startTestServer();
  const division = addDivision(server.state, fields);
  const context = await renderApp({ server, path: getDivisionPath(division), ...options });
  await screen.findByLabelText('Replay position');
  return { ...context, division };
}

/** Returns `{ aye, no }`: the figures that the UI thread has written to the two lobbies. */
export function getShownTally() {
  const readTally = (side) =>
    Number(
      screen.getByTestId(`${side}-tally`, { includeHiddenElements: true }).props.jestAnimatedProps.value.text,
    );
  return { aye: readTally('aye'), no: readTally('no') };
}
