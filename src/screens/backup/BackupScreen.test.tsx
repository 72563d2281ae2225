import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createBackupBytes, populateInstallation } from '../../../dev/testing/installation';
import { renderApp } from '../../../dev/testing/renderApp';

async function openBackupScreen() {
  const app = await renderApp({ seed: (seeder) => seeder.addVisit() });
  const press = async (name: string | RegExp) => app.user.press(await screen.findByRole('button', { name }));
  await press('Settings');
  await press(/Backup and restore/);
  return { ...app, press };
}

async function openRestoreScreen() {
  const source = createTestServices();
  await populateInstallation(source);
  const app = await openBackupScreen();
  app.services.filePicker.queueFile('backup.zip', await createBackupBytes(source));
  await app.press('Restore from a backup');
  return app;
}

test('Settings shows the date of a backup that was saved', async () => {
  const { press, restart } = await openBackupScreen();
  await press('Make a backup');
  await press('Yes, saved');
  await screen.findByText('Today');
  await restart();
  await press('Settings');
  expect(await screen.findByText('Last backup 15 June 2026')).toBeOnTheScreen();
});

test('a backup that was not saved is not recorded', async () => {
  const { press } = await openBackupScreen();
  await press('Make a backup');
  await press('Not yet');
  expect(await screen.findByText('None yet')).toBeOnTheScreen();
});

test('a full disk is named as the reason that a backup failed', async () => {
  const { press, services } = await openBackupScreen();
  services.configure({ isDiskFull: true });
  await press('Make a backup');
  expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
});

test('a file that is not a backup is refused', async () => {
  const { press, services } = await openBackupScreen();
  services.filePicker.queueFile('prices.csv', 'sku,category,cost_price');
  await press('Restore from a backup');
  expect(await screen.findByRole('alert')).toHaveTextContent(/not a Lineset backup/);
});

test('a restore says what the backup holds, asks, and shows its visits', async () => {
  const { press } = await openRestoreScreen();
  expect(await screen.findByText('2 visits')).toBeOnTheScreen();
  await press('Restore this backup');
  await press('Replace');
  await press('Show visits');
  expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('declining a restore keeps the visits', async () => {
  const { press, restart } = await openRestoreScreen();
  await press('Restore this backup');
  await press('Cancel');
  await restart();
  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});
