import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize } from '../../domain/media/geometry';
import type { CanvasSize } from '../../domain/media/types';

interface FittedViewProps {
  size: CanvasSize;
  /** `scale` is screen points per pixel of `size`. */
  children: (scale: number) => ReactNode;
}

/** Centres in its parent the largest view that has the aspect ratio of `size`. */
export function FittedView({ size, children }: FittedViewProps): ReactElement {
  const [frame, setFrame] = useState<CanvasSize>({ width: 0, height: 0 });
  const fittedSize = fitSize(size, frame);
  return (
    <View testID="fitted-view" style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <View style={[styles.content, fittedSize]}>{children(fittedSize.width / size.width)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
});
