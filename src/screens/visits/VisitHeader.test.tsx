import { fireEvent, screen } from '@testing-library/react-native';

import type { VisitSeed } from '../../../dev/demo/seeder';
import { renderApp } from '../../../dev/testing/renderApp';

async function openVisit(seed: VisitSeed = {}) {
  const app = await renderApp({ seed: (seeder) => seeder.addVisit(seed) });
  await app.user.press(await screen.findByText('Priya Raman'));
  await screen.findByLabelText('Visit menu');
  return app;
}

function chooseMenuItem(title: string): void {
  fireEvent.press(screen.getByLabelText('Visit menu'));
  fireEvent.press(screen.getByText(title));
}

describe('the checklist', () => {
  test('counts a finished survey as complete', async () => {
    await openVisit({ example: 'multi-split' });
    expect(screen.getByLabelText('Survey checklist, 6 of 6 done')).toBeOnTheScreen();
  });

  test('leads from an open item to its field', async () => {
    const { user } = await openVisit({ details: { siteAddress: '' } });
    await user.press(screen.getByLabelText('Survey checklist, 0 of 6 done'));
    await user.press(screen.getByText('Add the address'));
    expect(await screen.findByLabelText('Site address')).toBeOnTheScreen();
  });
});

test('calls the customer', async () => {
  const { services } = await openVisit();
  chooseMenuItem('Call 07700 900412');
  expect(services.getOutbox().calledNumbers).toEqual(['07700 900412']);
});

test('shows the customer’s requirements', async () => {
  await openVisit({ details: { requirements: 'Quiet at night' } });
  chooseMenuItem('Details and requirements');
  expect(screen.getByText('Quiet at night')).toBeOnTheScreen();
});

test('an edit reaches the header and survives a restart', async () => {
  const { user, restart } = await openVisit();
  chooseMenuItem('Edit visit');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Priya Shah');
  await user.press(screen.getByText('Save'));
  await screen.findByText('Priya Shah');
  await restart();
  expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
});

test('an edit that fails to save stays in its form', async () => {
  const { user, services } = await openVisit();
  chooseMenuItem('Edit visit');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Priya Shah');
  services.configure({ isDiskFull: true });
  await user.press(screen.getByText('Save'));
  await screen.findByText('Your changes are not saved yet');
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Priya Shah');
});

test('a duplicate has the survey under the new customer, and leads back to Home', async () => {
  const { user } = await openVisit({ example: 'multi-split' });
  chooseMenuItem('Duplicate visit');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Tom Hartley');
  await user.press(screen.getByText('Start survey'));
  await screen.findByLabelText('Visit menu');
  await user.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText(/^Tom Hartley.*Multi-split, 3 rooms/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Priya Raman.*Multi-split, 3 rooms/)).toBeOnTheScreen();
});

describe('deleting', () => {
  test('removes the visit once confirmed', async () => {
    const { user } = await openVisit();
    chooseMenuItem('Delete visit');
    await user.press(await screen.findByText('Delete'));
    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  });

  test('keeps the visit when cancelled', async () => {
    const { user, restart } = await openVisit();
    chooseMenuItem('Delete visit');
    await user.press(await screen.findByText('Cancel'));
    await restart();
    expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const { user, services } = await openVisit();
    services.configure({ isDiskFull: true });
    chooseMenuItem('Delete visit');
    await user.press(await screen.findByText('Delete'));
    expect(await screen.findByText('The visit was not deleted')).toBeOnTheScreen();
  });
});
