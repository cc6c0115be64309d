import { act, screen, userEvent } from '@testing-library/react-native';
import { addMyVote } from '../support/alert-runtime';
import { HEXHAM, HEXHAM_MP } from '../support/known-records';
import { renderApp } from '../support/render-app';

/** Turns alerts on in Settings, then adds a division in which the user's MP voted. */
async function renderWithNewVote() {
  const { server, services } = await renderApp({
    path: '/settings',
    preferences: { myConstituencyId: HEXHAM.id },
  });
  await userEvent.press(screen.getByRole('switch', { name: /Alerts/ }));
  await screen.findByText(/^Last check/);
  addMyVote(server);
  return services.notifier;
}

test('a background refresh shows exactly one alert for a new division', async () => {
  const notifier = await renderWithNewVote();

  await act(notifier.runBackgroundCheck);

  expect(notifier.alerts).toMatchObject([{ title: `${HEXHAM_MP.name} voted Aye` }]);
});

test('a second refresh adds no alert', async () => {
  const notifier = await renderWithNewVote();
  await act(notifier.runBackgroundCheck);

  await act(notifier.runBackgroundCheck);

  expect(notifier.alerts).toHaveLength(1);
});
