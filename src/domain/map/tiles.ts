import type { Point } from '../media/types';

export type Coordinates = [longitude: number, latitude: number];

/** A world-wide grid of square tiles, counted east from 180° W and south from 90° N. */
export interface TileLayer {
  name: string;
  tileDegrees: number;
  /** Tile coordinates are integers from 0 to `extent`. */
  extent: number;
}

export const areaLayer: TileLayer = { name: 'area', tileDegrees: 5, extent: 2500 };
export const regionLayer: TileLayer = { name: 'region', tileDegrees: 20, extent: 800 };

interface TileAddress {
  layer: TileLayer;
  column: number;
  row: number;
}

/** The JSON of one tile. A point list is flat, and each `x, y` is relative to the pair before it. */
export interface Tile {
  landRings: number[][];
  borderLines: number[][];
  placePoints: number[];
  placeNames: string[];
  /** See `encodePopulation`. */
  placePopulations: number[];
}

/** Resolves a name from `getTileName`. A tile with no land and no places is absent. */
export type TileSource = (names: string[]) => Record<string, Tile>;

const POPULATION_STEP = 1.25;

export function encodePopulation(population: number): number {
  return Math.round(Math.log(Math.max(population, 1)) / Math.log(POPULATION_STEP));
}

export function decodePopulation(code: number): number {
  return POPULATION_STEP ** code;
}

export function encodePoints(points: readonly Point[]): number[] {
  return points.flatMap(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return [x - previousX, y - previousY];
  });
}

export function decodePoints(deltas: readonly number[]): Point[] {
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    points.push([x, y]);
  }
  return points;
}

/** `column` may lie beyond the antimeridian, and wraps. */
export function getTileName({ layer, column, row }: TileAddress): string {
  const columnCount = 360 / layer.tileDegrees;
  return `${layer.name}/${(column + columnCount) % columnCount}-${row}`;
}

export function getCoordinates({ layer, column, row }: TileAddress, point: Point): Coordinates {
  return [
    (column + point[0] / layer.extent) * layer.tileDegrees - 180,
    90 - (row + point[1] / layer.extent) * layer.tileDegrees,
  ];
}

/** The tiles that cover a box. Its longitudes may exceed ±180°. */
export function listTiles(layer: TileLayer, northWest: Coordinates, southEast: Coordinates): TileAddress[] {
  const getColumn = (longitude: number): number => Math.floor((longitude + 180) / layer.tileDegrees);
  const getRow = (latitude: number): number => Math.floor((90 - latitude) / layer.tileDegrees);
  const addresses: TileAddress[] = [];
  for (let column = getColumn(northWest[0]); column <= getColumn(southEast[0]); column++) {
    for (let row = getRow(northWest[1]); row <= getRow(southEast[1]); row++) {
      addresses.push({ layer, column, row });
    }
  }
  return addresses;
}
