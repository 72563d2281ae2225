import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function pressButton(text: string): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

async function openNewVisit() {
  const app = await renderApp();
  await pressButton('New visit');
  fillField('Customer name', 'Priya Raman');
  return app;
}

async function startSurvey(): Promise<void> {
  await pressButton('Start survey');
  await screen.findByLabelText('Visit menu');
}

describe('saving', () => {
  test('opens the new visit on its Rooms tab', async () => {
    await openNewVisit();
    await startSurvey();
    expect(screen.getByLabelText('Rooms')).toBeSelected();
  });

  test('lists the visit on Home with the chosen date', async () => {
    const { user } = await openNewVisit();
    await pressButton('Visit date');
    fireEvent(screen.getByTestId('date-picker'), 'change', '2026-07-01');
    await startSurvey();
    await user.press(screen.getByLabelText('Back'));
    expect(await screen.findByText('1 Jul · No rooms yet')).toBeOnTheScreen();
  });

  test('creates one visit on a double tap', async () => {
    const { restart } = await openNewVisit();
    fireEvent.press(screen.getByText('Start survey'));
    await startSurvey();
    await restart();
    expect(await screen.findAllByText('Priya Raman')).toHaveLength(1);
  });

  test.each([
    ['Customer name', ' ', 'Enter the customer’s name'],
    ['E-mail', 'priya@example', 'Enter an address like name@example.com'],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    await openNewVisit();
    fillField(label, text);
    await pressButton('Start survey');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Visit menu')).not.toBeOnTheScreen();
  });

  test('keeps the input when the disk is full, and succeeds on a retry', async () => {
    const { services } = await openNewVisit();
    services.configure({ isDiskFull: true });
    await pressButton('Start survey');
    await screen.findByText('The visit was not saved');
    services.configure({ isDiskFull: false });
    await startSurvey();
    expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a kill, with its pin', async () => {
    const { restart } = await openNewVisit();
    await pressButton('Pin location');
    await screen.findByText('Location pinned');
    await restart();
    await pressButton('New visit');
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Priya Raman');
    expect(screen.getByText('Location pinned')).toBeOnTheScreen();
  });

  test('is cleared by saving', async () => {
    const { restart } = await openNewVisit();
    await startSurvey();
    await restart();
    await pressButton('New visit');
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('');
  });

  test('is kept when closing is cancelled', async () => {
    const { user } = await openNewVisit();
    await user.press(screen.getByLabelText('Close'));
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('Priya Raman');
  });

  test('is cleared when closing is confirmed', async () => {
    const { user } = await openNewVisit();
    await user.press(screen.getByLabelText('Close'));
    await pressButton('Discard');
    await screen.findByText('No visits yet');
    await pressButton('New visit');
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('');
  });
});

describe('Pin location', () => {
  test('shows the accuracy', async () => {
    await openNewVisit();
    await pressButton('Pin location');
    expect(await screen.findByText(/Accurate to 8 m/)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const { user } = await openNewVisit();
    await pressButton('Pin location');
    await user.press(await screen.findByLabelText('Remove pin'));
    expect(screen.getByText('Pin location')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Lineset is not allowed to use your location'],
    ['switched_off', 'Location is switched off on this phone'],
    ['timed_out', 'No location was found in time'],
  ] as const)('explains the outcome %s', async (locationOutcome, expectedTitle) => {
    const { services } = await openNewVisit();
    services.configure({ locationOutcome });
    await pressButton('Pin location');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('The site address is used instead.')).toBeOnTheScreen();
  });

  test('leads to the phone’s settings when denied', async () => {
    const { services } = await openNewVisit();
    services.configure({ locationOutcome: 'denied' });
    await pressButton('Pin location');
    await pressButton('Settings');
    await waitFor(() => expect(services.getOutbox().settingsOpenCount).toBe(1));
  });
});
