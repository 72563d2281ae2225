import { isDeepStrictEqual } from 'node:util';

import { type CaseName, loadSurveyCase } from '../../dev/fixtures/quoteCases';
import type { Electrics, Room } from '../../src/domain/survey/types';
import { FormScope } from './FormScope';
import { RoomEditorPage } from './RoomEditorPage';
import { SystemEditorPage } from './SystemEditorPage';

/** The survey tabs of a visit, and the editors that they open. */
export class SurveyPage extends FormScope {
  readonly roomEditor = new RoomEditorPage(this.page);
  readonly systemEditor = new SystemEditorPage(this.page);

  /** Enters a worked example, from the empty Rooms tab to the Quote tab. Rooms keep their suggested names. */
  async enterSurvey(caseName: CaseName): Promise<void> {
    const { rooms, systems } = loadSurveyCase(caseName).survey;
    await this.enterRooms(rooms);
    await this.press('Next: system');
    await this.systemEditor.enterSystem(systems[0]);
    await this.press('Next: electrics');
    await this.enterElectrics(systems[0].electrics);
    await this.press('Next: quote');
  }

  /** Starts on the Rooms tab and ends in the Room Editor. */
  async enterRooms(rooms: readonly Room[]): Promise<void> {
    const measurements = rooms.map(({ id, name, ...rest }) => rest);
    const isRepeated =
      rooms.length > 1 && measurements.every((room) => isDeepStrictEqual(room, measurements[0]));
    for (const [index, room] of (isRepeated ? rooms.slice(0, 1) : rooms).entries()) {
      await this.press(index === 0 ? 'Add a room' : 'Add another');
      await this.roomEditor.enterRoom(room);
    }
    if (isRepeated) await this.roomEditor.addCopies(rooms.length - 1);
  }

  /** On the Electrics tab of a visit with one system. */
  async enterElectrics({ supply, cableMm, hasIsolator }: Electrics): Promise<void> {
    await this.choose(supply);
    await this.fillMetres('Cable run', cableMm);
    await this.setSwitch('Isolator', hasIsolator);
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Opens the System Editor of the system whose name starts with `name`, from any tab. */
  async openSystem(name: string): Promise<void> {
    await this.openTab('Systems');
    await this.page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  }
}
