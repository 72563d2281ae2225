import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** An upper bound for a bold digit in a statistic, in points. */
const CHARACTER_WIDTH = 9.2;
const CARD_MARGINS = 80;
const LONG_VALUE_LENGTH = 12;

/** The navy card. Its statistics become rows when their values do not fit side by side. */
export function SummaryCard({
  label,
  value,
  badge,
  statistics = [],
  children,
}: SummaryCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const longestLength = Math.max(0, ...statistics.map((statistic) => statistic.value.length));
  const isStacked = longestLength * statistics.length * CHARACTER_WIDTH * fontScale > width - CARD_MARGINS;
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
        <View style={[isStacked ? styles.stack : styles.columns, value !== undefined && styles.divided]}>
          {statistics.map((statistic, index) => (
            <Fragment key={statistic.label}>
              {index > 0 && !isStacked && <View style={styles.separator} />}
              <View accessible style={isStacked ? styles.stackedStatistic : styles.statistic}>
                <Text
                  variant="value"
                  color="onDark"
                  align={isStacked ? 'right' : 'center'}
                  style={isStacked && styles.stackedValue}
                >
                  {statistic.value}
                </Text>
                <Text variant="caption" color="secondaryOnDark" align="center">
                  {statistic.label}
                </Text>
              </View>
            </Fragment>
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
  columns: { flexDirection: 'row' },
  stack: { gap: theme.spacing.xs },
  divided: { paddingTop: theme.spacing.md, borderTopWidth: 1, borderTopColor: theme.colors.dividerOnDark },
  statistic: { flexGrow: 1, flexShrink: 1, gap: 2 },
  stackedStatistic: { flexDirection: 'row-reverse', alignItems: 'center', gap: theme.spacing.md },
  stackedValue: { flex: 1 },
  separator: { width: 1, marginHorizontal: theme.spacing.xs, backgroundColor: theme.colors.dividerOnDark },
});
