import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { type ColorName, theme } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'navy',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={theme.colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
  },
  pressed: { backgroundColor: theme.colors.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
