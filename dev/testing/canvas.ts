import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/domain/media/types';

/** Gives the visible canvas a frame of 400 × 400 points. Jest lays nothing out. */
export async function layOutCanvas(): Promise<void> {
  const layout = { x: 0, y: 0, width: 400, height: 400 };
  fireEvent(screen.getByTestId('fitted-view'), 'layout', { nativeEvent: { layout } });
  // Gesture Handler takes a new gesture's callbacks in a microtask.
  await act(async () => {});
}

/** Moves a finger through `points`, which are screen points from the canvas's corner. One point is a tap. */
export async function drawOnCanvas(...points: Point[]): Promise<void> {
  await layOutCanvas();
  const [start, ...path] = points.map(([x, y]) => ({ x, y }));
  const events = [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    ...path.map((point) => ({ ...point, state: State.ACTIVE })),
    { ...(path.at(-1) ?? start), state: State.END },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('canvas'), events));
}
