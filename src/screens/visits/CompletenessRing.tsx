import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import type { Completeness } from '../../domain/survey/completeness';

const SIZE = theme.sizes.touchTarget;
const CENTER = SIZE / 2;
const RADIUS = 19;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** A circle that starts at the top and runs clockwise. */
const RING_PATH = `M${CENTER} ${CENTER - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface CompletenessRingProps {
  completeness: Completeness;
  onPress: () => void;
}

export function CompletenessRing({ completeness, onPress }: CompletenessRingProps): ReactElement {
  const { doneCount, items, isComplete } = completeness;
  return (
    <Pressable
      role="button"
      aria-label={`Survey checklist, ${doneCount} of ${items.length} done`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={4} style={styles.ring} aria-hidden>
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={theme.colors.border} />
        {doneCount > 0 && (
          <Path
            d={RING_PATH}
            stroke={isComplete ? theme.colors.success : theme.colors.orange}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * doneCount) / items.length, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="small" color="navy" maxFontSizeMultiplier={1.3}>
        {doneCount}/{items.length}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
  },
  ring: { position: 'absolute' },
  pressed: { backgroundColor: theme.colors.pressed },
});
