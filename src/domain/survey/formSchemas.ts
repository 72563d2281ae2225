import { z } from 'zod';

import {
  type FormSchema,
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatFieldValue,
} from '../fieldSchemas';
import { MILLI } from '../numbers';
import type { Electrics, IndoorUnit, Room } from './types';

const MILLI_DECIMAL_COUNT = 3;

type OptionalNumberSchema = FormSchema<number | null>;

function createMilliSchema(min: number, max: number, suffix: string): OptionalNumberSchema {
  const range = { decimalCount: MILLI_DECIMAL_COUNT, min: min * MILLI, max: max * MILLI, suffix };
  return createOptionalDecimalSchema(range);
}

function createCountSchema(max: number): OptionalNumberSchema {
  return createOptionalDecimalSchema({ decimalCount: 0, min: 0, max });
}

function formatMilli(value: number | null): string {
  return formatFieldValue(value, MILLI_DECIMAL_COUNT);
}

const textSchema = z.string().trim();
const dimensionSchema = createMilliSchema(0.5, 30, ' m');
const capacitySchema = createMilliSchema(0.5, 100, ' kW');
const pipeRunSchema = createMilliSchema(0.1, 300, ' m');
const lengthSchema = createMilliSchema(0, 300, ' m');

export const roomSchema = z.object({
  name: textSchema.min(1, 'Enter a name'),
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema,
  heightMm: dimensionSchema,
  overrideW: capacitySchema,
});

export function getRoomFields(room: Room): z.input<typeof roomSchema> {
  return {
    name: room.name,
    lengthMm: formatMilli(room.lengthMm),
    widthMm: formatMilli(room.widthMm),
    heightMm: formatMilli(room.heightMm),
    overrideW: formatMilli(room.overrideW),
  };
}

export const roomCopySchema = z.object({
  copyCount: createDecimalSchema({ decimalCount: 0, min: 1, max: 30 }),
});

export const outdoorSchema = z.object({ outdoorPosition: textSchema });

export const drainSchema = z.object({ drainMm: lengthSchema });

export function getDrainFields(unit: IndoorUnit): z.input<typeof drainSchema> {
  return { drainMm: formatMilli(unit.drainMm) };
}

/** `heightDifferenceMm` is a magnitude here, because a decimal keypad has no minus key. */
export const unitSchema = drainSchema.extend({
  routeLengthMm: pipeRunSchema,
  heightDifferenceMm: createMilliSchema(0, 150, ' m'),
  trunkingMm: lengthSchema,
  ductLengthMm: lengthSchema,
  ventCount: createCountSchema(50),
  plenumCount: createCountSchema(20),
  accessNote: textSchema,
  overrideW: capacitySchema,
});

export type HeightDirection = 'above' | 'below';

/** `null` when `heightDifferenceMm` has no sign. */
export function getHeightDirection(heightDifferenceMm: number | null): HeightDirection | null {
  if (!heightDifferenceMm) return null;
  return heightDifferenceMm > 0 ? 'above' : 'below';
}

export function applyHeightDirection(heightMm: number | null, direction: HeightDirection): number | null {
  if (!heightMm) return heightMm;
  return direction === 'above' ? Math.abs(heightMm) : -Math.abs(heightMm);
}

export function getUnitFields(unit: IndoorUnit): z.input<typeof unitSchema> {
  return {
    ...getDrainFields(unit),
    routeLengthMm: formatMilli(unit.routeLengthMm),
    heightDifferenceMm: formatMilli(applyHeightDirection(unit.heightDifferenceMm, 'above')),
    trunkingMm: formatMilli(unit.trunkingMm),
    ductLengthMm: formatMilli(unit.ductLengthMm),
    ventCount: formatFieldValue(unit.ventCount, 0),
    plenumCount: formatFieldValue(unit.plenumCount, 0),
    accessNote: unit.accessNote,
    overrideW: formatMilli(unit.overrideW),
  };
}

/** The main, or one spacing between joints. */
export const trunkRunSchema = z.object({ lengthMm: pipeRunSchema });

export function getTrunkRunFields(lengthMm: number | null): z.input<typeof trunkRunSchema> {
  return { lengthMm: formatMilli(lengthMm) };
}

export const electricsSchema = z.object({ supply: textSchema, cableMm: lengthSchema, notes: textSchema });

export function getElectricsFields({ supply, cableMm, notes }: Electrics): z.input<typeof electricsSchema> {
  return { supply, cableMm: formatMilli(cableMm), notes };
}

export const noteSchema = z.object({ text: textSchema });
