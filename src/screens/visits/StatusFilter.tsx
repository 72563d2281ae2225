import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { theme } from '../../constants/theme';
import { visitStatusLabels } from '../../domain/labels';
import { type VisitStatus, visitStatuses } from '../../domain/visit/types';

interface StatusFilterProps {
  value: VisitStatus | null;
  onChange: (status: VisitStatus | null) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Status"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...visitStatuses].map((status) => (
        <Chip
          key={status ?? 'all'}
          label={status === null ? 'All' : visitStatusLabels[status]}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -theme.spacing.lg },
  chips: { gap: 6, paddingHorizontal: theme.spacing.lg },
});
