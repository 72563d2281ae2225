import { HomePage } from './pages/HomePage';
import { QuotePage } from './pages/QuotePage';
import { SurveyPage } from './pages/SurveyPage';
import { expect, test } from './support/test';

test('the VRF example, entered through the screens, reaches its expected total', async ({ page, app }) => {
  const quote = new QuotePage(page);
  await app.open({ demoData: 'prices' });
  await new HomePage(page).createVisit({ name: 'Calder Design Studio', address: '40 Dock Street, Leeds' });

  await new SurveyPage(page).enterSurvey('vrf');
  await quote.priceBrands('Norvane');

  await expect(quote.getVariant('Norvane')).toHaveAccessibleName('Norvane, £24,626.53');
  await expect(page.getByText('Within the maker’s pipe limits')).toBeVisible();
});

test('a swap and an override survive a changed route and a restart', async ({ page, app }) => {
  const home = new HomePage(page);
  const quote = new QuotePage(page);
  const survey = new SurveyPage(page);
  await app.open({ demoData: 'visits' });
  const visit = await home.openVisit('Priya Raman');
  await visit.openTab('Materials');
  await quote.editLine('Lounge · 1/4"', { Quantity: '12' });
  await visit.openTab('Quote');
  await quote.swapUnit('Multi-split', 'NV-M68');

  await survey.openSystem('Multi-split');
  await survey.systemEditor.expandUnit(1);
  await survey.fill('Pipe route', '9');
  await visit.goBack();
  await app.restart();
  await home.openVisit('Priya Raman');

  await visit.openTab('Materials');
  await expect(quote.getLine('Lounge · 1/4"')).toContainText(
    /calculated 10 m.*Survey changed · was 9 m.*12 m/,
  );
  await visit.openTab('Quote');
  await expect(quote.getLine('multi-split outdoor unit')).toContainText(/NV-M68.*Chosen by you/);
  await expect(quote.getLine('Insulated copper pair')).toContainText('43 m × £9.59');
  await expect(quote.getLine('Interconnect cable')).toContainText(/42 m × £1.92.*Was 41 m/);
});
