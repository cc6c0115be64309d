import { fireEvent, screen } from '@testing-library/react-native';
import { HEXHAM_MP, MP_WITHOUT_EMAIL } from '../support/known-records';
import { renderApp } from '../support/render-app';

test('hides "Write to" for a member with no contact on record', async () => {
  await renderApp({ path: `/member/${MP_WITHOUT_EMAIL.id}`, isOnline: false });

  expect(screen.getByRole('heading', { name: MP_WITHOUT_EMAIL.name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Write to/ })).not.toBeOnTheScreen();
});

test('addresses the draft to the published email of a member who has one', async () => {
  const { services, server } = await renderApp({ path: `/member/${HEXHAM_MP.id}`, isOnline: false });
  const { email } = server.state.members.find(({ id }) => id === HEXHAM_MP.id);

  fireEvent.press(screen.getByRole('button', { name: `Write to ${HEXHAM_MP.name}` }));

  expect(services.mailComposer.compose).toHaveBeenCalledWith(expect.objectContaining({ recipient: email }));
});
