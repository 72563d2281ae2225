import { BackupError } from './backupError';

const STORED_PATH_PATTERN = /^(visits|company)\//;

/** Paths become URIs, in which a percent-encoded dot or separator also navigates. */
function isPlainSegment(segment: string): boolean {
  return !/^(\.|%2e){0,2}$|[\\\u0000-\u001f]|%2f|%5c|^[a-z]:/i.test(segment);
}

export function assertRelativePath(path: string): void {
  if (!path.split('/').every(isPlainSegment)) throw new BackupError('unsafe_path', `path=${path}`);
}

/** Throws unless `path` is inside one of the directories that hold stored files. */
export function assertStoredPath(path: string): void {
  assertRelativePath(path);
  if (!STORED_PATH_PATTERN.test(path)) throw new BackupError('unsafe_path', `path=${path}`);
}
