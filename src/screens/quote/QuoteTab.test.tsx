import { fireEvent, screen } from '@testing-library/react-native';

import type { Seeder } from '../../../dev/demo/seeder';
import {
  changeFirstUnit,
  fillField,
  omitPriceRows,
  pressButton,
  renderVisitTab,
} from '../../../dev/testing/quoteScreens';

function renderSingleSplit(...brands: string[]) {
  return renderVisitTab('Quote', (seeder) => seeder.addVisit({ example: 'single-split', brands }));
}

function renderWithoutIsolatorPrice() {
  return renderVisitTab('Quote', async (seeder) => {
    await seeder.importPriceList(omitPriceRows('IS-20'));
    await seeder.addVisit({ example: 'single-split', brands: ['Norvane'] });
  });
}

function findVariant(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function priceBrand(brand: string): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox', { name: brand }));
  await pressButton('Price 1 brand');
}

async function seedSurvey(seeder: Seeder, example: 'single-split' | 'no-match'): Promise<void> {
  await seeder.importPriceList();
  await seeder.addVisit({ example });
}

describe('acceptance check', () => {
  test('7: a 12 m route with 5 m pre-charged costs 80.00 in extra pipework', async () => {
    await renderVisitTab('Quote', (seeder) => seedSurvey(seeder, 'single-split'));

    await priceBrand('Kaldera');

    expect(await findRow(/^Extra pipework/)).toHaveTextContent(/8 m × £10\.00.*£80\.00$/);
  });

  test('8: a subtotal of 1,000.00 gives a total of 1,200.00, a deposit of 360.00 and a balance of 840.00', async () => {
    await renderSingleSplit('Norvane');
    await pressButton('Add a line');
    await fillField('Description', 'Trade-in');
    await fillField('Unit price', '632.97');
    fireEvent.press(screen.getByRole('radio', { name: 'Credit' }));

    await pressButton('Add to quote');

    expect(await findVariant('Norvane, £1,200.00')).toBeOnTheScreen();
    expect(screen.getByText('Includes £200.00 VAT at 20%')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/£1,000\.00Subtotal£360\.00Deposit 30%£840\.00Balance/);
  });

  test('9: editing a line in one brand leaves the other unchanged', async () => {
    await renderSingleSplit('Norvane', 'Kaldera');
    await pressButton(/^Installation, wall/);
    await fillField('Unit price', '58');
    await pressButton('Done');
    expect(await findVariant('Norvane, £2,007.56')).toBeOnTheScreen();

    fireEvent.press(await findVariant('Kaldera, £1,960.68'));

    expect(await findRow(/^Installation, wall/)).toHaveTextContent(/4 h × £48\.00£192\.00$/);
  });

  test('10: a room that needs 12.5 kW reads "No matching unit" and the variant is incomplete', async () => {
    await renderVisitTab('Quote', (seeder) => seedSurvey(seeder, 'no-match'));

    await priceBrand('Kaldera');

    expect(await findVariant('Kaldera, Incomplete')).toBeOnTheScreen();
    expect(await findRow(/Largest wall unit is 10\.0 kW/)).toHaveTextContent(/^No matching unit/);
  });
});

