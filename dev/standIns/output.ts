import type { Mailer, Printer, Sharer } from '../../src/services/output';
import { androidPageLayout } from '../../src/services/pageLayout';
import type { StandInFileStorage } from './fileStorage';
import type { OutboxFile, OutboxStore } from './outbox';
import { simulateDelay, type SettingsStore } from './settings';

const PDF_HEADER = '%PDF-1.4\n';

export interface StandInContext {
  files: StandInFileStorage;
  settings: SettingsStore;
  outbox: OutboxStore;
}

/** The HTML that the stand-in printer made `pdfBytes` from. */
export function getPrintedHtml(pdfBytes: Uint8Array): string {
  const text = new TextDecoder().decode(pdfBytes);
  if (!text.startsWith(PDF_HEADER)) throw new Error('pdfBytes was not written by the stand-in printer');
  return text.slice(PDF_HEADER.length);
}

/** A page cannot render a PDF, so the file holds a PDF header followed by the HTML. */
export function createPrinter({ files, settings, outbox }: StandInContext): Printer {
  return {
    pageCss: androidPageLayout.pageCss,
    async printToPdf(html) {
      await simulateDelay(settings);
      if (settings.getState().isPrinterFailing) throw new Error('Printing failed: isPrinterFailing=true');
      const uri = await files.writeTemporary('print.pdf', PDF_HEADER + html);
      outbox.setState(({ printedHtml }) => ({ printedHtml: [...printedHtml, html] }));
      return { uri };
    },
  };
}

async function readOutboxFile(files: StandInFileStorage, uri: string): Promise<OutboxFile> {
  return { name: files.getFileName(uri), bytes: await files.readBytes(uri) };
}

export function createMailer({ files, settings, outbox }: StandInContext): Mailer {
  return {
    isAvailable: () => Promise.resolve(settings.getState().hasMailApp),
    async compose({ attachmentUris, ...message }) {
      if (!settings.getState().hasMailApp) throw new Error('Mail is unavailable: hasMailApp=false');
      const attachments = await Promise.all(attachmentUris.map((uri) => readOutboxFile(files, uri)));
      outbox.setState(({ mails }) => ({ mails: [...mails, { ...message, attachments }] }));
      return settings.getState().mailOutcome;
    },
  };
}

export function createSharer({ files, outbox }: StandInContext): Sharer {
  let isSharing = false;
  return {
    async shareFile(uri, mimeType) {
      if (isSharing) throw new Error('Another share request is in progress');
      isSharing = true;
      try {
        const file = await readOutboxFile(files, uri);
        outbox.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, { ...file, mimeType }] }));
      } finally {
        isSharing = false;
      }
    },
  };
}
