import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { theme } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const { colors } = theme;

const variantColors = {
  /** The screen's one main action. */
  action: { fill: colors.action, border: colors.action, text: colors.onDark },
  filled: { fill: colors.navy, border: colors.navy, text: colors.onDark },
  outlined: { fill: colors.card, border: colors.navy, text: colors.navy },
  plain: { fill: colors.transparent, border: colors.transparent, text: colors.navy },
  destructive: { fill: colors.danger, border: colors.danger, text: colors.onDark },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, text } = variantColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: border },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="value" align="center" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.card,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
