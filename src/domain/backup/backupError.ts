/** `damaged` covers truncation, checksum mismatches and rows that the schema rejects. */
export type BackupFault = 'foreign' | 'damaged' | 'newer' | 'unsafe_path';

/** An archive that is refused. Nothing has been changed when this is thrown. */
export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`Backup archive refused: fault=${fault}, ${detail}`, options);
  }
}
