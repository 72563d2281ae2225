import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { theme } from '../../../constants/theme';
import type { UnitCapacities } from '../../../domain/capacity/unitCapacity';
import { layoutDiagram, MIN_DIAGRAM_WIDTH } from '../../../domain/diagram/layoutDiagram';
import type { DiagramSection, DiagramShape, DiagramTone } from '../../../domain/diagram/types';
import type { System } from '../../../domain/survey/types';

const toneColors: Record<DiagramTone, string> = {
  pipe: theme.colors.orange,
  ink: theme.colors.navy,
  muted: theme.colors.secondaryText,
  panel: theme.colors.tint,
  paper: theme.colors.card,
  warning: theme.tones.amber.text,
  warningPanel: theme.tones.amber.fill,
};

/** The page's gutters, and the padding and borders of the card around the diagram. */
const HORIZONTAL_INSETS = 4 * theme.spacing.lg + 2;

function renderShape(shape: DiagramShape, index: number): ReactElement {
  switch (shape.kind) {
    case 'rectangle': {
      const { x, y, width, height, radius, fill } = shape;
      return (
        <Rect key={index} x={x} y={y} width={width} height={height} rx={radius} fill={toneColors[fill]} />
      );
    }
    case 'path': {
      const { d, stroke, strokeWidth } = shape;
      return (
        <Path
          key={index}
          d={d}
          fill="none"
          stroke={toneColors[stroke]}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      );
    }
    case 'text': {
      const { x, y, text, fontSize, fontWeight, anchor, fill } = shape;
      return (
        <Text
          key={index}
          x={x}
          y={y}
          fontFamily="Helvetica"
          fontSize={fontSize}
          fontWeight={fontWeight}
          textAnchor={anchor}
          fill={toneColors[fill]}
        >
          {text}
        </Text>
      );
    }
  }
}

interface SectionViewProps {
  section: DiagramSection;
  layoutWidth: number;
  width: number;
}

/** Android draws each `Svg` into one bitmap, so a tall diagram is drawn a section at a time. */
const SectionView = memo(function SectionView({ section, layoutWidth, width }: SectionViewProps) {
  const height = Math.round((section.height * width) / layoutWidth);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${layoutWidth} ${section.height}`}
      preserveAspectRatio="none"
    >
      {section.shapes.map(renderShape)}
    </Svg>
  );
}, dequal);

/** For use in a `Card`. SVG text ignores the font scale, so a narrower layout is enlarged instead. */
export function PipeworkDiagram({
  system,
  capacities,
}: {
  system: System;
  capacities: UnitCapacities;
}): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth, theme.sizes.maxContentWidth) - HORIZONTAL_INSETS;
  const diagram = layoutDiagram(
    system,
    capacities,
    Math.max(MIN_DIAGRAM_WIDTH, Math.round(width / fontScale)),
  );
  return (
    <View accessible role="img" aria-label={diagram.description}>
      {diagram.sections.map((section, index) => (
        <SectionView key={index} section={section} layoutWidth={diagram.width} width={width} />
      ))}
    </View>
  );
}
