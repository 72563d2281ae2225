import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
}

interface SummaryCardProps {
  label?: string;
  value?: string;
  /** Shown at the right of the label, such as a pill. */
  badge?: ReactNode;
  statistics?: Statistic[];
  children?: ReactNode;
}

const LONG_VALUE_LENGTH = 12;

/** The navy card. Its statistics wrap onto further lines when they do not fit side by side. */
export function SummaryCard({
  label,
  value,
  badge,
  statistics = [],
  children,
}: SummaryCardProps): ReactElement {
  return (
    <View style={styles.card}>
      {value !== undefined && (
        <View>
          <View style={styles.heading}>
            <Text variant="section" color="secondaryOnDark" style={styles.label}>
              {label}
            </Text>
            {badge}
          </View>
          <Text variant={value.length > LONG_VALUE_LENGTH ? 'pageTitle' : 'amount'} color="onDark">
            {value}
          </Text>
        </View>
      )}
      {children}
      {statistics.length > 0 && (
        <View style={[styles.statistics, value !== undefined && styles.divided]}>
          {statistics.map((statistic) => (
            <View key={statistic.label} accessible style={styles.statistic}>
              <Text variant="value" color="onDark" align="center">
                {statistic.value}
              </Text>
              <Text variant="caption" color="secondaryOnDark" align="center">
                {statistic.label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: theme.spacing.lg,
    gap: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.navy,
    boxShadow: theme.shadow,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  label: { flex: 1 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.spacing.md, overflow: 'hidden' },
  divided: { paddingTop: theme.spacing.md, borderTopWidth: 1, borderTopColor: theme.colors.dividerOnDark },
  // The negative margin moves the border of each line's first statistic out of view.
  statistic: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    marginLeft: -1,
    paddingHorizontal: theme.spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.dividerOnDark,
  },
});
