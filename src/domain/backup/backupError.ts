import { UserFacingError } from '../errors';

const faultMessages = {
  foreign: 'This file is not a Lineset backup. Choose a file whose name starts with “Lineset backup”.',
  damaged: 'This backup is incomplete or damaged. Download it again, or choose another.',
  newer: 'This backup was made by a newer version of Lineset. Update the app, then try again.',
  unsafe_path: 'This backup names files outside Lineset’s own storage, so it cannot be trusted.',
};

/** An archive that is refused. `detail` is the technical reason. */
export class BackupError extends UserFacingError {
  constructor(
    readonly fault: keyof typeof faultMessages,
    readonly detail: string,
    options?: ErrorOptions,
  ) {
    super(faultMessages[fault], options);
  }
}
