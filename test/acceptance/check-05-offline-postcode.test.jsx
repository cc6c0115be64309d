import { screen } from '@testing-library/react-native';
import { submitPostcode } from '../support/find-my-mp-driver';
import { HEXHAM } from '../support/known-records';
import { renderApp } from '../support/render-app';

test('shows the connection message and the constituency picker offline', async () => {
  await renderApp({ path: '/find-my-mp', isOnline: false });

  await submitPostcode(HEXHAM.postcode);

  expect(
    await screen.findByText(/^Needs a connection; choose your constituency from the list instead/),
  ).toBeOnTheScreen();
  expect(screen.getByText('650 constituencies')).toBeOnTheScreen();
});
