import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { theme } from '../constants/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, since the platform's own control is under 48 points high. Use it in a `RowGroup`. */
export function SwitchRow({ title, detail, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const track = (
    <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          },
        ]}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow title={title} detail={detail} accessory={track} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.inputBorder,
  },
  checkedTrack: { backgroundColor: theme.colors.navy },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.card,
  },
  pressed: { backgroundColor: theme.colors.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
