import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

test.describe('dev menu', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Dev menu' }).click();
    await page.getByRole('button', { name: 'Load a company, price list and visits' }).click();
    // Seeding runs about a thousand statements, so only the test's own timeout limits it.
    await page.getByRole('heading', { name: 'Dev menu' }).waitFor({ state: 'hidden', timeout: 0 });
    await expect(new HomePage(page).getVisitCard('Priya Raman')).toBeVisible();
  });

  test('loads demo data that survives a reload', async ({ page, app }) => {
    await app.restart();

    await expect(new HomePage(page).getVisitCard('Priya Raman')).toBeVisible();
  });

  test('wipes the visits and their files', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Dev menu' }).click();
    await page.getByRole('button', { name: 'Wipe everything' }).click();

    await expect(page.getByText('No visits yet')).toBeVisible();
    expect(await app.readFiles()).toEqual({});
  });
});

test('shows stored photos after a reload', async ({ page, app }) => {
  await app.open({ demoData: 'visits' });
  await expect(new HomePage(page).getVisitCard('Priya Raman')).toBeVisible();
  await app.restart();

  const visit = await new HomePage(page).openVisit('Priya Raman');
  await visit.openTab('Photos');

  await expect(page.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});
