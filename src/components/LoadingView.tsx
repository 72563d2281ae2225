import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Text } from './Text';

export function LoadingView({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.view}>
      <ActivityIndicator size="large" color={theme.colors.orange} aria-label={label} />
      <Text color="secondaryText" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.xxl,
  },
});
