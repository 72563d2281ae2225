import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatCount } from '../../domain/format';
import { useStores } from '../../store/context';

/** The progress of adding photos, then any that failed. */
export function ImportStatus(): ReactElement | null {
  const { progress, failures, retryFailures, discardFailures } = useStore(useStores().photos);
  if (progress) {
    const { completedCount, totalCount } = progress;
    const label =
      totalCount === 1 ? 'Adding the photo' : `Adding photo ${completedCount + 1} of ${totalCount}`;
    return (
      <Card style={styles.status}>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <ProgressBar label={label} fraction={(completedCount + 0.5) / totalCount} />
      </Card>
    );
  }
  const [failure] = failures;
  if (!failure) return null;
  return (
    <View style={styles.status}>
      <Banner
        tone="red"
        title={`${formatCount(failures.length, 'photo')} not added`}
        message={failure.message}
      />
      <ButtonRow>
        <Button label="Discard" variant="outlined" onPress={discardFailures} />
        <Button label="Try again" onPress={() => void retryFailures()} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: theme.spacing.sm } });
