import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the right of the title, such as a total. */
  value?: string;
  /** `fields` leaves the wider gap that labelled inputs need. */
  spacing?: 'rows' | 'fields';
  children: ReactNode;
}

export function Section({ title, value, spacing = 'rows', children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, spacing === 'fields' && styles.fields]}>
      <View style={styles.heading}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="label" color="navy">
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.sm, marginTop: theme.spacing.xs },
  fields: { gap: theme.spacing.md, marginTop: theme.spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  title: { flex: 1 },
});
