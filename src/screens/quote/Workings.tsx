import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';

/** Where a calculated figure came from, one step a line. */
export function Workings({ steps }: { steps: string[] }): ReactElement {
  return (
    <Section title="How it was worked out">
      <View style={styles.panel}>
        {steps.map((step, index) => (
          <Text key={index} variant="caption" color="text">
            {step}
          </Text>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderRadius: theme.radii.inner,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.inset,
  },
});
