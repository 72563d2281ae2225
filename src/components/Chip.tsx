import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { theme } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  isDisabled,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onDark' : 'text';
  const shownIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={theme.colors[color]} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: theme.radii.round,
    borderWidth: 1,
    borderColor: theme.colors.chipBorder,
    backgroundColor: theme.colors.card,
  },
  selected: { backgroundColor: theme.colors.navy, borderColor: theme.colors.navy },
  label: { flexShrink: 1 },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
