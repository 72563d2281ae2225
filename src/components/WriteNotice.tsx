import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { theme } from '../constants/theme';
import { useIsReadOnly, useStores } from '../store/context';
import { Banner } from './Banner';

/** Says why edits are not being saved: a failed write, or no subscription. */
export function WriteNotice({ showsReadOnly }: { showsReadOnly: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { writes } = useStores();
  const failureMessage = useStore(writes, (state) => [...state.failures.values()][0]?.message);
  const isReadOnly = useIsReadOnly();

  if (failureMessage === undefined && !(isReadOnly && showsReadOnly)) return null;
  return (
    <View style={styles.notice} aria-live="polite">
      {failureMessage === undefined ? (
        <Banner
          tone="amber"
          icon="lock"
          title="View only"
          actionLabel="Subscribe to edit"
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <Banner
          tone="red"
          title="Your changes are not saved yet"
          message={failureMessage}
          actionLabel="Retry"
          onPress={() => void writes.getState().retryFailures()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
  },
});
