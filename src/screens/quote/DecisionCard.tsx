import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { useIsReadOnly } from '../../store/context';

export interface DecisionAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface DecisionCardProps {
  severity: 'error' | 'warning';
  message: string;
  actions: DecisionAction[];
}

/** A problem and the ways to resolve it. */
export function DecisionCard({ severity, message, actions }: DecisionCardProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={severity} tone={severity === 'error' ? 'red' : 'amber'} />
        <Text style={styles.message}>{message}</Text>
      </View>
      {!isReadOnly && (
        <ChipRow label={message}>
          {actions.map((action) => (
            <Chip key={action.label} role="button" {...action} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  message: { flex: 1 },
});
