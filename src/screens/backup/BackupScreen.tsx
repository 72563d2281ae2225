import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { formatShortDate, toIsoDate } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import type { ScreenProps } from '../../navigation/routes';
import { useFeedback, useStores, useToday } from '../../store/context';
import { JobProgress } from './JobProgress';
import { useBackup } from './useBackup';

const failureTitles = { backup: 'The backup did not finish', restore: 'Nothing was restored' };

function buildSavedQuestion(missingFileCount: number): string {
  const question = 'Lineset cannot tell whether the file reached the place you chose.';
  if (missingFileCount === 0) return question;
  return `${question} The backup leaves out ${formatCount(missingFileCount, 'file')} that this phone no longer has.`;
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { shareBackup, confirmBackupSaved, pickBackup, cancelJob } = useStores().backup.getState();
  const { confirm } = useFeedback();
  const today = useToday();
  const lastBackupAt = useBackup((state) => state.lastBackupAt);
  const hasJob = useBackup((state) => state.progress?.job === 'backup' || state.progress?.job === 'check');
  const { isRunning, errorMessage, runTask } = useTask();
  const [action, setAction] = useState<keyof typeof failureTitles>('backup');
  usePreventRemove(hasJob, cancelJob);

  async function handleBackup(): Promise<void> {
    setAction('backup');
    const missingFileCount = await shareBackup();
    const isSaved = await confirm({
      title: 'Did you save the backup?',
      message: buildSavedQuestion(missingFileCount),
      confirmLabel: 'Yes, saved',
      cancelLabel: 'Not yet',
    });
    if (isSaved) await confirmBackupSaved();
  }

  async function handleRestore(): Promise<void> {
    setAction('restore');
    if (await pickBackup()) navigation.navigate('Restore');
  }

  const footer = hasJob ? (
    <JobProgress />
  ) : (
    <>
      {errorMessage && <Banner tone="red" title={failureTitles[action]} message={errorMessage} />}
      <Button
        variant="action"
        icon="backup"
        label="Make a backup"
        isBusy={isRunning && action === 'backup'}
        isDisabled={isRunning && action !== 'backup'}
        onPress={() => runTask(handleBackup)}
      />
      <Button
        variant="outlined"
        label="Restore from a backup"
        isBusy={isRunning && action === 'restore'}
        isDisabled={isRunning && action !== 'restore'}
        onPress={() => runTask(handleRestore)}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Backup and restore" />}
      footer={footer}
      showsReadOnlyNotice={false}
    >
      <SummaryCard
        label="Last backup"
        value={lastBackupAt === null ? 'None yet' : formatShortDate(toIsoDate(lastBackupAt), today)}
      >
        <Text variant="caption" color="secondaryOnDark">
          Your work is stored only on this phone. Save a backup somewhere else, such as your cloud drive or a
          computer.
        </Text>
      </SummaryCard>
      <Section title="One file holds">
        <RowGroup>
          <ListRow icon="assignment" title="Visits and quotes" detail="Surveys, revisions and signatures" />
          <ListRow
            icon="photo-library"
            title="Photos and documents"
            detail="With mark-ups, drawings and PDFs"
          />
          <ListRow icon="business" title="Company and prices" detail="Your logo, terms and price list" />
        </RowGroup>
      </Section>
      <Text variant="caption">The file is not encrypted, so keep it somewhere private.</Text>
    </ScreenLayout>
  );
}
