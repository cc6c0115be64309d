import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { mailComposer } from '@/services/device/mail-composer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const DRAFT = { recipient: 'member@example.org', subject: 'A', body: 'B' };

test('opens the system composer when it is available', async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(true);

  await mailComposer.compose(DRAFT);

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: [DRAFT.recipient],
    subject: 'A',
    body: 'B',
  });
});

test('opens a mailto URL on an iPhone without Apple Mail', async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(false);

  await mailComposer.compose(DRAFT);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:member@example.org?subject=A&body=B');
});
