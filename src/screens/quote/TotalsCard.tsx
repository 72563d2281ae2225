import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatMoney, formatPercent } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import { offerVariant } from '../../domain/quote/variants';
import { useIsReadOnly } from '../../store/context';
import { useEditVisit } from '../../store/useVisit';

function OfferToggle({ variant: { id, isOffered } }: { variant: QuoteVariant }): ReactElement | null {
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  if (isReadOnly && !isOffered) return null;
  return (
    <Pressable
      role="checkbox"
      aria-label={isOffered ? 'Offered' : 'Mark as offered'}
      aria-checked={isOffered}
      disabled={isReadOnly}
      onPress={() => editVisit((visit) => offerVariant(visit, isOffered ? null : id))}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      {isOffered ? (
        <Pill tone="green" icon="check" label="Offered" />
      ) : (
        <View style={styles.outline}>
          <Text variant="small" color="onDark">
            Mark as offered
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function TotalsCard({ variant }: { variant: QuoteVariant }): ReactElement {
  const { currency, taxName, taxRateMilliPercent, depositMilliPercent, result } = variant;
  const { totals } = result;
  const tax = `Includes ${formatMoney(totals.taxMinor, currency)} ${taxName} at ${formatPercent(taxRateMilliPercent)}`;
  const discount =
    totals.discountMinor > 0 ? `, after ${formatMoney(totals.discountMinor, currency)} discount` : '';
  return (
    <SummaryCard
      label={result.isComplete ? 'Total' : 'Total so far'}
      value={formatMoney(totals.totalMinor, currency)}
      badge={<OfferToggle variant={variant} />}
      statistics={[
        { label: 'Subtotal', value: formatMoney(totals.subtotalMinor, currency) },
        {
          label: `Deposit ${formatPercent(depositMilliPercent)}`,
          value: formatMoney(totals.depositMinor, currency),
        },
        { label: 'Balance', value: formatMoney(totals.balanceMinor, currency) },
      ]}
    >
      <Text variant="caption" color="secondaryOnDark" style={styles.caption}>
        {tax + discount}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the pill a full touch target without a taller heading.
  toggle: { minHeight: theme.sizes.touchTarget, justifyContent: 'center', marginVertical: -theme.spacing.md },
  outline: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    borderRadius: theme.radii.round,
    borderWidth: 1,
    borderColor: theme.colors.secondaryOnDark,
  },
  pressed: { opacity: theme.opacity.pressed },
  caption: { marginTop: -theme.spacing.sm },
});
