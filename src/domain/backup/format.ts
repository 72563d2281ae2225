/** The backup archive's layout. docs/data.md describes it. */
import { z } from 'zod';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'lineset-backup.json';
export const INDEX_ENTRY_NAME = 'index.json';
export const FILE_ENTRY_PREFIX = 'files/';
/** The limit for what is read into memory whole: a JSON entry, or the zip's central directory. */
export const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;

export const CHUNK_SIZE_BYTES = 256 * 1024;

const countSchema = z.number().int().nonnegative();

/** The fields that every format version keeps, so that any release can recognize a newer archive. */
export const versionsSchema = z.object({
  formatVersion: z.number().int().positive(),
  schemaVersion: z.number().int().positive(),
});

export const manifestSchema = versionsSchema.extend({
  createdAt: countSchema,
  lastQuoteNumber: countSchema,
  contents: z.object({
    companyName: z.string(),
    visitCount: countSchema,
    photoCount: countSchema,
    drawingCount: countSchema,
    documentCount: countSchema,
    priceItemCount: countSchema,
  }),
});

/** Zip entry names have no checksum, so the entries are also listed in an entry that has one. */
export const indexSchema = z.object({ pageNames: z.array(z.string()), filePaths: z.array(z.string()) });

export const tablePageSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type TablePage = z.infer<typeof tablePageSchema>;

/** Receives a fraction from 0 to 1. It is awaited, so it can let the screen update, or reject to cancel. */
export type ReportProgress = (fraction: number) => Promise<void>;
