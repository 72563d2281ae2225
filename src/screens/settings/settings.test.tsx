import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from '../../../dev/testing/renderApp';
import { startSeeder } from '../../../dev/testing/seedApp';
import type { TestServices } from '../../../dev/testing/createTestServices';

async function openForm(title: 'Company' | 'Quote terms', options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByLabelText('Settings'));
  await app.user.press(await screen.findByText(title));
  await screen.findByText('Saved as you type');
  return app;
}

function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

/** Leaves the form, and reads the profile as a restarted app does. */
async function finishAndReadCompany(services: TestServices) {
  fireEvent.press(screen.getByText('Done'));
  await screen.findByText('Your quotes');
  return (await startSeeder(services)).stores.company.getState().company;
}

describe('Company', () => {
  test('stores every field', async () => {
    const { services } = await openForm('Company');
    fillFields({
      'Company name': 'Frost & Co ',
      Address: 'Unit 4\nLeeds',
      Phone: '0113 496 0142',
      'E-mail': 'quotes@frost.example',
      'Colour code': 'ffd400',
      'Tax name': 'QST',
      'Tax rate': '9,975',
      Deposit: '50',
      'Default mark-up': '0',
      'Registration numbers': 'REF1000000',
      Footer: 'Thank you',
    });
    expect(await finishAndReadCompany(services)).toMatchObject({
      name: 'Frost & Co',
      address: 'Unit 4\nLeeds',
      phone: '0113 496 0142',
      email: 'quotes@frost.example',
      primaryColor: '#FFD400',
      taxName: 'QST',
      taxRateMilliPercent: 9975,
      depositMilliPercent: 50_000,
      defaultMarkupMilliPercent: 0,
      registrationNumbers: 'REF1000000',
      footerText: 'Thank you',
    });
  });

  test('keeps the saved deposit while the typed one is out of range', async () => {
    const { user } = await openForm('Company');
    fillFields({ Deposit: '13' });
    fillFields({ Deposit: '130' });
    await screen.findByText('Enter 0 to 100%');
    await user.press(screen.getByLabelText('Back'));
    expect(await screen.findByText(/deposit 30%/)).toBeOnTheScreen();
  });

  test('stores the chosen currency', async () => {
    const { user, services } = await openForm('Company');
    await user.press(screen.getByText('Currency'));
    await user.press(screen.getByText('Euro'));
    expect((await finishAndReadCompany(services)).currency).toBe('EUR');
  });

  test('previews the chosen colour', async () => {
    const { user } = await openForm('Company');
    await user.press(screen.getByLabelText('Teal'));
    expect(screen.getByTestId('letterhead-rule')).toHaveStyle({ backgroundColor: '#0f766e' });
  });

  test('previews the picked logo', async () => {
    const { user, services } = await openForm('Company');
    services.camera.queueImages({ width: 3000, height: 200, label: 'logo' });
    await user.press(screen.getByText('Add your logo'));
    expect(await screen.findByLabelText('Company logo')).toBeOnTheScreen();
  });

  test('removes the logo, and brings it back on undo', async () => {
    const { user } = await openForm('Company', { demoData: 'company' });
    await user.press(screen.getByLabelText('Remove logo'));
    await waitFor(() => expect(screen.queryByLabelText('Company logo')).not.toBeOnTheScreen());
    await user.press(screen.getByText('Undo'));
    expect(await screen.findByLabelText('Company logo')).toBeOnTheScreen();
  });

  test('reports a logo that could not be stored', async () => {
    const { user, services } = await openForm('Company');
    services.camera.queueImages({ label: 'logo' });
    services.configure({ isDiskFull: true });
    await user.press(screen.getByText('Add your logo'));
    expect(await screen.findByText(/The logo was not added.*storage is full/)).toBeOnTheScreen();
  });
});

describe('Quote terms', () => {
  test('supplies no terms of its own', async () => {
    await openForm('Quote terms');
    expect(screen.getByLabelText('Terms and exclusions')).toHaveDisplayValue('');
  });

  test('stores every field', async () => {
    const { services } = await openForm('Quote terms');
    fillFields({
      'Valid for': '14',
      'Terms and exclusions': 'Decorating is not included.',
      'Payment details': 'Bank transfer',
      'E-mail text': 'Hello {customer}',
    });
    expect(await finishAndReadCompany(services)).toMatchObject({
      validityDays: 14,
      termsText: 'Decorating is not included.',
      paymentDetails: 'Bank transfer',
      emailText: 'Hello {customer}',
    });
  });

  test('refuses a validity of zero days', async () => {
    await openForm('Quote terms');
    fillFields({ 'Valid for': '0' });
    expect(await screen.findByText('Enter 1 to 365 days')).toBeOnTheScreen();
  });
});
