import { buildPhoto } from '../../dev/fixtures/surveyRecords';
import { getDocumentText } from '../../dev/testing/documentText';
import { reopenVisit, startQuotedVisit, type QuotedVisit } from '../../dev/testing/startQuotedVisit';
import { createImageBytes, parseImageBytes } from '../../dev/testing/testImages';
import type { StoredDocument } from '../domain/sales/types';
import { ReadOnlyError } from './writeStore';

async function markSent({ stores, visitId }: QuotedVisit, document: StoredDocument): Promise<void> {
  await stores.sales.markSent(visitId, await stores.sales.prepareQuotation(visitId), [document.id]);
}

async function addPhotos({ services, visitId, editVisit }: QuotedVisit, count: number): Promise<string[]> {
  const paths = Array.from({ length: count }, (_, index) => `visits/${visitId}/photo-${index}.jpg`);
  for (const path of paths) await services.files.write(path, createImageBytes({ width: 2000, height: 1500 }));
  await editVisit({
    photos: paths.map((path) => ({ ...buildPhoto({}), id: path, originalPath: path, thumbnailPath: path })),
  });
  return paths;
}

function listDocumentFiles({ services, visitId }: QuotedVisit): Promise<string[]> {
  return services.files.listFiles(`visits/${visitId}/documents`);
}

function countPrints({ services }: QuotedVisit): number {
  return services.getOutbox().printedHtml.length;
}

