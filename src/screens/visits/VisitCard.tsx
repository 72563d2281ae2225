import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatShortDate } from '../../domain/dates';
import { visitStatusLabels } from '../../domain/labels';
import type { VisitStatus, VisitSummary } from '../../domain/visit/types';
import { formatVisitTotal, isQuoteExpired } from '../../domain/visit/visitList';

const statusPills: Record<VisitStatus, Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral' },
  surveyed: { tone: 'neutral', icon: 'straighten' },
  quoted: { tone: 'amber' },
  sent: { tone: 'blue' },
  accepted: { tone: 'green', icon: 'check' },
  declined: { tone: 'red' },
};

const expiredPill: PillProps = { label: 'Expired', tone: 'red', icon: 'schedule' };

interface VisitCardProps {
  summary: VisitSummary;
  today: string;
}

export const VisitCard = memo(function VisitCard({ summary, today }: VisitCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, customerName, siteAddress, status, jobDescription } = summary;
  const pill = isQuoteExpired(summary, today)
    ? expiredPill
    : { ...statusPills[status], label: visitStatusLabels[status] };
  const date = formatShortDate(summary.visitDate, today);
  const total = formatVisitTotal(summary);

  return (
    <View style={styles.cell}>
      <Card
        accessibilityLabel={[customerName, siteAddress, pill.label, date, jobDescription, total]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Visit', { visitId: id })}
        style={styles.card}
      >
        <View>
          <View style={styles.heading}>
            <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
              {customerName}
            </Text>
            <Pill {...pill} />
          </View>
          <Text variant="caption" numberOfLines={1}>
            {siteAddress || 'No address yet'}
          </Text>
        </View>
        <View style={styles.footer}>
          <View style={styles.job}>
            <Icon name="event" size={16} color={theme.colors.secondaryText} />
            <Text variant="caption" style={styles.jobText}>
              {date} · {jobDescription}
            </Text>
          </View>
          {total !== null && (
            <Text variant="value" align="right" style={styles.total}>
              {total}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: theme.spacing.md },
  card: { paddingVertical: 14, gap: 10 },
  heading: { flexDirection: 'row', gap: theme.spacing.sm },
  name: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  job: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  jobText: { flexShrink: 1 },
  total: { flexGrow: 1, maxWidth: '100%' },
});
