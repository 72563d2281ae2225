import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, theme } from '../constants/theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'orange',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: theme.colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: theme.radii.round },
  fill: { height: '100%', borderRadius: theme.radii.round },
});
