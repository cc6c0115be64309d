import { fireEvent, screen } from '@testing-library/react-native';
import { launchAfterSync, pressButton } from '../support/this-week-actions';
import { addDecidedDivision } from '../support/week-scenarios';

function addFiveDivisions(state) {
  for (const subject of ['harbours', 'canals', 'libraries', 'allotments', 'lighthouses']) {
    addDecidedDivision(state, { title: `Sample motion on the funding and upkeep of ${subject}` });
  }
}

async function openShareSheet() {
  const { services } = await launchAfterSync(addFiveDivisions);
  await pressButton('Share the week');
  const parts = screen.getAllByTestId('share-part').map(({ props }) => props.children);
  return { parts, shareText: services.shareSheet.shareText };
}

test('a digest of more than 280 characters becomes numbered parts of at most 280', async () => {
  const { parts } = await openShareSheet();

  expect(parts.join('').length).toBeGreaterThan(280);
  parts.forEach((part, index) => {
    expect(part.length).toBeLessThanOrEqual(280);
    expect(part.split('\n').at(-1)).toBe(`(${index + 1}/${parts.length})`);
  });
});

test('sends one part to the system share sheet', async () => {
  const { parts, shareText } = await openShareSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Share part 2' }));

  expect(shareText.mock.calls).toEqual([[parts[1]]]);
});

test('sends all parts in one message', async () => {
  const { parts, shareText } = await openShareSheet();

  fireEvent.press(screen.getByRole('button', { name: `Share all ${parts.length} parts` }));

  expect(shareText.mock.calls).toEqual([[parts.join('\n\n')]]);
});

test('reports a share sheet that fails to open', async () => {
  const { shareText } = await openShareSheet();
  shareText.mockRejectedValue(new Error('No activity found'));

  fireEvent.press(screen.getByRole('button', { name: 'Share part 1' }));

  expect(await screen.findByText('Couldn’t open sharing. Please try again.')).toBeOnTheScreen();
});
