import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { useStores } from '../../store/context';

/** The progress of printing, or why the last action failed. */
export function TaskStatus({ errorMessage }: { errorMessage: string | null }): ReactElement | null {
  const progress = useStore(useStores().documents, (state) => state.progress);
  if (errorMessage)
    return <Banner tone="red" title="That didn’t work. Nothing was lost." message={errorMessage} />;
  if (!progress) return null;
  return (
    <View style={styles.progress}>
      <Text variant="label" aria-live="polite">
        {progress.label}…
      </Text>
      <ProgressBar label={progress.label} fraction={progress.fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
});
