import { buildCirclePath, buildRectanglePath, createPathShape, type Shape } from '../media/shapes';
import { serializeShapes } from '../media/svg';
import type { Point } from '../media/types';
import { MAP_CREDIT } from './credit';
import {
  getCaptionShapes,
  getNorthArrowShapes,
  getPinShapes,
  getRangeRingShapes,
  getScaleBarShapes,
  RANGE_RINGS_KM,
} from './mapOverlays';
import { mapColors } from './mapStyle';
import { createMapView, type MapFrame, type MapView, type Place } from './mapView';
import { type Box, getPlaceLabelShapes } from './placeLabels';
import { areaLayer, type Coordinates, regionLayer, type TileSource } from './tiles';

/** The Mercator projection has no poles. */
const MAX_LATITUDE = 80;
const BUILT_UP_PEOPLE_PER_KM2 = 3500;
const MAX_BUILT_UP_RADIUS_KM = 12;
const MAP_KEY = `Rings at ${RANGE_RINGS_KM.join(', ')} km. Shading shows population.`;

const areaFrame: MapFrame = { layer: areaLayer, width: 800, height: 520, widthKm: 50 };
const insetFrame: MapFrame = { layer: regionLayer, width: 190, height: 170, widthKm: 900 };
const pixelsPerKm = areaFrame.width / areaFrame.widthKm;
const sitePosition: Point = [areaFrame.width / 2, areaFrame.height / 2];

const insetBox: Box = { x: 598, y: 12, width: insetFrame.width, height: insetFrame.height };
const northArrowBox: Box = { x: 0, y: 0, width: 62, height: 62 };
const scaleBarBox: Box = { x: 0, y: 476, width: 215, height: 44 };
const creditBox: Box = { x: 400, y: 480, width: 400, height: 40 };
const pinBox: Box = { x: sitePosition[0] - 13, y: sitePosition[1] - 40, width: 26, height: 40 };

function getLandShapes(view: MapView, frame: MapFrame, coastWidth: number): Shape[] {
  return [
    createPathShape(buildRectanglePath([0, 0], [frame.width, frame.height]), { fill: mapColors.sea }),
    // The fill is painted over the outline, which hides the outline along the edges between tiles.
    createPathShape(view.landPath, { stroke: mapColors.coast, strokeWidth: coastWidth }),
    createPathShape(view.landPath, { fill: mapColors.land }),
    createPathShape(view.borderPath, { stroke: mapColors.border, strokeWidth: 0.8 }),
  ];
}

/** Shades an area in proportion to each place's population. */
function getBuiltUpShapes(places: readonly Place[]): Shape[] {
  const buildPath = (radiusFraction: number): string =>
    places
      .map(({ position, population }) => {
        const radiusKm = Math.sqrt(population / BUILT_UP_PEOPLE_PER_KM2 / Math.PI);
        return buildCirclePath(
          position,
          Math.min(radiusKm, MAX_BUILT_UP_RADIUS_KM) * pixelsPerKm * radiusFraction,
        );
      })
      .join('');
  return [
    createPathShape(buildPath(1), { fill: mapColors.builtUp }),
    createPathShape(buildPath(0.45), { fill: mapColors.townCentre }),
  ];
}

function getPlaceFontSize({ population }: Place): number {
  if (population >= 200_000) return 19;
  return population >= 40_000 ? 15 : 13;
}

function drawInset(centre: Coordinates, readTiles: TileSource): string {
  const { x, y, width, height } = insetBox;
  const view = createMapView(centre, insetFrame, readTiles);
  const areaScale = (areaFrame.widthKm / insetFrame.widthKm / areaFrame.width) * width;
  const areaWidth = areaFrame.width * areaScale;
  const areaHeight = areaFrame.height * areaScale;
  const areaBox: Box = {
    x: (width - areaWidth) / 2,
    y: (height - areaHeight) / 2,
    width: areaWidth,
    height: areaHeight,
  };
  const shapes = [
    ...getLandShapes(view, insetFrame, 1.2),
    ...getPlaceLabelShapes(view.places, insetFrame, {
      maxLabelCount: 5,
      reservedBoxes: [],
      markerBox: areaBox,
      getFontSize: () => 12,
    }),
    createPathShape(
      buildRectanglePath([areaBox.x, areaBox.y], [areaBox.x + areaWidth, areaBox.y + areaHeight]),
      { stroke: mapColors.pin, strokeWidth: 2 },
    ),
    createPathShape(buildRectanglePath([0, 0], [width, height]), { stroke: mapColors.ink, strokeWidth: 2 }),
  ];
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${serializeShapes(shapes)}</svg>`;
}

/** An SVG document of the 50 km around a site, or `null` for coordinates that are polar or invalid. */
export function drawAreaMap(latitude: number, longitude: number, readTiles: TileSource): string | null {
  if (!(Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= 180)) return null;
  const centre: Coordinates = [longitude, latitude];
  const { width, height } = areaFrame;
  const view = createMapView(centre, areaFrame, readTiles);
  const annotations = [
    ...getRangeRingShapes(sitePosition, pixelsPerKm),
    ...getPlaceLabelShapes(view.places, areaFrame, {
      maxLabelCount: 45,
      reservedBoxes: [insetBox, northArrowBox, scaleBarBox, creditBox],
      markerBox: pinBox,
      getFontSize: getPlaceFontSize,
    }),
    ...getPinShapes(sitePosition),
    ...getNorthArrowShapes([34, 34]),
    ...getScaleBarShapes([20, height - 18], pixelsPerKm),
    ...getCaptionShapes(MAP_KEY, [width - 10, height - 29], 'end', mapColors.minorLabel),
    ...getCaptionShapes(MAP_CREDIT, [width - 10, height - 13], 'end', mapColors.minorLabel),
  ];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<clipPath id="land"><path d="${view.landPath}"/></clipPath>`,
    serializeShapes(getLandShapes(view, areaFrame, 2.5)),
    `<g clip-path="url(#land)">${serializeShapes(getBuiltUpShapes(view.places))}</g>`,
    serializeShapes(annotations),
    drawInset(centre, readTiles),
    '</svg>',
  ].join('');
}
