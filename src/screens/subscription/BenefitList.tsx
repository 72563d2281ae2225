import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';

const benefits = [
  'Unlimited surveys and quotes',
  'Your logo on every PDF',
  'Works with no signal',
  'We never receive your data',
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={22} color={theme.colors.action} />
          <Text variant="strong" style={styles.label}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.spacing.sm, padding: theme.spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  label: { flex: 1 },
});
