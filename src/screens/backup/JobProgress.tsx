import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import type { BackupJob } from '../../store/backupStore';
import { useBackup } from './useBackup';

const jobLabels: Record<BackupJob, string> = {
  backup: 'Making the backup',
  check: 'Checking the backup',
  restore: 'Restoring the backup',
};

export function JobProgress(): ReactElement | null {
  const progress = useBackup((state) => state.progress);
  const cancelJob = useBackup((state) => state.cancelJob);
  if (!progress) return null;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="strong">{jobLabels[progress.job]}</Text>
        <ProgressBar label={jobLabels[progress.job]} fraction={progress.fraction} />
        <Text variant="caption">Keep Lineset open until it finishes.</Text>
      </View>
      <Button variant="outlined" label="Stop" onPress={cancelJob} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
  progress: { flex: 1, gap: theme.spacing.sm },
});
