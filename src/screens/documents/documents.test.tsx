import { screen, waitFor } from '@testing-library/react-native';

import type { Seeder, VisitSeed } from '../../../dev/demo/seeder';
import { getPrintedHtml } from '../../../dev/standIns/output';
import { drawOnCanvas } from '../../../dev/testing/canvas';
import { getDocumentText } from '../../../dev/testing/documentText';
import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { parseImageBytes } from '../../../dev/testing/testImages';
import { markColors } from '../../domain/media/markStyle';
import type { DocumentKind } from '../../domain/sales/types';

interface Scenario {
  visit?: VisitSeed;
  /** Printed before the app starts. */
  storedKinds?: DocumentKind[];
  afterSeed?: (seeder: Seeder, visitId: string) => Promise<unknown>;
}

async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function openVisit({ visit, storedKinds = [], afterSeed }: Scenario = {}): Promise<RenderedApp> {
  const app = await renderApp({
    demoData: 'prices',
    async seed(seeder) {
      const visitId = await seeder.addVisit({
        example: 'multi-split',
        brands: ['Norvane', 'Kaldera'],
        stage: 'offered',
        ...visit,
      });
      for (const kind of storedKinds) await seeder.stores.documents.getState().prepareDocument(visitId, kind);
      await afterSeed?.(seeder, visitId);
    },
  });
  await pressButton(app, /^Priya Raman/);
  return app;
}

async function openDocumentsFromMenu(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Visit menu');
  await pressButton(app, /^Documents/);
}

async function openDocuments(scenario?: Scenario): Promise<RenderedApp> {
  const app = await openVisit(scenario);
  await openDocumentsFromMenu(app);
  return app;
}

async function findPreviewHtml(): Promise<string> {
  return (await screen.findByTestId('html-preview')).props.html;
}

describe('the Documents screen', () => {
  it('reaches the mail composer in three taps from the Quote tab, with the total that it shows', async () => {
    const app = await openVisit();
    await app.user.press(await screen.findByRole('tab', { name: /Quote/ }));
    expect(await screen.findAllByText('£5,703.72')).not.toHaveLength(0);

    await pressButton(app, 'Documents');
    await pressButton(app, /^Short quote/);
    await pressButton(app, 'E-mail');

    await waitFor(() => expect(app.services.getOutbox().mails).toHaveLength(1));
    const [mail] = app.services.getOutbox().mails;
    expect(mail).toMatchObject({
      recipients: ['priya.raman@example.com'],
      subject: 'Quotation Q-0001 from Aire Valley Cooling Ltd',
      attachments: [{ name: 'Quotation Q-0001 - Priya Raman.pdf' }],
    });
    expect(getDocumentText(getPrintedHtml(mail!.attachments[0]!.bytes))).toContain('Total £5,703.72');
  });

  it('prints the other options when the switch is on', async () => {
    const app = await openDocuments();

    await app.user.press(await screen.findByRole('switch', { name: 'Include other options' }));
    await pressButton(app, /^Short quote/);

    expect(await findPreviewHtml()).toContain('Kaldera');
  });

  it('offers only the report until there is a quote', async () => {
    await openDocuments({ visit: { brands: [], stage: undefined } });

    expect(await screen.findByRole('button', { name: /^Visit report/ })).toBeOnTheScreen();
    expect(screen.getByText('No quote yet')).toBeOnTheScreen();
    expect(screen.queryByText('Short quote')).toBeNull();
  });

  it('names the cause of a failure, and prints on the next try', async () => {
    const app = await openDocuments();
    app.services.configure({ isDiskFull: true });
    await pressButton(app, /^Visit report/);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    app.services.configure({ isDiskFull: false });
    await pressButton(app, /^Visit report/);

    expect(await findPreviewHtml()).toContain('Site visit report');
  });

  it('e-mails the ticked documents together', async () => {
    const app = await openDocuments({ storedKinds: ['short_quote', 'visit_report', 'order_list'] });

    for (const checkbox of await screen.findAllByRole('checkbox')) await app.user.press(checkbox);
    await pressButton(app, 'E-mail 2 documents');

    await waitFor(() => expect(app.services.getOutbox().mails).toHaveLength(1));
    expect(app.services.getOutbox().mails[0]!.attachments.map(({ name }) => name)).toEqual([
      'Quotation Q-0001 - Priya Raman.pdf',
      'Site visit report - Priya Raman.pdf',
    ]);
  });

  it('still shows and shares a stored document after the subscription has expired', async () => {
    const app = await openVisit({ storedKinds: ['short_quote'] });
    app.services.billing.configure({ account: 'expired' });
    await app.restart();
    await pressButton(app, 'View visits');
    await pressButton(app, /^Priya Raman/);
    await openDocumentsFromMenu(app);
    expect(screen.queryByText('Make a document')).toBeNull();

    await pressButton(app, /^Short quote PDF/);
    await pressButton(app, 'Share');

    expect(await findPreviewHtml()).toContain('Q-0001');
    await waitFor(() => expect(app.services.getOutbox().sharedFiles).toHaveLength(1));
    expect(screen.queryByText('Mark as sent?')).toBeNull();
  });
});

