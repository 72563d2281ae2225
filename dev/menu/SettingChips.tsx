import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../src/components/ChipGroup';
import { Text } from '../../src/components/Text';

interface SettingChipsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SettingChips<Value extends string>({
  values,
  ...props
}: SettingChipsProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: value.replace('_', ' ') }));
  return (
    <View style={styles.field}>
      <Text variant="label">{props.label}</Text>
      <ChipGroup options={options} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
