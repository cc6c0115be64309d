import { screen, userEvent } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakes/fake-notifier';
import { HEXHAM } from '../support/known-records';
import { renderApp } from '../support/render-app';

async function renderDeniedRequest() {
  const context = await renderApp({
    path: '/settings',
    preferences: { myConstituencyId: HEXHAM.id },
    notifier: createFakeNotifier({ isPermissionGranted: false }),
  });
  await userEvent.press(screen.getByRole('switch', { name: /Alerts/ }));
  await screen.findByText('Notifications are blocked');
  return context;
}

test('the switch returns to off when the permission is denied', async () => {
  await renderDeniedRequest();

  expect(screen.getByRole('switch', { name: /Alerts/ })).not.toBeChecked();
});

test('the prompt opens the system settings', async () => {
  const { services } = await renderDeniedRequest();

  await userEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));

  expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
});
