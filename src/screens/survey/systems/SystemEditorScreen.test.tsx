import { screen } from '@testing-library/react-native';

import { buildRoom } from '../../../../dev/fixtures/surveyRecords';
import {
  chooseOption,
  fillFields,
  openSystem,
  pressButton,
  renderSurvey,
} from '../../../../dev/testing/survey';

const lounge = buildRoom('Lounge', { type: 'living', lengthMm: 6200, widthMm: 4500 });

async function renderNewSystem(rooms = [lounge]) {
  const app = await renderSurvey({ edit: (visit) => ({ ...visit, rooms }) });
  await pressButton('Next: system');
  return app;
}

async function renderMultiSplit(brands: string[] = []) {
  const app = await renderSurvey({ example: 'multi-split', brands });
  await openSystem('Multi-split');
  return app;
}

test('acceptance check 4: a 3.5 kW unit has 1/4" liquid and 1/2" gas pipe', async () => {
  await renderNewSystem();
  expect(await screen.findByLabelText('Required 3.5 kW')).toBeOnTheScreen();
  expect(screen.getByLabelText('Liquid 1/4"')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gas 1/2"')).toBeOnTheScreen();
});

test('the pipe sizes follow a capacity override', async () => {
  const { user } = await renderNewSystem();
  await user.press(await screen.findByRole('switch', { name: 'Use a different capacity' }));
  await fillFields({ Capacity: '6' });
  expect(await screen.findByLabelText('Gas 5/8"')).toBeOnTheScreen();
});

test('leaving an untouched new system stores nothing', async () => {
  await renderNewSystem();
  await pressButton('Done');
  expect(await screen.findByText('No systems yet')).toBeOnTheScreen();
});

test('"Below" chosen before the height is typed survives a restart', async () => {
  const { restart } = await renderNewSystem();
  await chooseOption('Below');
  await screen.findByRole('radio', { name: 'Below', checked: true });
  await fillFields({ 'Height difference': '3' });

  await restart();
  await openSystem('Single-split');

  expect(await screen.findByRole('radio', { name: 'Below' })).toBeChecked();
  expect(screen.getByLabelText('Height difference')).toHaveDisplayValue('3');
});

test('an invalid route in a new system returns after a restart', async () => {
  const { restart } = await renderNewSystem();
  await fillFields({ 'Pipe route': '900' });

  await restart();
  await openSystem('Single-split');

  expect(await screen.findByText('Enter 0.1 to 300 m')).toBeOnTheScreen();
});

test('"Same as previous" fills the open form', async () => {
  await renderNewSystem([lounge, buildRoom('Study')]);
  await fillFields({ 'Pipe route': '8' });
  await pressButton('Next unit');
  await pressButton('Same as previous');
  expect(await screen.findByDisplayValue('8')).toBeOnTheScreen();
});

test('a unit moves up the order', async () => {
  await renderMultiSplit();
  await pressButton('Options for unit 3');
  await pressButton('Move up');
  expect(await screen.findByText('2. Study')).toBeOnTheScreen();
});

test('removing a unit can be undone', async () => {
  await renderMultiSplit();
  await pressButton('Options for unit 2');
  await pressButton('Remove unit');
  await screen.findByText('2 indoor units');
  await pressButton('Undo');
  expect(await screen.findByText('Wall · 2.0 kW · 12 m')).toBeOnTheScreen();
});

test('a second unit in a room halves the load of each', async () => {
  await renderMultiSplit();
  await pressButton('Add an indoor unit');
  await pressButton(/This unit has no room/);
  await chooseOption('Lounge');
  expect(await screen.findByText('Wall · 2.0 kW · 8 m')).toBeOnTheScreen();
});

test('changing a measured multi-split to single-split asks, and keeps each unit as a system', async () => {
  await renderMultiSplit();
  await chooseOption('Single-split');
  await pressButton('Split');
  expect(await screen.findByText('System 1 of 3')).toBeOnTheScreen();
});

test('shows the ports of the chosen brand', async () => {
  await renderMultiSplit(['Norvane']);
  expect(await screen.findByText(/^3 of 4/)).toBeOnTheScreen();
});

test('deleting a system can be undone', async () => {
  await renderMultiSplit();
  await pressButton('Delete system');
  await screen.findByText('No systems yet');
  await pressButton('Undo');
  expect(await screen.findByText('Outdoor unit: Rear wall')).toBeOnTheScreen();
});
