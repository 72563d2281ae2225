import { HomePage } from './pages/HomePage';
import { SurveyPage } from './pages/SurveyPage';
import { expect, test } from './support/test';

test('three bedrooms become one ducted unit that shows their summed capacity and load', async ({
  page,
  app,
}) => {
  await app.open({ demoData: 'company' });
  await new HomePage(page).createVisit({ name: 'Émile O’Brien', address: '2 Mill Lane, Otley' });
  const survey = new SurveyPage(page);

  await survey.enterSurvey('ducted');
  await survey.openSystem('Ducted');

  await expect(page.getByText('Serves Bedroom, Bedroom 2, Bedroom 3')).toBeVisible();
  await expect(page.getByText('3 rooms add up to 6.0 kW for a 3.19 kW load')).toBeVisible();
});
