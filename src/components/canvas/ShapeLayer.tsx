import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { getMarkShapes, type MarkShapes } from '../../domain/media/markShapes';
import type { Shape } from '../../domain/media/shapes';
import { getGridShapes } from '../../domain/media/sketch';
import type { CanvasSize, Mark, MarkedCanvas } from '../../domain/media/types';

function renderShape(shape: Shape, index: number): ReactElement {
  if (shape.kind === 'path') {
    const { kind, ...attributes } = shape;
    return <Path key={index} {...attributes} />;
  }
  const { kind, text, ...attributes } = shape;
  // Helvetica is what documents print on iOS. Android substitutes its default sans-serif.
  return (
    <Text key={index} fontFamily="Helvetica" {...attributes}>
      {text}
    </Text>
  );
}

/** Fills its parent and crops as an image with `contentFit="cover"` does, so that the two align. */
function ShapeLayer({ width, height, children }: CanvasSize & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const MarkPart = memo(function MarkPart({
  mark,
  part,
  ...size
}: CanvasSize & { mark: Mark; part: keyof MarkShapes }) {
  return (
    <G testID={part === 'foreground' ? `mark-${mark.kind}` : undefined}>
      {getMarkShapes(mark, size)[part].map(renderShape)}
    </G>
  );
});

export const MarkLayer = memo(function MarkLayer({ marks, width, height }: MarkedCanvas) {
  const renderParts = (part: keyof MarkShapes): ReactElement[] =>
    marks.map((mark) => <MarkPart key={mark.id} mark={mark} part={part} width={width} height={height} />);
  return (
    <ShapeLayer width={width} height={height}>
      {renderParts('background')}
      {renderParts('foreground')}
    </ShapeLayer>
  );
});

export const GridLayer = memo(function GridLayer(size: CanvasSize) {
  return <ShapeLayer {...size}>{getGridShapes(size).map(renderShape)}</ShapeLayer>;
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
