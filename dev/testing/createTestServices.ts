import type { Clock, Device } from '../../src/services/device';
import type { FilePicker } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import { applyDatabaseSettings } from '../standIns/database';
import { createDevice, createLocator } from '../standIns/device';
import { createFakeBilling, type FakeBilling } from '../standIns/fakeBilling';
import { applyMapSettings, createFakeMapSnapshot } from '../standIns/fakeMapSnapshot';
import { createFileStorage, type StandInFileStorage } from '../standIns/fileStorage';
import { createOutboxStore, type Outbox, type OutboxStore } from '../standIns/outbox';
import { createMailer, createPrinter, createSharer } from '../standIns/output';
import { createSettingsStore, type StandInSettings } from '../standIns/settings';
import { createMemoryVolume, type MemoryVolume } from './memoryVolume';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createTestCamera, createTestImageProcessor, type TestCamera } from './testImages';
import { testViews } from './testViews';

/** Noon on 15 June 2026, local time. */
const TEST_START_TIME = new Date(2026, 5, 15, 12).getTime();

const DAY_MS = 24 * 60 * 60 * 1000;

/** Stands still until a test moves it. */
interface TestClock extends Clock {
  setTime(time: number): void;
  advanceDays(dayCount: number): void;
}

interface TestFilePicker extends FilePicker {
  /** The result of the next `pickFile`. With nothing queued, the user cancels. */
  queueFile(name: string, content: string | Uint8Array): void;
}

interface TestDevice extends Device {
  setForeground(isForeground: boolean): void;
}

export interface TestServices extends Services {
  clock: TestClock;
  device: TestDevice;
  files: StandInFileStorage;
  filePicker: TestFilePicker;
  camera: TestCamera;
  billing: FakeBilling;
  volume: MemoryVolume;
  database: TestDatabase;
  configure(changes: Partial<StandInSettings>): void;
  getOutbox(): Outbox;
}

function createTestClock(): TestClock {
  let currentTime = TEST_START_TIME;
  return {
    getTime: () => currentTime,
    setTime: (time) => void (currentTime = time),
    advanceDays: (dayCount) => void (currentTime += dayCount * DAY_MS),
  };
}

function createTestFilePicker(files: StandInFileStorage): TestFilePicker {
  const queuedFiles: { name: string; content: string | Uint8Array }[] = [];
  return {
    queueFile: (name, content) => void queuedFiles.push({ name, content }),
    async pickFile() {
      const file = queuedFiles.shift();
      if (!file) return null;
      // The real picker's cache copy does not keep the file's name.
      const uri = await files.writeTemporary('picked', file.content);
      return { uri, name: file.name, sizeBytes: Buffer.byteLength(file.content) };
    },
  };
}

function createTestDevice(outbox: OutboxStore): TestDevice {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    ...createDevice(outbox, (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }),
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
  };
}

/** One simulated phone. Starting the app again with the same services simulates a restart. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const settings = createSettingsStore();
  const outbox = createOutboxStore();
  const volume = createMemoryVolume();
  const files = createFileStorage(volume, settings);
  const context = { files, settings, outbox };
  const database = createTestDatabase();
  const clock = createTestClock();
  let idCount = 0;

  return {
    openDatabase: async () => applyDatabaseSettings(await database.open(), settings),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    clock,
    device: createTestDevice(outbox),
    files,
    filePicker: createTestFilePicker(files),
    camera: createTestCamera(context),
    images: createTestImageProcessor(context),
    locator: createLocator(settings),
    printer: createPrinter(context),
    mailer: createMailer(context),
    sharer: createSharer(context),
    mapSnapshot: applyMapSettings(createFakeMapSnapshot(), settings),
    billing: createFakeBilling({ getTime: clock.getTime }),
    views: testViews,
    volume,
    database,
    configure: (changes) => settings.setState(changes),
    getOutbox: () => outbox.getState(),
    ...overrides,
  };
}