describe('prepareDocument', () => {
  it('stores the PDF under a readable name, beside its HTML', async () => {
    const app = await startQuotedVisit();

    const document = await app.prepareDocument('short_quote');

    expect(document.pdfPath).toMatch(/\/Quotation Q-0001 - Priya Raman\.pdf$/);
    expect((await listDocumentFiles(app)).sort()).toEqual([document.pdfPath, document.htmlPath]);
  });

  it('gives a visit no quote number for a report', async () => {
    const app = await startQuotedVisit();

    await app.prepareDocument('visit_report');

    expect(app.getVisit().quoteNumber).toBeNull();
  });

  it('refuses a quote for a visit without a brand', async () => {
    const app = await startQuotedVisit({ brands: [], stage: undefined });

    await expect(app.prepareDocument('short_quote')).rejects.toThrow('Choose a brand');
  });

  it('reuses an unchanged document after a restart with another container path', async () => {
    const app = await startQuotedVisit();
    await addPhotos(app, 1);
    const document = await app.prepareDocument('full_package');
    app.services.volume.changeRoot();
    app.services.volume.purgeCache();

    const restartedApp = await reopenVisit(app.services, app.visitId);

    expect(await restartedApp.prepareDocument('full_package')).toEqual(document);
  });

  it('prints once for two concurrent requests', async () => {
    const app = await startQuotedVisit();

    await Promise.all([app.prepareDocument('short_quote'), app.prepareDocument('short_quote')]);

    expect(countPrints(app)).toBe(1);
  });

  it.each<[string, (app: QuotedVisit) => unknown]>([
    ['the visit', (app) => app.editVisit({ includesOptions: true })],
    ['the terms', (app) => app.stores.company.getState().updateCompany({ termsText: 'New terms' })],
    ['the date', (app) => app.services.clock.advanceDays(1)],
  ])('replaces an unsent document and its files after a change to %s', async (_subject, applyChange) => {
    const app = await startQuotedVisit();
    await app.prepareDocument('short_quote');
    await applyChange(app);

    const document = await app.prepareDocument('short_quote');

    expect(countPrints(app)).toBe(2);
    expect(app.getVisit().documents).toEqual([document]);
    expect(await listDocumentFiles(app)).toHaveLength(2);
  });

  it('never prints a sent quote again', async () => {
    const app = await startQuotedVisit();
    const document = await app.prepareDocument('short_quote');
    await markSent(app, document);
    await app.stores.company.getState().updateCompany({ name: 'Renamed Ltd', taxRateMilliPercent: 5000 });
    app.services.clock.advanceDays(3);

    expect(await app.prepareDocument('short_quote')).toEqual({ ...document, isFrozen: true });
    expect(countPrints(app)).toBe(1);
  });

  it('prints another form of a sent revision with that revision’s date and company', async () => {
    const app = await startQuotedVisit();
    await markSent(app, await app.prepareDocument('short_quote'));
    await app.stores.company.getState().updateCompany({ name: 'Renamed Ltd' });
    app.services.clock.advanceDays(3);

    const { htmlPath } = await app.prepareDocument('detailed_quote');

    expect(getDocumentText(await app.services.files.readText(htmlPath))).toMatch(
      /^Aire Valley.*Revision 1 Date 15 June 2026/,
    );
  });

  it('keeps a sent quote beside the next revision', async () => {
    const app = await startQuotedVisit();
    await markSent(app, await app.prepareDocument('short_quote'));
    await app.editVisit({ includesOptions: true });

    await app.prepareDocument('short_quote');

    expect(app.getVisit().documents.map(({ revisionNumber }) => revisionNumber)).toEqual([1, 2]);
    expect(await listDocumentFiles(app)).toHaveLength(4);
  });

  it('returns to the sent quote when the edit after it is undone', async () => {
    const app = await startQuotedVisit();
    await markSent(app, await app.prepareDocument('short_quote'));
    await app.editVisit({ includesOptions: true });
    await app.prepareDocument('short_quote');
    await app.editVisit({ includesOptions: false });

    await app.prepareDocument('short_quote');

    expect(app.getVisit().documents).toMatchObject([{ revisionNumber: 1, isFrozen: true }]);
  });

  it('freezes a signed quote at once', async () => {
    const app = await startQuotedVisit();
    const signature = { signerName: 'Priya Raman', width: 100, height: 40, marks: [] };
    await app.stores.sales.acceptQuote(app.visitId, app.getVisit().variants[0]!.id, signature);

    expect(await app.prepareDocument('signed_quote')).toMatchObject({ isFrozen: true, revisionNumber: 1 });
  });

  it('prints a document again when its PDF is missing', async () => {
    const app = await startQuotedVisit();
    await app.services.files.remove((await app.prepareDocument('short_quote')).pdfPath);

    const { pdfPath } = await app.prepareDocument('short_quote');

    expect(await app.services.files.exists(pdfPath)).toBe(true);
  });

  it.each([{ isPrinterFailing: true }, { isDiskFull: true }])(
    'keeps the earlier document after %j',
    async (settings) => {
      const app = await startQuotedVisit();
      const document = await app.prepareDocument('short_quote');
      await app.editVisit({ includesOptions: true });
      app.services.configure(settings);

      await expect(app.prepareDocument('short_quote')).rejects.toThrow();

      expect(app.getVisit().documents).toEqual([document]);
      expect(await listDocumentFiles(app)).toHaveLength(2);
      expect(app.stores.documents.getState().progress).toBeNull();
    },
  );

  it('leaves no file when the PDF cannot be moved', async () => {
    const app = await startQuotedVisit();
    jest.spyOn(app.services.files, 'move').mockRejectedValue(new Error('ENOSPC'));

    await expect(app.prepareDocument('short_quote')).rejects.toThrow('ENOSPC');

    expect(await listDocumentFiles(app)).toEqual([]);
    expect(app.services.files.listTemporaryUris()).toEqual([]);
  });

  it('prints nothing once the trial has ended', async () => {
    const { services, visitId } = await startQuotedVisit();
    services.clock.advanceDays(31);

    await expect((await reopenVisit(services, visitId)).prepareDocument('visit_report')).rejects.toThrow(
      ReadOnlyError,
    );
  });
});

describe('the photos of a report', () => {
  it('are embedded 1,200 px wide, and leave no temporary file', async () => {
    const app = await startQuotedVisit();
    await addPhotos(app, 1);

    await app.prepareDocument('visit_report');

    const [, base64 = ''] =
      /data:image\/jpeg;base64,([^"]+)/.exec(app.services.getOutbox().printedHtml[0]!) ?? [];
    expect(parseImageBytes(Buffer.from(base64, 'base64')).width).toBe(1200);
    expect(app.services.files.listTemporaryUris()).toEqual([]);
  });

  it('report progress one by one', async () => {
    const app = await startQuotedVisit();
    await addPhotos(app, 2);
    const labels: (string | undefined)[] = [];
    app.stores.documents.subscribe(({ progress }) => labels.push(progress?.label));

    await app.prepareDocument('visit_report');

    expect(labels).toEqual(['Adding photo 1 of 2', 'Adding photo 2 of 2', 'Making the PDF', undefined]);
  });

  it('print as a placeholder when their file is missing', async () => {
    const app = await startQuotedVisit();
    const [path = ''] = await addPhotos(app, 1);
    await app.services.files.remove(path);

    await app.prepareDocument('visit_report');

    expect(app.services.getOutbox().printedHtml[0]).toContain('Photo not available');
  });
});
