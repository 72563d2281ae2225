import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { findLine } from '../../domain/quote/lineEdits';
import type { QuoteVariant } from '../../domain/quote/types';
import type { ScreenProps } from '../../navigation/routes';
import { CheckCard } from './CheckCard';
import { ChecksBanner } from './ChecksBanner';
import { LimitGauges } from './LimitGauges';
import { LineSheet } from './LineSheet';
import { MissingRecordView } from './MissingRecordView';
import { useLinkPrice } from './useLinkPrice';
import { useVariant } from './useVariant';

const severitySections = [
  { severity: 'error', title: 'To fix' },
  { severity: 'warning', title: 'To check' },
] as const;

function VariantChecks({ variant }: { variant: QuoteVariant }): ReactElement {
  const { brand, currency, result } = variant;
  const linkPrice = useLinkPrice(variant);
  const [openSourceKey, setOpenSourceKey] = useState<string | null>(null);
  const openLine = openSourceKey === null ? undefined : findLine(variant, openSourceKey);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Checks"
          subtitle={`${brand} · ${formatMoney(result.totals.totalMinor, currency)}`}
        />
      }
    >
      <ChecksBanner result={result} />
      {severitySections.map(({ severity, title }) => {
        const checks = result.failedChecks.filter((check) => check.severity === severity);
        if (checks.length === 0) return null;
        return (
          <Section key={severity} title={title}>
            {checks.map((check, index) => (
              <CheckCard
                key={index}
                variant={variant}
                check={check}
                onTypePrice={(line) => setOpenSourceKey(line.sourceKey)}
                onLinkPrice={linkPrice}
              />
            ))}
          </Section>
        );
      })}
      {result.systems.map((report) => (
        <Section key={report.systemId} title={report.name} value={report.outdoorSku ?? undefined}>
          <LimitGauges report={report} />
        </Section>
      ))}
      {result.notices.length > 0 && (
        <Section title="Notes">
          <Card>
            {result.notices.map((notice, index) => (
              <Text key={index}>{notice}</Text>
            ))}
          </Card>
        </Section>
      )}
      {openLine && (
        <LineSheet
          variant={variant}
          line={openLine}
          onLinkPrice={linkPrice}
          onClose={() => setOpenSourceKey(null)}
        />
      )}
    </ScreenLayout>
  );
}

export function QuoteChecksScreen({ route }: ScreenProps<'QuoteChecks'>): ReactElement {
  const variant = useVariant(route.params.variantId);
  return variant ? <VariantChecks variant={variant} /> : <MissingRecordView title="Checks" />;
}
