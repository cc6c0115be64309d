import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './render-app';

export async function submitPostcode(postcode) {
  fireEvent.changeText(screen.getByLabelText('Postcode'), postcode);
  fireEvent.press(screen.getByRole('button', { name: 'Find' }));
  await flushUpdates();
}
