import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { buildMailtoUrl } from '@/lib/mail';

export const mailComposer = {
  /** Opens a draft of `{ recipient, subject, body }`. Rejects when the device has no mail app. */
  async compose(draft) {
    // composeAsync throws on an iPhone without Apple Mail set up; a mailto: link opens the default mail app.
    if (!(await MailComposer.isAvailableAsync())) {
      await Linking.openURL(buildMailtoUrl(draft));
      return;
    }
    await MailComposer.composeAsync({
      recipients: [draft.recipient],
      subject: draft.subject,
      body: draft.body,
    });
  },
};
