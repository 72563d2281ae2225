import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { Mailer, MailOutcome } from '../output';

const iosOutcomes: Record<MailComposerStatus, MailOutcome> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  // A saved draft may be sent from the mail app later.
  [MailComposerStatus.SAVED]: 'unknown',
  [MailComposerStatus.UNDETERMINED]: 'unknown',
};

export const mailer: Mailer = {
  isAvailable: isAvailableAsync,
  async compose({ attachmentUris, ...message }) {
    const { status } = await composeAsync({ ...message, attachments: attachmentUris, isHtml: false });
    // Android reports `sent` whatever the user did.
    return Platform.OS === 'ios' ? iosOutcomes[status] : 'unknown';
  },
};
