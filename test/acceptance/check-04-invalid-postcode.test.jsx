import { screen } from '@testing-library/react-native';
import { submitPostcode } from '../support/find-my-mp-driver';
import { renderApp } from '../support/render-app';

test.each([
  ['ZZ1', 'ZZ1'],
  ['an empty field', ''],
  ['100,000 characters', 'A'.repeat(100_000)],
])('shows a format error and sends no lookup for %s', async (_name, input) => {
  const { server } = await renderApp({ path: '/find-my-mp' });

  await submitPostcode(input);

  expect(await screen.findByText(/isn’t a full UK postcode/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});
