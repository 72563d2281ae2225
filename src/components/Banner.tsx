import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  blue: 'info',
  green: 'verified',
  amber: 'warning',
  red: 'error',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the banner a button, marked with `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  onPress,
  actionLabel,
}: BannerProps): ReactElement {
  const { text: color, fill: backgroundColor } = theme.tones[tone];
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.labels}>
        <Text variant="label" style={{ color }}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" style={{ color }}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible
        role={tone === 'red' ? 'alert' : undefined}
        style={[styles.banner, { backgroundColor }]}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.banner, { backgroundColor }, pressed && styles.pressed]}
    >
      {content}
      {actionLabel ? (
        <Text variant="label" style={[styles.action, { color }]}>
          {actionLabel}
        </Text>
      ) : (
        <Icon name="chevron-right" color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: theme.radii.card,
  },
  labels: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
  pressed: { opacity: theme.opacity.pressed },
});
