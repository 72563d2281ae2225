import { randomUUID } from 'expo-crypto';

import type { Billing } from '../billing';
import { createBundledMapSnapshot } from '../map/bundledMapSnapshot';
import { downloadMapArchive } from '../map/mapAsset';
import type { Services } from '../services';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { HtmlPreview } from './HtmlPreview';
import { imageProcessor } from './imageProcessor';
import { locator } from './locator';
import { mailer } from './mailer';
import { printer } from './printer';
import { sharer } from './sharer';
import { openSqlConnection } from './sqlConnection';

/** The phone's services. Expo has no billing module, so the entry point chooses `billing`. */
export function createExpoServices(billing: Billing): Services {
  return {
    openDatabase: openSqlConnection,
    createId: randomUUID,
    clock: { getTime: Date.now },
    device,
    files: fileStorage,
    filePicker,
    camera,
    images: imageProcessor,
    locator,
    printer,
    mailer,
    sharer,
    mapSnapshot: createBundledMapSnapshot(async () => fileStorage.readBytes(await downloadMapArchive())),
    billing,
    views: { HtmlPreview, DatePicker },
  };
}
