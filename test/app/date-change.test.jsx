import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@/constants/time';
import { addDivision } from '../../dev/mock-server/division-records';
import { HEXHAM_MP } from '../support/known-records';
import { renderApp } from '../support/render-app';
import { launchAfterSync } from '../support/this-week-actions';
import { addRecess } from '../support/week-scenarios';

const DAY_MS = 24 * HOUR_MS;

test('This Week stops reporting a recess when that week has ended', async () => {
  const { services } = await launchAfterSync((state) => addRecess(state), { isOnline: false });
  await screen.findByText('Parliament not sitting this week');

  await act(() => services.clock.advance(7 * DAY_MS));

  expect(screen.queryByText('Parliament not sitting this week')).not.toBeOnTheScreen();
});

test('an open profile lists a new vote on the next day', async () => {
  const { server, services } = await renderApp({ path: `/member/${HEXHAM_MP.id}` });
  await screen.findAllByTestId('vote-row');
  addDivision(server.state, { title: 'Sample new motion', ayeIds: [HEXHAM_MP.id] });

  await act(() => services.clock.advance(DAY_MS));

  expect(await screen.findByText('Sample new motion')).toBeOnTheScreen();
});
