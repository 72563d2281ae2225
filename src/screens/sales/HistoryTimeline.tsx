import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { theme, type Tone } from '../../constants/theme';
import { formatDateTime } from '../../domain/dates';
import type { HistoryEntry } from '../../domain/sales/history';

const entryTiles: Record<HistoryEntry['kind'], { icon: IconName; tone?: Tone }> = {
  created: { icon: 'event' },
  sent: { icon: 'send', tone: 'blue' },
  accepted: { icon: 'check', tone: 'green' },
  signed: { icon: 'draw', tone: 'green' },
  declined: { icon: 'close', tone: 'red' },
  reopened: { icon: 'edit' },
};

export function HistoryTimeline({ entries }: { entries: HistoryEntry[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={entry.id} accessible style={styles.entry}>
            <View style={styles.rail}>
              <IconTile {...entryTiles[entry.kind]} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.labels, !isLast && styles.spaced]}>
              <Text variant="strong">{entry.title}</Text>
              {entry.detail ? (
                <Text variant="caption" color="text">
                  {entry.detail}
                </Text>
              ) : null}
              <Text variant="caption">{formatDateTime(entry.occurredAt)}</Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: theme.spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: theme.spacing.xs, backgroundColor: theme.colors.border },
  labels: { flex: 1, gap: 2 },
  spaced: { paddingBottom: theme.spacing.xl },
});
