import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatMoney } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import type { ComparisonRow } from '../../domain/sales/comparison';

interface ComparisonTableProps {
  variants: QuoteVariant[];
  rows: ComparisonRow[];
  selectedId: string;
  onSelect: (variantId: string) => void;
}

const MIN_COLUMN_WIDTH = 104;
/** An upper bound for a character of a total, in points. */
const CHARACTER_WIDTH = 10;

function formatTotal(variant: QuoteVariant): string {
  return formatMoney(variant.result.totals.totalMinor, variant.currency);
}

/** One column per variant. The table scrolls sideways when the columns do not fit. */
export function ComparisonTable({
  variants,
  rows,
  selectedId,
  onSelect,
}: ComparisonTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, theme.sizes.maxContentWidth) - 2 * theme.spacing.lg;
  const totalWidth =
    Math.max(...variants.map((variant) => formatTotal(variant).length)) * CHARACTER_WIDTH + theme.spacing.md;
  const tableWidth = Math.max(
    availableWidth,
    variants.length * Math.max(MIN_COLUMN_WIDTH, totalWidth) * fontScale,
  );

  return (
    <ScrollView
      horizontal
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
      showsHorizontalScrollIndicator={false}
    >
      <View style={[styles.table, { width: tableWidth }]}>
        <View role="radiogroup" aria-label="Option" style={styles.options}>
          {variants.map((variant) => {
            const isSelected = variant.id === selectedId;
            return (
              <Pressable
                key={variant.id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(variant.id)}
                style={({ pressed }) => [
                  styles.option,
                  isSelected && styles.selectedOption,
                  pressed && styles.pressed,
                ]}
              >
                <Icon
                  name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                  color={isSelected ? theme.colors.orange : theme.colors.secondaryText}
                />
                <Text
                  variant="label"
                  align="center"
                  color={isSelected ? 'onDark' : 'text'}
                  style={styles.brand}
                >
                  {variant.brand}
                </Text>
                <Text variant="cardTitle" color={isSelected ? 'onDark' : 'navy'}>
                  {formatTotal(variant)}
                </Text>
                <Text
                  variant="caption"
                  align="center"
                  color={isSelected ? 'secondaryOnDark' : 'secondaryText'}
                >
                  {variant.taxRateMilliPercent > 0 ? `with ${variant.taxName}` : `no ${variant.taxName}`}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <View style={styles.rows}>
          {rows.map((row) => (
            <View key={row.id}>
              <Text variant="small" style={styles.rowTitle}>
                {row.title}
              </Text>
              <View style={styles.cells}>
                {row.cells.map((cell, index) => {
                  const variant = variants[index];
                  return (
                    <View
                      key={variant?.id}
                      accessible
                      accessibilityHint={variant?.brand}
                      style={[styles.cell, variant?.id === selectedId && styles.selectedCell]}
                    >
                      <Text variant="label" color="navy" align="center">
                        {cell.title}
                      </Text>
                      {cell.detail ? (
                        <Text variant="caption" align="center">
                          {cell.detail}
                        </Text>
                      ) : null}
                    </View>
                  );
                })}
              </View>
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -theme.spacing.lg },
  scrollContent: { paddingHorizontal: theme.spacing.lg },
  table: { gap: theme.spacing.md },
  options: { flexDirection: 'row', gap: theme.spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.sheet,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadow,
  },
  selectedOption: { borderColor: theme.colors.navy, backgroundColor: theme.colors.navy },
  pressed: { opacity: theme.opacity.pressed },
  brand: { flexGrow: 1, marginTop: theme.spacing.xs },
  rows: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  rowTitle: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    backgroundColor: theme.colors.inset,
  },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center', paddingVertical: 10, paddingHorizontal: theme.spacing.xs },
  selectedCell: { backgroundColor: theme.colors.overriddenRow },
});
