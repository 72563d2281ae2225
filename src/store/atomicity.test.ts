import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { createTestServices, type TestServices } from '../../dev/testing/createTestServices';
import { createFaultInjector, type FaultMode } from '../../dev/testing/faultInjection';
import {
  createBackupBytes,
  exportDatabaseBytes,
  populateInstallation,
  readStoredState,
  pickBackupBytes,
} from '../../dev/testing/installation';
import { startSeeder } from '../../dev/testing/seedApp';
import type { Stores } from './createStores';

jest.setTimeout(600_000);

/** Does the steps that write nothing, and resolves to the change, which rejects if the app reports a failure. */
type PrepareChange = (stores: Stores, services: TestServices) => Promise<() => Promise<unknown>>;

let original: { databaseBytes: Uint8Array; files: [string, Uint8Array][]; visitId: string };
let otherBackupBytes: Uint8Array;

beforeAll(async () => {
  const services = createTestServices({ createId: randomUUID });
  const visitId = await populateInstallation(services);
  original = {
    databaseBytes: await exportDatabaseBytes(services),
    files: [...services.volume.contents],
    visitId,
  };

  const otherServices = createTestServices({ createId: randomUUID });
  await populateInstallation(otherServices);
  otherBackupBytes = await createBackupBytes(otherServices);
});

async function cloneInstallation(): Promise<TestServices> {
  const services = createTestServices();
  services.database.setBytes(original.databaseBytes);
  await Promise.all(original.files.map(([key, bytes]) => services.volume.save(key, bytes)));
  return services;
}

async function runWithFault(prepareChange: PrepareChange, operationIndex: number, mode: FaultMode) {
  const services = await cloneInstallation();
  const injector = createFaultInjector(services);
  const { stores } = await startSeeder(injector.services);
  await stores.subscription.getState().refresh();
  const runChange = await prepareChange(stores, services);
  injector.arm(operationIndex, mode);
  const [{ status }] = await Promise.allSettled([runChange()]);
  await injector.closeDatabase();
  return { status, operationNames: injector.operationNames, state: await readStoredState(services) };
}

const importPrices: PrepareChange = async (stores, services) => async () => {
  services.filePicker.queueFile(
    'new.csv',
    'sku,category,cost_price\nA,material,1.50\nB,labour,40\nC,material,POA\n',
  );
  const priceImport = stores.prices.getState().createImport();
  await priceImport.getState().pickFile();
  if (!(await priceImport.getState().confirmImport())) throw new Error('The import failed');
};

const deleteVisit: PrepareChange = async (stores) => () =>
  stores.visits.getState().deleteVisit(original.visitId);

const restoreBackup: PrepareChange = async (stores, services) => {
  await pickBackupBytes(stores, services, otherBackupBytes);
  return stores.backup.getState().restoreCheckedBackup;
};

describe.each(Object.entries({ importPrices, deleteVisit, restoreBackup }))('%s', (_name, prepareChange) => {
  test.each(['error', 'kill'] as const)(
    'leaves the old state or the new, as reported, with a fault of mode %s at each operation in turn',
    async (mode) => {
      const oldState = await readStoredState(await cloneInstallation());
      const { state: newState, operationNames } = await runWithFault(prepareChange, Infinity, mode);
      expect(newState).not.toEqual(oldState);
      expect(operationNames).toContain('COMMIT');

      const inconsistentOperations: string[] = [];
      for (const [index, name] of operationNames.entries()) {
        const { status, state } = await runWithFault(prepareChange, index, mode);
        if (!dequal(state, status === 'fulfilled' ? newState : oldState))
          inconsistentOperations.push(`${index}: ${name}`);
      }
      expect(inconsistentOperations).toEqual([]);
    },
  );
});
