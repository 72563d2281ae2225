import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { theme, type ColorName } from '../../constants/theme';
import {
  formatLimitFigures,
  getLimitFraction,
  limitLabels,
  summarizeFailedLimit,
} from '../../domain/matching/describeLimits';
import { limitSeverities } from '../../domain/matching/limits';
import type { LimitCheck } from '../../domain/matching/types';
import type { SystemReport } from '../../domain/quote/types';

export function FailedLimitPill({ limit }: { limit: LimitCheck }): ReactElement {
  const severity = limitSeverities[limit.code];
  return (
    <Pill tone={severity === 'error' ? 'red' : 'amber'} icon={severity} label={summarizeFailedLimit(limit)} />
  );
}

function getGaugeColor({ code, status }: LimitCheck): ColorName {
  if (status === 'passed') return 'success';
  return limitSeverities[code] === 'error' ? 'danger' : 'warning';
}

function Reading({
  label,
  figures,
  isChecked,
}: {
  label: string;
  figures: string;
  isChecked: boolean;
}): ReactElement {
  return (
    <View style={styles.reading}>
      <Text style={styles.label}>{label}</Text>
      {figures !== '' && <Text variant="label">{figures}</Text>}
      {!isChecked && <Pill label="Not checked" />}
    </View>
  );
}

export function LimitGauge({ limit }: { limit: LimitCheck }): ReactElement {
  const label = limitLabels[limit.code];
  const fraction = getLimitFraction(limit);
  const isChecked = limit.status !== 'not_checked';
  return (
    <View style={styles.row}>
      <Reading label={label} figures={formatLimitFigures(limit)} isChecked={isChecked} />
      {isChecked && fraction !== null && (
        <ProgressBar label={label} fraction={fraction} color={getGaugeColor(limit)} />
      )}
      {limit.status === 'failed' && <FailedLimitPill limit={limit} />}
    </View>
  );
}

/** Every limit of a system's outdoor unit, and its refrigerant top-up. */
export function LimitGauges({ report: { limits, topUpGrams } }: { report: SystemReport }): ReactElement {
  return (
    <RowGroup>
      {limits.length === 0 && (
        <View style={styles.row}>
          <Reading label="Limits, until an outdoor unit is matched" figures="" isChecked={false} />
        </View>
      )}
      {limits.map((limit) => (
        <LimitGauge key={limit.code} limit={limit} />
      ))}
      <View style={styles.row}>
        <Reading
          label="Refrigerant top-up, estimated"
          figures={topUpGrams === null ? '' : `${topUpGrams} g`}
          isChecked={topUpGrams !== null}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
  reading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  label: { flex: 1 },
});