test('without a price list, the tab explains and links to the import', async () => {
  await renderVisitTab('Quote', (seeder) => seeder.addVisit({ example: 'single-split' }));

  expect(await screen.findByText('Import your price list')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import price list' })).toBeEnabled();
});

test('the last quote’s brands are priced in one tap', async () => {
  await renderVisitTab('Quote', async (seeder) => {
    await seeder.addVisit({ example: 'ducted', brands: ['Kaldera'], details: { customerName: 'Earlier' } });
    await seeder.addVisit({ example: 'single-split' });
  });

  await pressButton('Price 1 brand');

  expect(await findVariant('Kaldera, £1,960.68')).toBeOnTheScreen();
});

test('offering a variant withdraws the other offer', async () => {
  await renderSingleSplit('Norvane', 'Kaldera');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mark as offered' }));
  fireEvent.press(await findVariant(/^Kaldera/));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mark as offered' }));

  fireEvent.press(await findVariant(/^Norvane/));

  expect(await screen.findByRole('checkbox', { name: 'Mark as offered' })).not.toBeChecked();
});

test('a removed line leaves the total, and can be restored', async () => {
  await renderSingleSplit('Norvane');
  await pressButton(/^Pressure test/);
  await pressButton('Remove');
  expect(await findVariant('Norvane, £1,857.56')).toBeOnTheScreen();

  await pressButton(/^Restore Pressure test/);

  expect(await findVariant('Norvane, £1,959.56')).toBeOnTheScreen();
});

test('a line shows its cost only on request', async () => {
  await renderSingleSplit('Norvane');
  await pressButton(/^Norvane wall unit/);
  expect(await screen.findByText('Price list row NV-W20: £303.55')).toBeOnTheScreen();
  expect(screen.queryByText(/233\.50/)).toBeNull();

  await pressButton('Show cost and mark-up');

  expect(
    await screen.findByText('Cost £233.50 + 30% (the mark-up rule for equipment) = £303.55'),
  ).toBeOnTheScreen();
});

test('a discount that takes the price below cost shows a warning', async () => {
  await renderSingleSplit('Norvane');
  await pressButton(/^Discount, VAT/);

  await fillField('Discount', '20');
  await pressButton('Done');

  expect(await findVariant('Norvane, £1,567.66')).toBeOnTheScreen();
  expect(screen.getByText('This price is below cost')).toBeOnTheScreen();
});

test('a swap previews the total and then applies it', async () => {
  await renderVisitTab('Quote', (seeder) => seeder.addVisit({ example: 'multi-split', brands: ['Norvane'] }));
  await pressButton('Swap the outdoor unit for Multi-split');
  const candidate = await screen.findByRole('radio', { name: /NV-M68/ });
  expect(candidate).toHaveTextContent(/−£235\.56Covers the load/);
  fireEvent.press(candidate);
  expect(await screen.findByText('The quote’s total becomes £5,421.05')).toBeOnTheScreen();

  await pressButton('Use this unit');

  expect(await findVariant('Norvane, £5,421.05')).toBeOnTheScreen();
});

test('a recalculated line shows its old value until the highlights are dismissed', async () => {
  await renderVisitTab('Quote', async ({ addVisit, stores }) => {
    const visitId = await addVisit({ example: 'single-split', brands: ['Norvane'] });
    await stores.visits.getState().editVisit(visitId, changeFirstUnit({ drainMm: 5000 }));
  });
  expect(await findRow(/^Drain hose/)).toHaveTextContent(/Was 3 m/);

  await pressButton(/^1 line recalculated/);

  expect(await findRow(/^Drain hose/)).not.toHaveTextContent(/Was/);
});

test('new settings change a variant only after the preview is accepted', async () => {
  await renderVisitTab('Quote', async ({ addVisit, stores }) => {
    await addVisit({ example: 'single-split', brands: ['Norvane'] });
    await stores.company.getState().updateCompany({ taxRateMilliPercent: 0 });
  });
  expect(await findVariant('Norvane, £1,959.56')).toBeOnTheScreen();
  await pressButton(/^Update prices/);
  expect(await screen.findByText('−£326.59')).toBeOnTheScreen();

  await pressButton('Use the new prices');

  expect(await findVariant('Norvane, £1,632.97')).toBeOnTheScreen();
});

describe('an unpriced material', () => {
  test('is priced on return from linking a price', async () => {
    await renderWithoutIsolatorPrice();
    await pressButton(/^Incomplete/);
    await pressButton('Link a price');

    await pressButton(/^Branch joint kit/);

    expect(await screen.findByText('Norvane · £2,052.88')).toBeOnTheScreen();
  });

  test('can be marked as not charged', async () => {
    await renderWithoutIsolatorPrice();
    await pressButton(/^Incomplete/);

    await pressButton('Not charged');
    await pressButton('Back');

    expect(await findVariant('Norvane, £1,938.64')).toBeOnTheScreen();
  });
});
