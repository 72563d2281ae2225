import { geoMercator } from 'd3-geo';

import { buildPolylinePath, formatPoint, getMidpoint } from '../media/shapes';
import type { CanvasSize, Point } from '../media/types';
import {
  type Coordinates,
  decodePoints,
  decodePopulation,
  getCoordinates,
  getTileName,
  listTiles,
  type TileLayer,
  type TileSource,
} from './tiles';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface MapFrame extends CanvasSize {
  layer: TileLayer;
  widthKm: number;
}

export interface Place {
  name: string;
  population: number;
  position: Point;
}

/** What a frame shows, in its pixels. */
export interface MapView {
  landPath: string;
  borderPath: string;
  /** Most populous first. */
  places: Place[];
}

/** Rounds the corners of a ring, except those on a tile's edge, which must meet the next tile. */
function buildRingPath(vertices: readonly { position: Point; isOnEdge: boolean }[]): string {
  let start = '';
  const segments = vertices.map(({ position, isOnEdge }, index) => {
    const next = vertices[(index + 1) % vertices.length]?.position ?? position;
    // Each segment ends halfway to the next vertex, so the ring starts where the last one ends.
    start = formatPoint(getMidpoint(position, next));
    return `${isOnEdge ? 'L' : 'Q'}${formatPoint(position)} ${start}`;
  });
  return `M${start}${segments.join('')}Z`;
}

/** Projects the tiles around `centre`, with north up and a true scale at `centre`. */
export function createMapView(centre: Coordinates, frame: MapFrame, readTiles: TileSource): MapView {
  const { layer, width, height, widthKm } = frame;
  const [longitude, latitude] = centre;
  const scale = (width / widthKm) * EARTH_RADIUS_KM * Math.cos(latitude * RADIANS_PER_DEGREE);
  const projection = geoMercator()
    .rotate([-longitude, 0])
    .center([0, latitude])
    .scale(scale)
    .translate([width / 2, height / 2]);
  const halfWidthDegrees = width / 2 / scale / RADIANS_PER_DEGREE;
  const getLatitude = (y: number): number => projection.invert?.([0, y])?.[1] ?? latitude;
  const northWest: Coordinates = [longitude - halfWidthDegrees, getLatitude(0)];
  const southEast: Coordinates = [longitude + halfWidthDegrees, getLatitude(height)];

  const addresses = listTiles(layer, northWest, southEast);
  const tiles = readTiles(addresses.map(getTileName));
  const view: MapView = { landPath: '', borderPath: '', places: [] };

  for (const address of addresses) {
    const tile = tiles[getTileName(address)];
    if (!tile) continue;
    const project = (point: Point): Point => projection(getCoordinates(address, point)) ?? [0, 0];
    const isOnEdge = ([x, y]: Point): boolean => x % layer.extent === 0 || y % layer.extent === 0;
    const overlapsFrame = (points: Point[]): boolean => {
      const coordinates = points.map((point) => getCoordinates(address, point));
      return (
        coordinates.some(([x]) => x >= northWest[0]) &&
        coordinates.some(([x]) => x <= southEast[0]) &&
        coordinates.some(([, y]) => y <= northWest[1]) &&
        coordinates.some(([, y]) => y >= southEast[1])
      );
    };

    for (const ring of tile.landRings.map(decodePoints).filter(overlapsFrame)) {
      view.landPath += buildRingPath(
        ring.map((point) => ({ position: project(point), isOnEdge: isOnEdge(point) })),
      );
    }
    for (const line of tile.borderLines.map(decodePoints).filter(overlapsFrame)) {
      view.borderPath += buildPolylinePath(line.map(project));
    }
    decodePoints(tile.placePoints).forEach((point, index) => {
      if (!overlapsFrame([point])) return;
      view.places.push({
        name: tile.placeNames[index] ?? '',
        population: decodePopulation(tile.placePopulations[index] ?? 0),
        position: project(point),
      });
    });
  }
  view.places.sort((first, second) => second.population - first.population);
  return view;
}
