import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption, fillFields, openTab, pressButton, renderSurvey } from '../../../../dev/testing/survey';

const size = { Length: '5', Width: '4', Height: '2.5' };

async function renderNewRoom() {
  const app = await renderSurvey();
  await pressButton('Add a room');
  return app;
}

test('acceptance check 3: a saved 5 × 4 × 2.5 m office has 50.0 m³ and needs 2.5 kW', async () => {
  const { restart } = await renderNewRoom();
  await chooseOption('Office');
  await fillFields(size);

  await restart();
  await pressButton(/^Office/);

  expect(await screen.findByText('50.0 m³')).toBeOnTheScreen();
  expect(screen.getByText('Suggested capacity')).toBeOnTheScreen();
  // The load is exactly the standard size.
  expect(screen.getAllByText('2.5 kW')).toHaveLength(2);
});

test('a dimension out of range shows its error, and a restart keeps it with the valid fields', async () => {
  const { restart } = await renderNewRoom();
  await fillFields({ Width: '4,2', Length: '45' });
  expect(await screen.findByText('Enter 0.5 to 30 m')).toBeOnTheScreen();

  await restart();
  await pressButton(/^Bedroom/);

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('45');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('4.2');
});

test('a new room whose only input is half typed returns after a restart', async () => {
  const { restart } = await renderNewRoom();
  await fillFields({ Length: '0.' });

  await restart();
  await pressButton(/^Bedroom/);

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('0.');
});

test('leaving an untouched new room stores nothing', async () => {
  await renderNewRoom();
  await pressButton('Done');
  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});

test('another room starts with the same height and the next name', async () => {
  await renderNewRoom();
  await fillFields(size);
  await pressButton('Add another');

  expect(await screen.findByDisplayValue('Bedroom 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('2.5');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('');
});

test('the height is remembered after its room is gone', async () => {
  const { restart } = await renderNewRoom();
  await fillFields({ Height: '2.7' });
  await pressButton('Delete room');

  await restart();
  await pressButton('Add a room');

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('2.7');
});

test('switching the override off restores the suggested capacity', async () => {
  await renderNewRoom();
  await fillFields(size);
  const overrideSwitch = screen.getByRole('switch', { name: 'Use a different capacity' });
  fireEvent.press(overrideSwitch);
  await fillFields({ Capacity: '3.5' });
  expect(await screen.findByText('3.5 kW')).toBeOnTheScreen();

  fireEvent.press(overrideSwitch);

  expect(await screen.findByText('Suggested capacity')).toBeOnTheScreen();
});

test('a load above the largest standard size advises two units', async () => {
  await renderNewRoom();
  await chooseOption('Server');
  await fillFields({ Length: '10', Width: '6', Height: '2.5' });
  expect(await screen.findByText(/Consider two units/)).toBeOnTheScreen();
});

describe('deleting a room', () => {
  beforeEach(async () => {
    await renderSurvey({ example: 'multi-split' });
    await pressButton(/^Lounge/);
    await pressButton('Delete room');
    await openTab('Systems');
  });

  test('flags the unit that served it', async () => {
    expect(await screen.findByText('Multi-split: unit 1 has no room')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressButton('Undo');
    expect(await screen.findByLabelText(/Lounge, Wall, 3.5 kW: 8 m/)).toBeOnTheScreen();
  });
});
