import { getCanvasShapes, getMarkShapes } from './markShapes';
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
  const shapes = getMarkShapes({ ...arrow, color: markColors[color] }, size);
  expect(shapes.map((shape) => shape.stroke)).toEqual([markColors[haloColor], markColors[color]]);
});

it('scales line widths with the image', () => {
  const [large] = getMarkShapes(arrow, size);
  const [small] = getMarkShapes(arrow, { width: 1000, height: 750 });
  expect(large?.strokeWidth).toBe(2 * (small?.strokeWidth ?? 0));
});

it('draws a stroke of one point as a dot', () => {
  const [shape] = getMarkShapes({ id: 'dot', color: markColors.red, kind: 'stroke', points: [[5, 7]] }, size);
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
