import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { describeError } from '../../domain/errors';
import { useServices, useStores } from '../../store/context';
import { isNewerDatabaseError } from '../../store/startupFailure';
import { JobProgress } from '../backup/JobProgress';

const explanations = {
  render: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your work is safe, including what you were typing.',
  },
  startup: {
    title: 'Lineset could not start',
    message:
      'Nothing has been changed or deleted. Try again, or restart the phone. Deleting the app would delete your work.',
  },
  newerDatabase: {
    title: 'Update Lineset',
    message:
      'Your work was saved by a newer version of Lineset, and this one has left it untouched. Update the app to open it.',
  },
};

interface RecoveryScreenProps {
  /** `render`: a screen threw. `startup`: the database or the stores did not load. */
  phase: 'render' | 'startup';
  error: unknown;
  onRetry: () => void;
}

/** The stores outlive a render error, so the data can be saved even if no screen works. */
function BackupButton(): ReactElement {
  const { shareBackup } = useStores().backup.getState();
  const { isRunning, errorMessage, runTask } = useTask();
  return (
    <>
      <Button
        variant="outlined"
        label="Make a backup"
        isBusy={isRunning}
        onPress={() => runTask(shareBackup)}
      />
      <JobProgress />
      {errorMessage && <Banner tone="red" title="No backup was made" message={errorMessage} />}
    </>
  );
}

export function RecoveryScreen({ phase, error, onRetry }: RecoveryScreenProps): ReactElement {
  const { device } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const { runTask } = useTask();
  const isNewerDatabase = isNewerDatabaseError(error);

  async function handleCopy(): Promise<void> {
    await device.copyText([describeError(error), error instanceof Error ? error.stack : ''].join('\n'));
    setIsCopied(true);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <MessageView illustration="error" {...explanations[isNewerDatabase ? 'newerDatabase' : phase]}>
          <Button variant="action" icon="refresh" label="Try again" onPress={onRetry} />
          {phase === 'render' && <BackupButton />}
          {!isNewerDatabase && (
            <>
              <Text variant="caption" numberOfLines={4} style={styles.detail}>
                {describeError(error)}
              </Text>
              <Button
                variant="plain"
                icon={isCopied ? 'check' : 'content-copy'}
                label={isCopied ? 'Copied' : 'Copy the details'}
                onPress={() => runTask(handleCopy)}
              />
            </>
          )}
        </MessageView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: theme.spacing.sm },
  detail: { marginTop: theme.spacing.md, textAlign: 'center' },
});
