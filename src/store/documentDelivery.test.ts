import { setImmediate } from 'node:timers/promises';

import { getPrintedHtml } from '../../dev/standIns/output';
import { reopenVisit, startQuotedVisit, type QuotedVisit } from '../../dev/testing/startQuotedVisit';
import type { StoredDocument } from '../domain/sales/types';

/** E-mails `documents`, gives `isConfirmed` to every dialog, and resolves to the dialogs' titles. */
async function emailDocuments(
  { stores, visitId }: QuotedVisit,
  documents: StoredDocument[],
  isConfirmed = true,
): Promise<string[]> {
  const titles: string[] = [];
  const unsubscribe = stores.feedback.subscribe(({ dialog }) => {
    if (!dialog) return;
    titles.push(dialog.title);
    dialog.answer(isConfirmed);
  });
  const { prepareDelivery, emailDelivery } = stores.documents.getState();
  const delivery = await prepareDelivery(visitId, documents);
  if (delivery) await emailDelivery(delivery);
  unsubscribe();
  return titles;
}

describe('e-mailing documents', () => {
  it('freezes the revision without a question when the composer reports that it was sent', async () => {
    const app = await startQuotedVisit();
    app.services.configure({ mailOutcome: 'sent' });

    expect(await emailDocuments(app, [await app.prepareDocument('short_quote')])).toEqual([]);
    expect(app.getVisit()).toMatchObject({
      revisions: [{ sentAt: expect.any(Number) }],
      documents: [{ isFrozen: true }],
    });
  });

  it.each(['unknown', 'cancelled'] as const)(
    'asks after the outcome %s, and freezes nothing on "Not yet"',
    async (mailOutcome) => {
      const app = await startQuotedVisit();
      app.services.configure({ mailOutcome });

      expect(await emailDocuments(app, [await app.prepareDocument('short_quote')], false)).toEqual([
        'Mark as sent?',
      ]);
      expect(app.getVisit().revisions).toEqual([]);
    },
  );

  it.each(['visit_report', 'order_list'] as const)(
    'does not mark the quote as sent for a %s',
    async (kind) => {
      const app = await startQuotedVisit();

      await emailDocuments(app, [await app.prepareDocument(kind)]);

      expect(app.services.getOutbox().mails).toHaveLength(1);
      expect(app.getVisit().revisions).toEqual([]);
    },
  );

  it('attaches the current version of a stale document', async () => {
    const app = await startQuotedVisit();
    const staleDocument = await app.prepareDocument('short_quote');
    await app.editVisit({ siteAddress: '1 New Street' });

    await emailDocuments(app, [staleDocument]);

    expect(getPrintedHtml(app.services.getOutbox().mails[0]!.attachments[0]!.bytes)).toContain(
      '1 New Street',
    );
  });

  it('sends nothing when a stale document cannot be printed again', async () => {
    const app = await startQuotedVisit();
    const staleDocument = await app.prepareDocument('short_quote');
    await app.editVisit({ siteAddress: '1 New Street' });
    app.services.configure({ isPrinterFailing: true });

    await expect(emailDocuments(app, [staleDocument])).rejects.toThrow();
    expect(app.services.getOutbox().mails).toEqual([]);
  });

  it('asks before sending an earlier revision, and does not mark the next one as sent', async () => {
    const app = await startQuotedVisit();
    await emailDocuments(app, [await app.prepareDocument('short_quote')]);
    await app.editVisit({ includesOptions: true });

    expect(await emailDocuments(app, app.getVisit().documents)).toEqual(['Send an earlier version?']);
    expect(app.getVisit().revisions).toHaveLength(1);
  });

  it('sends no draft unless the installer confirms', async () => {
    const app = await startQuotedVisit({ example: 'no-match', brands: ['Norvane'], stage: undefined });

    expect(await emailDocuments(app, [await app.prepareDocument('short_quote')], false)).toEqual([
      'Send a draft?',
    ]);
    expect(app.services.getOutbox().mails).toEqual([]);
  });

  it('names the cause when the PDF is missing', async () => {
    const app = await startQuotedVisit();
    const document = await app.prepareDocument('short_quote');
    await app.services.files.remove(document.pdfPath);

    await expect(emailDocuments(app, [document])).rejects.toThrow('no longer on this phone');
  });

  it('after the trial, asks before sending a stale quote as it is', async () => {
    const app = await startQuotedVisit();
    const document = await app.prepareDocument('short_quote');
    app.services.clock.advanceDays(31);

    const titles = await emailDocuments(await reopenVisit(app.services, app.visitId), [document]);

    expect(titles).toEqual(['Send an earlier version?']);
    expect(app.services.getOutbox().mails).toHaveLength(1);
  });
});

describe('after the app is killed while another app has the quote', () => {
  /** Starts the app the next day and opens the visit. */
  async function restartDuringDelivery(channel: 'mail' | 'share'): Promise<QuotedVisit> {
    const { services, stores, visitId, prepareDocument } = await startQuotedVisit();
    const { prepareDelivery, emailDelivery, shareDocument } = stores.documents.getState();
    const document = await prepareDocument('short_quote');
    const delivery = (await prepareDelivery(visitId, [document]))!;
    await new Promise<void>((onOpened) => {
      const neverReturn = (): Promise<never> => new Promise(() => onOpened());
      services.mailer.compose = neverReturn;
      services.sharer.shareFile = neverReturn;
      void (channel === 'mail' ? emailDelivery(delivery) : shareDocument(delivery, document));
    });
    await setImmediate();
    services.clock.advanceDays(1);
    return reopenVisit(services, visitId);
  }

  async function answerDialog({ stores }: QuotedVisit, isConfirmed: boolean): Promise<void> {
    const { dialog } = stores.feedback.getState();
    expect(dialog?.title).toBe('Mark as sent?');
    dialog!.answer(isConfirmed);
    await setImmediate();
  }

  it.each(['mail', 'share'] as const)(
    'asks when the visit opens, and freezes what went out by %s',
    async (channel) => {
      const app = await restartDuringDelivery(channel);

      await answerDialog(app, true);

      expect(app.getVisit()).toMatchObject({
        revisions: [{ quotation: { issueDate: '2026-06-15' } }],
        documents: [{ isFrozen: true }],
      });
    },
  );

  it('does not ask again after "Not yet"', async () => {
    const app = await restartDuringDelivery('mail');
    await answerDialog(app, false);

    const { stores } = await reopenVisit(app.services, app.visitId);

    expect(stores.feedback.getState().dialog).toBeNull();
  });
});
