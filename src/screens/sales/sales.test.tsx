import { screen } from '@testing-library/react-native';

import { drawOnCanvas } from '../../../dev/testing/canvas';
import { renderApp } from '../../../dev/testing/renderApp';

async function openVisit(stage) {
  const app = await renderApp({
    demoData: 'prices',
    seed: (seeder) =>
      seeder.addVisit({ example: 'single-split', brands: ['Norvane', 'Kaldera', 'Tessair'], stage }),
  });
  const press = async (name, role = 'button') => app.user.press(await screen.findByRole(role, { name }));
  const openCompare = async () => {
    await press(/^Priya Raman/);
    await press('Quote', 'tab');
    await press('Compare');
  };
  const openHistory = async () => {
    await press(/^Priya Raman/);
    await press('Visit menu');
    await press(/^History/);
  };
  return { ...app, press, openCompare, openHistory };
}

const drawSignature = () => drawOnCanvas([40, 150], [120, 60], [200, 150], [320, 80]);

it('offers no incomplete variant to the customer', async () => {
  await (await openVisit('offered')).openCompare();
  expect(await screen.findByText('Not ready to offer: Tessair.')).toBeOnTheScreen();
});

it('refuses an acceptance without a signature', async () => {
  const { press, openCompare } = await openVisit('offered');
  await openCompare();
  await press('Choose Norvane and sign');
  await press('Accept');
  expect(await screen.findByText('Sign in the box to accept')).toBeOnTheScreen();
});

it('keeps the signature when its PDF fails to print', async () => {
  const { services, restart, press, openCompare, openHistory } = await openVisit('offered');
  services.configure({ isPrinterFailing: true });
  await openCompare();
  await press('Choose Norvane and sign');
  await drawSignature();
  await press('Accept');
  await screen.findByText(/The signature is saved/);
  await restart();
  await openHistory();
  expect(await screen.findByText('Norvane, £1,959.56, signed by Priya Raman')).toBeOnTheScreen();
});

it('records an acceptance by hand', async () => {
  const { press, openHistory } = await openVisit('sent');
  await openHistory();
  await press(/The customer accepted/);
  await press('Mark as accepted');
  expect(await screen.findByText('Revision 1 accepted')).toBeOnTheScreen();
});

it('records a refusal by hand', async () => {
  const { press, openHistory } = await openVisit('sent');
  await openHistory();
  await press(/The customer declined/);
  await press('Mark as declined');
  expect(await screen.findByText('Revision 1 declined')).toBeOnTheScreen();
});
