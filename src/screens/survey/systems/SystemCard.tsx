import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { theme } from '../../../constants/theme';
import type { UnitCapacities } from '../../../domain/capacity/unitCapacity';
import { formatMetres } from '../../../domain/format';
import { summarizeSystem } from '../../../domain/survey/systemSummary';
import type { System } from '../../../domain/survey/types';
import { PipeworkDiagram } from './PipeworkDiagram';

interface SystemCardProps {
  system: System;
  name: string;
  capacities: UnitCapacities;
  onPress: () => void;
}

export function SystemCard({ system, name, capacities, onPress }: SystemCardProps): ReactElement {
  const { totalRunMm, maxHeightDifferenceMm, pumpCount } = summarizeSystem(system, capacities);
  const figures = [
    { value: formatMetres(totalRunMm), label: 'of route' },
    { value: formatMetres(maxHeightDifferenceMm), label: 'highest' },
    { value: String(pumpCount), label: pumpCount === 1 ? 'pump' : 'pumps' },
  ];
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption">
            {system.outdoorPosition ? `Outdoor unit: ${system.outdoorPosition}` : 'No outdoor position yet'}
          </Text>
        </View>
        <Icon name="chevron-right" color={theme.colors.secondaryText} />
      </View>
      <PipeworkDiagram system={system} capacities={capacities} />
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <Text key={label} variant="caption" color="text">
            <Text variant="label" color="navy">
              {value}
            </Text>{' '}
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  titles: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.inner,
    backgroundColor: theme.colors.inset,
  },
});
