import { screen } from '@testing-library/react-native';

import { buildRoom, buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import {
  chooseOption,
  fillFields,
  openSystem,
  openTab,
  pressButton,
  renderSurvey,
} from '../../../dev/testing/survey';

const unpoweredSystem = buildSystem('single', [buildUnit('Lounge')], {
  electrics: { supply: '', cableMm: null, hasIsolator: true, notes: '' },
});

test('electrics are saved as they are entered', async () => {
  const { restart, user } = await renderSurvey({ example: 'single-split' });
  await openTab('Electrics');
  await chooseOption('Sub-board');
  await fillFields({ 'Cable run': '12.5' });
  await user.press(screen.getByRole('switch', { name: 'Isolator' }));

  await restart();
  await openTab('Electrics');

  expect(await screen.findByLabelText('Supply')).toHaveDisplayValue('Sub-board');
  expect(screen.getByLabelText('Cable run')).toHaveDisplayValue('12.5');
  expect(screen.getByRole('switch', { name: 'Isolator' })).not.toBeChecked();
});

test('an edit on the Drainage tab reaches the System Editor', async () => {
  await renderSurvey({ example: 'single-split' });
  await openTab('Drainage');
  await chooseOption('Pump');
  await fillFields({ 'Drain length': '4.5' });

  await openSystem('Single-split');

  await screen.findByLabelText('Pipe route');
  expect(screen.getByLabelText('Drain length')).toHaveDisplayValue('4.5');
  expect(screen.getByRole('radio', { name: 'Pump' })).toBeChecked();
});

test('an edit in the System Editor reaches a Drainage tab that is already mounted', async () => {
  await renderSurvey({ example: 'single-split' });
  await openTab('Drainage');
  await openSystem('Single-split');
  await screen.findByLabelText('Pipe route');
  await fillFields({ 'Drain length': '9' });

  await pressButton('Done');
  await openTab('Drainage');

  expect(await screen.findByDisplayValue('9')).toBeOnTheScreen();
});

test('the next step opens the same tab again after the installer has left it', async () => {
  await renderSurvey({
    edit: (visit) => ({ ...visit, rooms: [buildRoom('Lounge')], systems: [unpoweredSystem] }),
  });
  await pressButton('Next: electrics');
  await screen.findByLabelText('Supply');
  await openTab('Rooms');

  await pressButton('Next: electrics');

  expect(await screen.findByLabelText('Supply')).toBeOnTheScreen();
});

describe('notes', () => {
  const text = '3/8" pipe, run <5 m';

  async function renderNewNote() {
    const app = await renderSurvey();
    await openTab('Notes');
    await pressButton('Add a note');
    return app;
  }

  test('a note is saved under its kind before its sheet is closed', async () => {
    const { restart } = await renderNewNote();
    await fillFields({ Note: text });
    await screen.findByText(text, { includeHiddenElements: true });
    await chooseOption('Access');

    await restart();
    await openTab('Notes');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Access' })).toBeOnTheScreen();
  });

  test('a blank note is not stored', async () => {
    await renderNewNote();
    await fillFields({ Note: '  ' });
    await pressButton('Done');
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('deleting a note can be undone', async () => {
    await renderNewNote();
    await fillFields({ Note: text });
    await screen.findByText(text, { includeHiddenElements: true });
    await pressButton('Delete');
    await screen.findByText('No notes yet');
    await pressButton('Undo');
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
