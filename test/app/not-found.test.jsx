import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('shows the not-found screen for an unknown path', async () => {
  await renderApp({ path: '/no-such-page' });

  expect(screen.getByText('There’s no such page')).toBeOnTheScreen();
});
