import { roomTypeLabels } from '../../src/domain/labels';
import type { Room } from '../../src/domain/survey/types';
import { FormScope } from './FormScope';

export class RoomEditorPage extends FormScope {
  /** Enters the type and size of `room`, and leaves the suggested name. */
  async enterRoom(room: Room): Promise<void> {
    await this.choose(roomTypeLabels[room.type].replace(' room', ''));
    await this.fillMetres('Length', room.lengthMm);
    await this.fillMetres('Width', room.widthMm);
    await this.fillMetres('Height', room.heightMm);
  }

  async addCopies(copyCount: number): Promise<void> {
    await this.press(/^Copy this room/);
    await this.fill('Number of copies', String(copyCount));
    await this.press('Add copies');
  }
}
