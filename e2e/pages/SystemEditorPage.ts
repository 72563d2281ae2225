import { isDeepStrictEqual } from 'node:util';

import { systemTypeLabels } from '../../src/domain/labels';
import { indoorUnitShortLabels } from '../../src/domain/survey/descriptions';
import type { IndoorUnit, System } from '../../src/domain/survey/types';
import { FormScope } from './FormScope';

function areAllEqual(values: readonly unknown[]): boolean {
  return values.every((value) => isDeepStrictEqual(value, values[0]));
}

export class SystemEditorPage extends FormScope {
  /** Fills in a new system, whose units already serve the rooms in order. */
  async enterSystem(system: System): Promise<void> {
    await this.choose(systemTypeLabels[system.type], 'System type');
    await this.choose(system.outdoorPosition);
    if (system.type === 'vrf') await this.enterTrunk(system);
    await this.enterUnits(system);
  }

  /** Shows the form of the unit at `unitNumber`, counted from 1. A system's only unit is always shown. */
  async expandUnit(unitNumber: number): Promise<void> {
    const header = this.page.getByRole('button', { name: new RegExp(`^${unitNumber}\\. `) });
    if ((await header.getAttribute('aria-expanded')) !== 'true') await header.click();
  }

  private async enterTrunk({ mainLengthMm, jointSpacingsMm }: System): Promise<void> {
    await this.fillMetres('Main', mainLengthMm);
    const isRepeated = jointSpacingsMm.length > 1 && areAllEqual(jointSpacingsMm);
    for (const [index, lengthMm] of (isRepeated ? jointSpacingsMm.slice(0, 1) : jointSpacingsMm).entries()) {
      await this.fillMetres(`Joint ${index + 1} to ${index + 2}`, lengthMm);
    }
    if (isRepeated) await this.press('Same spacing for the rest');
  }

  private async enterUnits({ type, indoorUnits }: System): Promise<void> {
    const isRepeated =
      indoorUnits.length > 1 && areAllEqual(indoorUnits.map(({ id, roomIds, ...rest }) => rest));
    for (const [index, unit] of (isRepeated ? indoorUnits.slice(0, 1) : indoorUnits).entries()) {
      if (index > 0) await this.press('Next unit');
      if (type !== 'ducted') await this.choose(indoorUnitShortLabels[unit.unitType], 'Unit type');
      await this.enterMeasurements(unit);
    }
    if (isRepeated) await this.press('Apply to all');
  }

  private async enterMeasurements(unit: IndoorUnit): Promise<void> {
    const heightMm = unit.heightDifferenceMm ?? 0;
    await this.fillMetres('Pipe route', unit.routeLengthMm);
    await this.fillMetres('Trunking', unit.trunkingMm);
    await this.fillMetres('Height difference', Math.abs(heightMm));
    await this.choose(heightMm < 0 ? 'Below' : 'Above');
    await this.fillMetres('Drain length', unit.drainMm);
    await this.choose(unit.condensate === 'pump' ? 'Pump' : 'Gravity');
    if (unit.unitType !== 'ducted') return;
    await this.fillMetres('Ducting', unit.ductLengthMm);
    await this.fill('Vents', String(unit.ventCount));
    await this.fill('Plenums', String(unit.plenumCount));
  }
}
