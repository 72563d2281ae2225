import { getCanvasShapes } from './markShapes';
import { markColors } from './markStyle';
import { serializeShapes } from './svg';
import { layOutText } from './textLayout';
import type { Mark } from './types';

const size = { width: 2000, height: 1500 };
const arrow: Mark = { id: 'arrow', color: markColors.red, kind: 'arrow', start: [100, 100], end: [900, 100] };

it.each([
  ['red', 'white'],
  ['navy', 'white'],
  ['yellow', 'navy'],
  ['white', 'navy'],
] as const)('draws a %s mark over a %s halo', (color, haloColor) => {
  const shapes = getCanvasShapes({ ...size, marks: [{ ...arrow, color: markColors[color] }] });
  expect(shapes.map((shape) => shape.stroke)).toEqual([markColors[haloColor], markColors[color]]);
});

it('puts every halo beneath every line', () => {
  const shapes = getCanvasShapes({ ...size, marks: [arrow, { ...arrow, id: 'second' }] });
  const { red, white } = markColors;
  expect(shapes.map((shape) => shape.stroke)).toEqual([white, white, red, red]);
});

it('scales line widths with the image', () => {
  const [large] = getCanvasShapes({ ...size, marks: [arrow] });
  const [small] = getCanvasShapes({ width: 1000, height: 750, marks: [arrow] });
  expect(large?.strokeWidth).toBe(2 * (small?.strokeWidth ?? 0));
});

it('draws a stroke of one point as a dot', () => {
  const dot: Mark = { id: 'dot', color: markColors.red, kind: 'stroke', points: [[5, 7]] };
  const [shape] = getCanvasShapes({ ...size, marks: [dot] });
  expect(shape).toMatchObject({ d: 'M5 7L5 7' });
});

it('wraps a long label at spaces', () => {
  expect(layOutText('Core drill here, 65 mm, falling to the outside', size).lines).toEqual([
    'Core drill here, 65',
    'mm, falling to the',
    'outside',
  ]);
});

it('splits a word that is longer than a line', () => {
  expect(layOutText('x'.repeat(30), size).lines).toEqual(['x'.repeat(22), 'x'.repeat(8)]);
});

it('keeps markup in a label as text', () => {
  const label: Mark = {
    id: 'label',
    color: markColors.red,
    kind: 'text',
    position: [9, 9],
    text: '<b>A & B</b>',
  };
  expect(serializeShapes(getCanvasShapes({ ...size, marks: [label] }))).toContain(
    '>&#60;b&#62;A &#38; B&#60;/b&#62;<',
  );
});
