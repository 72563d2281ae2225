import type { IdGenerator } from '../domain/visit/types';
import type { Billing } from './billing';
import type { Clock, Device, Locator } from './device';
import type { FilePicker, FileStorage } from './files';
import type { Camera, ImageProcessor } from './images';
import type { MapSnapshot } from './mapSnapshot';
import type { Mailer, Printer, Sharer } from './output';
import type { SqlConnection } from './sql';
import type { NativeViews } from './views';

/** Everything that the app needs from the phone. The entry point hands it to `App`. */
export interface Services {
  openDatabase: () => Promise<SqlConnection>;
  createId: IdGenerator;
  clock: Clock;
  device: Device;
  files: FileStorage;
  filePicker: FilePicker;
  camera: Camera;
  images: ImageProcessor;
  locator: Locator;
  printer: Printer;
  mailer: Mailer;
  sharer: Sharer;
  mapSnapshot: MapSnapshot;
  billing: Billing;
  views: NativeViews;
}
