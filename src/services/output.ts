export interface Printer {
  /** CSS that a document must contain for this platform's A4 page margins. */
  pageCss: string;
  /** Writes an A4 PDF to the cache. Rejects after a timeout. */
  printToPdf(html: string): Promise<{ uri: string }>;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUris: string[];
}

/** `unknown`: the platform does not report whether the message was sent. */
export type MailOutcome = 'sent' | 'cancelled' | 'unknown';

export interface Mailer {
  isAvailable(): Promise<boolean>;
  compose(draft: MailDraft): Promise<MailOutcome>;
}

export interface Sharer {
  /** Opens the share sheet for one file. Resolves the same on cancel, and rejects while one is open. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
