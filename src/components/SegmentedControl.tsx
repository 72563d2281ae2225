import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';

/** One choice among two or three short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isDisabled && !isSelected && styles.disabled,
            ]}
          >
            {isSelected && <View style={styles.selection} />}
            <Text variant="label" align="center" color={isSelected ? 'onDark' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.chipBorder,
    backgroundColor: theme.colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.sm,
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: theme.radii.inner,
    backgroundColor: theme.colors.navy,
  },
  pressed: { backgroundColor: theme.colors.pressed },
  disabled: { opacity: theme.opacity.disabled },
});
