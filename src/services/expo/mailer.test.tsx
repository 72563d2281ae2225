import { composeAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { mailer } from './mailer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
}));

const compose = jest.mocked(composeAsync);
const draft = {
  recipients: ['customer@example.com'],
  subject: 'Quotation Q-0001',
  body: 'Dear Frost & Co <Unit B>',
  attachmentUris: ['file:///documents/Quote.pdf'],
};

it('passes the body as plain text, with the attachments', async () => {
  compose.mockResolvedValue({ status: MailComposerStatus.SENT });

  await mailer.compose(draft);

  expect(compose).toHaveBeenLastCalledWith({
    recipients: draft.recipients,
    subject: draft.subject,
    body: draft.body,
    isHtml: false,
    attachments: draft.attachmentUris,
  });
});

it.each([
  [MailComposerStatus.SENT, 'sent'],
  [MailComposerStatus.CANCELLED, 'cancelled'],
  [MailComposerStatus.SAVED, 'unknown'],
])('reports status %s as %s on iOS, and as unknown on Android', async (status, iosOutcome) => {
  compose.mockResolvedValue({ status });

  expect(await mailer.compose(draft)).toBe(Platform.OS === 'ios' ? iosOutcome : 'unknown');
});
