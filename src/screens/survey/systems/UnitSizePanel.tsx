import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { theme } from '../../../constants/theme';
import { selectPipeSize } from '../../../domain/pipes/pipeSizes';
import { formatOptionalKilowatts, UNKNOWN_VALUE } from '../../../domain/survey/descriptions';
import { useSystem } from './editedSystem';

/** The required capacity of a unit, and the pipe sizes that follow from it. */
export function UnitSizePanel({ unitId }: { unitId: string }): ReactElement {
  const requiredW = useSystem(({ capacities }) => capacities.get(unitId)?.requiredW ?? null);
  const size = requiredW === null ? null : selectPipeSize(requiredW);
  const figures = [
    { label: 'Required', value: formatOptionalKilowatts(requiredW) },
    { label: 'Liquid', value: size ? `${size.liquid}"` : UNKNOWN_VALUE },
    { label: 'Gas', value: size ? `${size.gas}"` : UNKNOWN_VALUE },
  ];
  return (
    <View style={styles.panel}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
          <Text variant="value">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    padding: theme.spacing.sm,
    borderRadius: theme.radii.inner,
    backgroundColor: theme.colors.tint,
  },
  figure: { flex: 1, alignItems: 'center' },
});
