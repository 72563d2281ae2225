export interface FileReader {
  sizeBytes: number;
  /** Resolves to at most `byteCount` bytes, and to an empty array at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  seek(offsetBytes: number): void;
  close(): Promise<void>;
}

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. A `path` is relative to the documents directory, whose location changes when iOS
 * updates the app, so only paths are stored. A `uri` is absolute and valid for this launch only.
 * Writing creates missing parent directories.
 */
export interface FileStorage {
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Every file below `directoryPath`, recursively, as paths. Empty if the directory is missing. */
  listFiles(directoryPath: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  openReader(uri: string): Promise<FileReader>;
  /** Replaces an existing file. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Replaces an existing file. */
  openWriter(path: string): Promise<FileWriter>;
  /** Moves a file, such as a picker or printer result, to `path`. Rejects if `path` exists. */
  move(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Deletes a picker, printer or image result from the cache. A missing file is not an error. */
  removeTemporary(uri: string): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to `null` on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
