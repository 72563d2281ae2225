import { buildRoom, buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import { calculateUnitCapacities } from '../capacity/unitCapacity';
import { layoutDiagram, MIN_DIAGRAM_WIDTH } from './layoutDiagram';
import { estimateTextWidth } from './textLayout';

function createDiagram({ type, names, width = 328, systemChanges = {}, unitChanges = {} }) {
  const system = buildSystem(
    type,
    names.map((name) => buildUnit(name, unitChanges)),
    systemChanges,
  );
  const survey = { rooms: names.map((name) => buildRoom(name)), systems: [system] };
  return layoutDiagram(system, calculateUnitCapacities(survey), width);
}

function getTextShapes(section) {
  return section.shapes.filter((shape) => shape.kind === 'text' && shape.text !== '');
}

function getTexts(diagram) {
  return diagram.sections.flatMap(getTextShapes).map((shape) => shape.text);
}

function getBounds(shape) {
  const width = estimateTextWidth(shape.text, shape);
  const left = shape.anchor === 'middle' ? shape.x - width / 2 : shape.x;
  return {
    left,
    right: left + width,
    top: shape.y - shape.fontSize * 0.8,
    bottom: shape.y + shape.fontSize * 0.2,
  };
}

function intersects(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

test('labels a route with its length and size, and a unit with its room, type and capacity', () => {
  const texts = getTexts(createDiagram({ type: 'single', names: ['Lounge'] }));
  expect(texts).toEqual(expect.arrayContaining(['5 m', '1/4" + 3/8"', 'Lounge', 'Wall · 2.0 kW']));
});

test('sizes each VRF spacing by the units downstream', () => {
  const systemChanges = { mainLengthMm: 15_000, jointSpacingsMm: [3000, 4000] };
  const { description } = createDiagram({ type: 'vrf', names: ['A', 'B', 'C', 'D'], systemChanges });
  expect(description.match(/(Main|To the next joint): [^.]*/g)).toEqual([
    'Main: 15 m, 3/8" + 3/4"',
    'To the next joint: 3 m, 3/8" + 5/8"',
    'To the next joint: 4 m, 1/4" + 1/2"',
  ]);
});

test('draws n - 1 joints for n VRF units', () => {
  const shapes = createDiagram({ type: 'vrf', names: ['A', 'B', 'C', 'D'] }).sections.flatMap(
    (section) => section.shapes,
  );
  expect(
    shapes.filter((shape) => shape.kind === 'rectangle' && shape.radius * 2 === shape.width),
  ).toHaveLength(3);
});

test('shows the branch box of a multi-split with a main', () => {
  const diagram = createDiagram({ type: 'multi', names: ['A', 'B'], systemChanges: { mainLengthMm: 4000 } });
  expect(getTexts(diagram)).toEqual(expect.arrayContaining(['Main: 4 m', 'Branch box']));
});

test('states in words that a room or a length is missing', () => {
  const diagram = createDiagram({
    type: 'single',
    names: ['A'],
    unitChanges: { roomIds: [], routeLengthMm: null },
  });
  expect(getTexts(diagram)).toEqual(expect.arrayContaining(['No room', 'No length']));
});

test('divides a tall diagram into sections that fit a page', () => {
  const names = Array.from({ length: 24 }, (_, index) => `Office ${index}`);
  const heights = createDiagram({ type: 'vrf', names }).sections.map((section) => section.height);
  expect(Math.max(...heights)).toBeLessThan(120);
});

describe.each([MIN_DIAGRAM_WIDTH, 296, 328, 480])('at a width of %d with long names', (width) => {
  test.each([
    ['single', 1],
    ['multi', 5],
    ['multi', 8],
    ['vrf', 24],
  ])('no label of a %s system with %d units overflows or overlaps', (type, unitCount) => {
    const names = Array.from(
      { length: unitCount },
      (_, index) => `${'W'.repeat(20)} 冷氣 meeting room ${index}`,
    );
    const unitChanges = { unitType: 'cassette', condensate: 'pump', routeLengthMm: 125_250 };
    for (const section of createDiagram({ type, names, width, unitChanges }).sections) {
      const bounds = getTextShapes(section).map(getBounds);
      expect(
        bounds.filter(
          (box) => box.left < 0 || box.right > width || box.top < 0 || box.bottom > section.height,
        ),
      ).toEqual([]);
      expect(bounds.filter((box) => bounds.some((other) => other !== box && intersects(box, other)))).toEqual(
        [],
      );
    }
  });
});
