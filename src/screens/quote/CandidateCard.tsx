import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '../../components/OptionCard';
import { Pill } from '../../components/Pill';
import { theme } from '../../constants/theme';
import { formatKilowatts, formatMoney } from '../../domain/format';
import { describeConnection } from '../../domain/matching/describeLimits';
import { formatDifference } from '../../domain/quote/describeLines';
import type { SwapCandidate, SwapOptions } from '../../domain/quote/swapCandidates';
import { FailedLimitPill } from './LimitGauges';

interface CandidateCardProps {
  candidate: SwapCandidate;
  options: SwapOptions;
  currency: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CandidateCard({
  candidate,
  options,
  currency,
  isSelected,
  onPress,
}: CandidateCardProps): ReactElement {
  const { item, unitPriceMinor, differenceMinor, coverage, isAutomatic, report } = candidate;
  const failedLimits = report.limits.filter((limit) => limit.status === 'failed');
  const connection = options.slot.indoorUnitId === null ? describeConnection(report.limits) : '';
  const difference = differenceMinor ? formatDifference(differenceMinor, currency) : undefined;

  return (
    <OptionCard
      title={`${item.sku} · ${formatKilowatts(item.capacityW)}`}
      detail={connection || [item.description, item.series].filter(Boolean).join(' · ')}
      value={formatMoney(unitPriceMinor, currency)}
      valueDetail={item === options.slot.match.item ? 'In the quote' : difference}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.pills}>
        {isAutomatic && <Pill tone="blue" label={options.automaticSlot.match.reason} />}
        {!isAutomatic && coverage === 'required' && <Pill label="Covers the requirement" />}
        {!isAutomatic && coverage === 'load' && <Pill tone="green" label="Covers the load" />}
        {coverage === 'none' && <Pill tone="amber" icon="warning" label="Too small" />}
        {item.includesOutdoor && <Pill label="With outdoor unit" />}
        {report.outdoorSku === null && <Pill tone="red" icon="error" label="No outdoor unit" />}
        {failedLimits.map((limit) => (
          <FailedLimitPill key={limit.code} limit={limit} />
        ))}
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
});
