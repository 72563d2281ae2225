import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

/** One choice among chips. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow label={label} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm } });
