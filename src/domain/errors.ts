/** An error whose `message` is written for the installer and can be shown as it is. */
export class UserFacingError extends Error {}

/** The innermost cause. The query builder wraps SQLite's errors in one that quotes the whole statement. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

/** One sentence for the installer that names the cause of a failure. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const message = getRootMessage(error);
  if (/disk is full|ENOSPC|SQLITE_FULL|no space|enough space|out of space/i.test(message)) {
    return 'The phone’s storage is full. Free some space, then try again.';
  }
  return `The phone reported: ${message}`;
}
