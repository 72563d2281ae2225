import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { createStore, type StoreApi, useStore } from 'zustand';

import { removeById } from '../../domain/collections';
import {
  type CanvasGesture,
  type CanvasTool,
  continueGesture,
  finishGesture,
  isGestureVisible,
  startGesture,
  type TextMark,
} from '../../domain/media/gesture';
import type { CanvasSize, Mark } from '../../domain/media/types';
import type { IdGenerator } from '../../domain/visit/types';
import { FittedView } from './FittedView';
import { MarkLayer } from './ShapeLayer';

type GestureStore = StoreApi<{ gesture: CanvasGesture | null }>;

interface DrawingCanvasProps {
  /** The coordinate space of `marks`. */
  size: CanvasSize;
  marks: Mark[];
  tool: CanvasTool;
  color: string;
  createId: IdGenerator;
  accessibilityLabel: string;
  /** Called once per touch, when the finger lifts. */
  onChange: (marks: Mark[]) => void;
  /** Called when a touch adds or taps a label. */
  onRequestText?: (mark: TextMark) => void;
  /** Receives the view that holds the background and the marks, for a capture. */
  surfaceRef?: Ref<View>;
  /** The background. */
  children?: ReactNode;
}

/**
 * The only component that renders per touch point. It has its own SVG view, because a change to any
 * element redraws the whole of its SVG view on the phone.
 */
function ActiveMarkLayer({ store, size }: { store: GestureStore; size: CanvasSize }): ReactElement {
  const gesture = useStore(store, (state) => state.gesture);
  const marks = gesture && gesture.action !== 'erase' && isGestureVisible(gesture) ? [gesture.mark] : [];
  return <MarkLayer width={size.width} height={size.height} marks={marks} />;
}

/** Fills its parent with a surface of the aspect ratio of `size`, and turns touches into marks. */
export function DrawingCanvas(props: DrawingCanvasProps): ReactElement {
  const {
    size,
    marks,
    tool,
    color,
    createId,
    accessibilityLabel,
    onChange,
    onRequestText,
    surfaceRef,
    children,
  } = props;
  const [store] = useState<GestureStore>(() => createStore(() => ({ gesture: null })));
  const touchedMarkId = useStore(store, ({ gesture }) =>
    gesture && !gesture.isNewMark ? gesture.mark.id : null,
  );

  function handleLift(): void {
    const { gesture } = store.getState();
    if (!gesture) return;
    const result = finishGesture(gesture, marks);
    if (result.kind === 'changed') onChange(result.marks);
    if (result.kind === 'text_requested') onRequestText?.(result.mark);
    store.setState({ gesture: null });
  }

  // A tap begins and finalizes a pan without activating it, so `onStart` and `onEnd` would miss it.
  const createPan = (scale: number): PanGesture =>
    Gesture.Pan()
      .withTestId('canvas')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        const style = { id: createId(), color };
        store.setState({ gesture: startGesture({ ...size, marks }, tool, [x / scale, y / scale], style) });
      })
      .onUpdate(({ x, y }) =>
        store.setState(({ gesture }) => ({
          gesture: gesture && continueGesture(gesture, [x / scale, y / scale], size),
        })),
      )
      .onFinalize(handleLift);

  return (
    <FittedView size={size}>
      {(scale) => (
        <GestureDetector gesture={createPan(scale)}>
          <View style={styles.fill} accessible role="img" aria-label={accessibilityLabel}>
            <View ref={surfaceRef} style={[styles.fill, styles.surface]} collapsable={false}>
              {children}
              <MarkLayer
                width={size.width}
                height={size.height}
                marks={touchedMarkId ? removeById(marks, touchedMarkId) : marks}
              />
              <ActiveMarkLayer store={store} size={size} />
            </View>
          </View>
        </GestureDetector>
      )}
    </FittedView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  surface: { pointerEvents: 'none' },
});
