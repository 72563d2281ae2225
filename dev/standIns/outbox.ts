import { createStore, type StoreApi } from 'zustand/vanilla';

/** A copy, because the app may delete the original after handing it over. */
export interface OutboxFile {
  name: string;
  bytes: Uint8Array;
}

export interface OutboxMail {
  recipients: string[];
  subject: string;
  body: string;
  attachments: OutboxFile[];
}

export interface SharedFile extends OutboxFile {
  mimeType: string;
}

/** Everything that the app has handed to the system, oldest first. */
export interface Outbox {
  printedHtml: string[];
  mails: OutboxMail[];
  sharedFiles: SharedFile[];
  calledNumbers: string[];
  copiedTexts: string[];
  settingsOpenCount: number;
}

export type OutboxStore = StoreApi<Outbox>;

export function createOutboxStore(): OutboxStore {
  return createStore<Outbox>(() => ({
    printedHtml: [],
    mails: [],
    sharedFiles: [],
    calledNumbers: [],
    copiedTexts: [],
    settingsOpenCount: 0,
  }));
}
