import { fireEvent, screen } from '@testing-library/react-native';

import {
  changeFirstUnit,
  fillField,
  pressButton,
  renderVisitTab,
  selectTab,
} from '../../../dev/testing/quoteScreens';

function findRow(description: RegExp) {
  return screen.findByRole('button', { name: description });
}

test('acceptance check 5: a ducted unit over three rooms has one unit line and one pipe line of 7 m', async () => {
  await renderVisitTab('Materials', (seeder) => seeder.addVisit({ example: 'ducted' }));

  expect(await screen.findAllByText(/^Ducted unit/)).toHaveLength(1);
  expect(screen.getByText('Ducted unit, 6.0 kW')).toBeOnTheScreen();
  expect(screen.getAllByText(/\+ 10%, rounded up/)).toHaveLength(1);
  expect(await findRow(/3\/8" \+ 5\/8"/)).toHaveTextContent(/7 m$/);
});

test('acceptance check 6: 7 m of trunking is 4 lengths and 2 bends', async () => {
  await renderVisitTab('Materials', (seeder) => seeder.addVisit({ example: 'single-split' }));

  expect(await findRow(/^Trunking, 2 m lengths/)).toHaveTextContent(/lengths4$/);
  expect(await findRow(/^Trunking bends/)).toHaveTextContent(/run2$/);
});

test('an override shows the calculated quantity and a reset icon that restores it', async () => {
  await renderVisitTab('Materials', (seeder) => seeder.addVisit({ example: 'single-split' }));
  await pressButton(/^Drain hose/);
  await fillField('Quantity', '4,5');
  await pressButton('Done');
  expect(await findRow(/^Drain hose/)).toHaveTextContent(/Changed by you · calculated 3 m4\.5 m$/);

  await pressButton('Reset Drain hose');

  expect(await findRow(/^Drain hose/)).toHaveTextContent(/as measured3 m$/);
});

test('an unmeasured route is reported instead of silently leaving the pipe out', async () => {
  const edit = changeFirstUnit({ routeLengthMm: null });
  await renderVisitTab('Materials', (seeder) => seeder.addVisit({ example: 'single-split', edit }));

  expect(await screen.findByText('Bedroom: the pipe route is not measured.')).toBeOnTheScreen();
});

test('a material added by hand reaches every variant with its mark-up', async () => {
  await renderVisitTab('Materials', (seeder) =>
    seeder.addVisit({ example: 'single-split', brands: ['Norvane', 'Kaldera'] }),
  );
  await pressButton('Add a material');
  await pressButton('Enter one by hand');
  await fillField('Description', 'Condenser guard');
  await fillField('Unit cost', '100');
  await pressButton('Add to materials');

  await selectTab('Quote');

  expect(await findRow(/^Condenser guard/)).toHaveTextContent(/£140\.00/);
  fireEvent.press(screen.getByRole('radio', { name: /^Kaldera/ }));
  expect(await findRow(/^Condenser guard/)).toHaveTextContent(/£140\.00/);
});

test('a material can be added from the price list', async () => {
  await renderVisitTab('Materials', async (seeder) => {
    await seeder.importPriceList();
    await seeder.addVisit({ example: 'single-split' });
  });
  await pressButton('Add a material');
  await pressButton(/^Branch joint kit/);
  await fillField('Quantity', '2');

  await pressButton('Add to materials');

  expect(await findRow(/Added by you · BJ-1/)).toHaveTextContent(/2$/);
});
