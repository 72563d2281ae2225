import { randomUUID } from 'node:crypto';
import { createTestServices, type TestServices } from '../../dev/testing/createTestServices';
import {
  createBackupBytes,
  populateInstallation,
  readStoredState,
  restoreBackupBytes,
} from '../../dev/testing/installation';
import { startSeeder } from '../../dev/testing/seedApp';

jest.setTimeout(60_000);

async function createPopulatedServices(): Promise<TestServices> {
  const services = createTestServices({ createId: randomUUID });
  await populateInstallation(services);
  return services;
}

async function issueQuoteNumber(services: TestServices): Promise<number> {
  const { stores, addVisit } = await startSeeder(services);
  const visitId = await addVisit({ example: 'single-split', brands: ['Kaldera'] });
  return (await stores.sales.prepareQuotation(visitId)).quoteNumber;
}

test('a restore gives another phone the same rows and files, and none of its own', async () => {
  const source = await createPopulatedServices();
  const target = await createPopulatedServices();
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await readStoredState(target)).toEqual(await readStoredState(source));
});

test('a restore on the same phone brings back a deleted visit with its files', async () => {
  const services = createTestServices();
  const visitId = await populateInstallation(services);
  const expected = await readStoredState(services);
  const bytes = await createBackupBytes(services);
  await (await startSeeder(services)).stores.visits.getState().deleteVisit(visitId);
  await restoreBackupBytes(services, bytes);
  expect(await readStoredState(services)).toEqual(expected);
});

test('restoring a subscriber’s backup neither restarts the trial nor grants the subscription', async () => {
  const source = createTestServices();
  await (await startSeeder(source)).stores.subscription.getState().purchase('annual');
  const target = createTestServices();
  target.billing.configure({ connection: 'unreachable' });
  await startSeeder(target);
  target.clock.advanceDays(31);
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect((await startSeeder(target)).stores.subscription.getState().isReadOnly).toBe(true);
});

test('quote numbers continue from the backup on a new phone', async () => {
  const target = createTestServices({ createId: randomUUID });
  await restoreBackupBytes(target, await createBackupBytes(await createPopulatedServices()));
  expect(await issueQuoteNumber(target)).toBe(2);
});

test('a quote number issued after the backup is not issued again', async () => {
  const services = await createPopulatedServices();
  const bytes = await createBackupBytes(services);
  const issuedNumber = await issueQuoteNumber(services);
  await restoreBackupBytes(services, bytes);
  expect(await issueQuoteNumber(services)).toBe(issuedNumber + 1);
});

test('a missing file is counted and does not stop a backup', async () => {
  const services = await createPopulatedServices();
  await services.files.remove('company');
  expect(await (await startSeeder(services)).stores.backup.getState().shareBackup()).toBe(1);
});

test('a cancelled backup shares nothing and leaves no file', async () => {
  const services = await createPopulatedServices();
  const { backup } = (await startSeeder(services)).stores;
  backup.subscribe(({ progress, cancelJob }) => progress?.fraction && cancelJob());
  await expect(backup.getState().shareBackup()).rejects.toThrow('You stopped it');
  expect(services.getOutbox().sharedFiles).toEqual([]);
  expect(await services.files.listFiles('exports')).toEqual([]);
});

test('a damaged photo is found before the installer is asked', async () => {
  const bytes = Buffer.from(await createBackupBytes(await createPopulatedServices()));
  bytes.write('damaged', bytes.lastIndexOf('outside wall'));
  const services = createTestServices();
  services.filePicker.queueFile('backup.zip', bytes);
  const { backup } = (await startSeeder(services)).stores;
  await expect(backup.getState().pickBackup()).rejects.toMatchObject({ fault: 'damaged' });
  expect(services.files.listTemporaryUris()).toEqual([]);
});
