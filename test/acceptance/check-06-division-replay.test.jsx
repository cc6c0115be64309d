import { screen, waitFor } from '@testing-library/react-native';
import { splitVoters } from '../support/mock-divisions';
import { getShownTally, openDivision } from '../support/replay-screen';

test('a division of 300 Ayes and 250 Noes plays to 300/250, with the Aye banner and its identifier', async () => {
  const { division } = await openDivision(splitVoters({ ayeCount: 300, noCount: 250 }));

  expect(await screen.findByText('Aye wins')).toBeOnTheScreen();
  await waitFor(() => expect(getShownTally()).toEqual({ aye: 300, no: 250 }));
  expect(screen.getByText(new RegExp(`Division ${division.number} · ID ${division.id}$`))).toBeOnTheScreen();
});
