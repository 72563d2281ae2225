import { act, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawOnCanvas, layOutCanvas } from '../../../dev/testing/canvas';
import * as markShapes from '../../domain/media/markShapes';
import type { Mark } from '../../domain/media/types';
import { DrawingCanvas } from './DrawingCanvas';

const color = '#E11D2E';

function renderCanvas(marks: Mark[]) {
  const onChange = jest.fn();
  render(
    <DrawingCanvas
      size={{ width: 2000, height: 1500 }}
      marks={marks}
      tool="pen"
      color={color}
      createId={() => 'new'}
      accessibilityLabel="Canvas"
      onChange={onChange}
    />,
  );
  return onChange;
}

it('reports a stroke once, in image coordinates', async () => {
  const onChange = renderCanvas([]);
  await drawOnCanvas([10, 20], [200, 150], [400, 300]);
  expect(onChange.mock.calls).toEqual([
    [
      [
        {
          id: 'new',
          color,
          kind: 'stroke',
          points: [
            [50, 100],
            [1000, 750],
            [2000, 1500],
          ],
        },
      ],
    ],
  ]);
});

it('renders only the new stroke for each point while 200 others are shown', async () => {
  renderCanvas(
    Array.from({ length: 200 }, (_, index) => ({
      id: String(index),
      color,
      kind: 'stroke',
      points: [[index, 0]],
    })),
  );
  await layOutCanvas();
  const getMarkShapes = jest.spyOn(markShapes, 'getMarkShapes');
  const { handlers } = getByGestureTestId('canvas') as unknown as {
    handlers: Record<'onBegin' | 'onUpdate', (event: { x: number; y: number }) => void>;
  };

  act(() => handlers.onBegin({ x: 0, y: 0 }));
  for (const x of [10, 20, 30]) act(() => handlers.onUpdate({ x, y: 0 }));

  expect(new Set(getMarkShapes.mock.calls.map(([mark]) => mark.id))).toEqual(new Set(['new']));
  expect(screen.getAllByTestId('mark-stroke', { includeHiddenElements: true })).toHaveLength(201);
});