describe('the preview', () => {
  it('marks a shared quote as sent when the installer says so', async () => {
    const app = await openDocuments();
    await pressButton(app, /^Short quote/);

    await pressButton(app, 'Share');
    await pressButton(app, 'Mark as sent');
    await pressButton(app, 'Back');

    expect(await screen.findByRole('button', { name: /^Short quote PDF/ })).toHaveTextContent(/Sent/);
  });

  it('offers the address to copy and the share sheet when there is no mail app', async () => {
    const app = await openDocuments();
    app.services.configure({ hasMailApp: false });
    await pressButton(app, /^Short quote/);

    await pressButton(app, 'E-mail');
    await pressButton(app, 'Copy address');
    await pressButton(app, 'Share short quote');

    expect(await screen.findByText('Mark as sent?')).toBeOnTheScreen();
    expect(app.services.getOutbox()).toMatchObject({
      copiedTexts: ['priya.raman@example.com'],
      sharedFiles: [{ name: 'Quotation Q-0001 - Priya Raman.pdf', mimeType: 'application/pdf' }],
    });
  });

  it('offers to update a stale document instead of sending it', async () => {
    const app = await openDocuments({
      storedKinds: ['short_quote'],
      afterSeed: ({ stores }, visitId) =>
        stores.visits.getState().editVisit(visitId, (visit) => ({ ...visit, siteAddress: '1 New Street' })),
    });
    await pressButton(app, /^Short quote PDF/);
    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();

    await pressButton(app, 'Update document');

    expect(await screen.findByRole('button', { name: 'E-mail' })).toBeOnTheScreen();
    expect(await findPreviewHtml()).toContain('1 New Street');
  });

  it('says so when the stored page is missing, and still offers the PDF', async () => {
    const app = await openDocuments({ storedKinds: ['visit_report'] });
    const paths = await app.services.files.listFiles('visits');
    await app.services.files.remove(paths.find((path) => path.endsWith('.html'))!);

    await pressButton(app, /^Visit report PDF/);

    expect(await screen.findByText('No preview')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('shares an order list as CSV', async () => {
    const app = await openDocuments();
    await pressButton(app, /^Order list/);

    await pressButton(app, 'Share as CSV');

    await waitFor(() =>
      expect(app.services.getOutbox().sharedFiles).toMatchObject([
        { name: 'Order list Q-0001 - Priya Raman.csv', mimeType: 'text/csv' },
      ]),
    );
  });
});

it('acceptance check 11: the visit report contains the annotated photo and the company logo', async () => {
  const app = await openVisit();
  app.services.camera.queueImages({ label: 'photo' });
  await app.user.press(await screen.findByRole('tab', { name: /Photos/ }));
  await pressButton(app, 'Add photo');
  await pressButton(app, /Choose from library/);
  await pressButton(app, /^Whole site photo 1/);
  await pressButton(app, 'Mark up');
  await drawOnCanvas([50, 100], [200, 150], [300, 250]);
  await pressButton(app, 'Save');
  await screen.findByRole('button', { name: 'Edit marks' });
  await pressButton(app, 'Back');
  await openDocumentsFromMenu(app);

  await pressButton(app, /^Visit report/);

  const html = await findPreviewHtml();
  const labels = [...html.matchAll(/base64,([^"]+)/g)].map(
    ([, base64]) => parseImageBytes(Buffer.from(base64!, 'base64')).label,
  );
  expect(app.services.getOutbox().printedHtml).toEqual([html]);
  expect(labels).toEqual(['logo', 'photo']);
  expect(html).toContain(`stroke="${markColors.red}"`);
});
