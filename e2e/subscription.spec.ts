import { BackupPage } from './pages/BackupPage';
import { DocumentsPage } from './pages/DocumentsPage';
import { HomePage } from './pages/HomePage';
import { PaywallPage } from './pages/PaywallPage';
import { SurveyPage } from './pages/SurveyPage';
import { expect, test } from './support/test';

test('the trial counts down from 30 days and ends on the paywall', async ({ page, app }) => {
  await app.open();
  await expect(page.getByText('Trial: 30 days left')).toBeVisible();

  await app.advanceDays(29);
  await app.restart();
  await expect(page.getByText('Trial: 1 day left')).toBeVisible();

  await app.advanceDays(1);
  await app.restart();
  await expect(new PaywallPage(page).viewVisitsButton).toBeVisible();
});

test('setting the clock back does not extend the trial', async ({ page, app }) => {
  await app.open();
  await page.getByText('Trial: 30 days left').waitFor();
  for (const dayCount of [20, -15]) {
    await app.advanceDays(dayCount);
    await app.restart();
    await expect(page.getByText('Trial: 10 days left')).toBeVisible();
  }
});

test('once expired, every tab of a visit can be viewed and none edited', async ({ page, app }) => {
  await app.open({ demoData: 'visits', billing: { account: 'expired' } });
  await new PaywallPage(page).viewVisitsButton.click();
  const visit = await new HomePage(page).openVisit('Priya Raman');

  const tabs = [
    'Rooms',
    'Systems',
    'Electrics',
    'Drainage',
    'Photos',
    'Notes',
    'Materials',
    'Quote',
  ] as const;
  for (const tab of tabs) {
    await visit.openTab(tab);
    await expect(page.getByRole('button', { name: 'View only' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add /, disabled: false })).toHaveCount(0);
    for (const field of await page.getByRole('textbox').all()) await expect(field).not.toBeEditable();
  }
});

test('once expired, a stored PDF can be viewed and shared', async ({ page, app }) => {
  const home = new HomePage(page);
  const documents = new DocumentsPage(page);
  await app.open({ demoData: 'visits' });
  await (await home.openVisit('Priya Raman')).chooseMenuItem('Documents');
  await documents.makeDocument('short_quote');

  await app.advanceDays(30);
  await app.restart();
  await new PaywallPage(page).viewVisitsButton.click();
  await (await home.openVisit('Priya Raman')).chooseMenuItem('Documents');
  await documents.getStoredRows('short_quote').click();
  await expect(documents.getPreview()).toContainText('£5,703.72');
  await documents.getButton('Share').click();
  // The PDF is 30 days old by now.
  await documents.getButton('Send anyway').click();
  expect((await app.waitForSharedFile()).mimeType).toBe('application/pdf');
});

test('once expired, the paywall leads to a backup', async ({ page, app }) => {
  const backup = new BackupPage(page, app);
  await app.open({ demoData: 'company', billing: { account: 'expired' } });
  await backup.press('Make a backup');
  await backup.makeBackup();
  await expect(page.getByText('Today')).toBeVisible();
});

test('a purchase leads to Home and allows editing again', async ({ page, app }) => {
  const paywall = new PaywallPage(page);
  await app.open({ billing: { account: 'expired' } });
  await paywall.choosePlan('Monthly');
  await paywall.subscribeButton.click();

  await new HomePage(page).createVisit({ name: 'Priya Raman' });
  const survey = new SurveyPage(page);
  await survey.press('Add a room');
  await expect(survey.getField('Length')).toBeEditable();
});

test('a restored purchase leads to Home, and lasts with no signal', async ({ page, app }) => {
  const home = new HomePage(page);
  const paywall = new PaywallPage(page);
  await app.open({ billing: { account: 'restorable' } });
  await paywall.open();
  await paywall.restoreButton.click();
  await expect(home.newVisitButton).toBeVisible();

  await app.configureBilling({ connection: 'unreachable' });
  await app.advanceDays(400);
  await app.restart();
  await expect((await home.openSettings()).getRow('Subscription')).toContainText('Annual plan · Active');
});

test('a slow store shows a spinner and disables the buttons until it answers', async ({ page, app }) => {
  const paywall = new PaywallPage(page);
  await page.clock.install();
  await app.open({ billing: { connection: 'slow' } });
  await page.getByText('Trial: 30 days left').waitFor();
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await paywall.open();
  await expect(paywall.spinner).toBeVisible();
  await expect(paywall.subscribeButton).toBeDisabled();
  await expect(paywall.restoreButton).toBeDisabled();

  await page.clock.resume();
  await expect(paywall.subscribeButton).toBeEnabled();
});

test('an unreachable store shows a message, keeps the trial and can be tried again', async ({
  page,
  app,
}) => {
  const paywall = new PaywallPage(page);
  await app.open({ billing: { connection: 'unreachable' } });
  await paywall.open();
  await expect(page.getByText('The store cannot be reached')).toBeVisible();
  await expect(page.getByText('30 days left', { exact: true })).toBeVisible();

  await app.configureBilling({ connection: 'normal' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(paywall.subscribeButton).toBeEnabled();
});
