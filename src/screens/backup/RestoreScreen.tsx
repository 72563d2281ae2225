import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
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
import { formatDateTime } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { useFeedback, useStores } from '../../store/context';
import { JobProgress } from './JobProgress';
import { useBackup } from './useBackup';

export function RestoreScreen(): ReactElement | null {
  const { restoreCheckedBackup, discardBackup, cancelJob } = useStores().backup.getState();
  const { confirm } = useFeedback();
  const manifest = useBackup((state) => state.checkedBackup?.manifest);
  const hasJob = useBackup((state) => state.progress !== null);
  const { isRunning, errorMessage, runTask } = useTask();
  usePreventRemove(isRunning, cancelJob);
  useEffect(() => () => void discardBackup(), [discardBackup]);

  if (!manifest) return null;
  const { contents } = manifest;

  async function handleRestore(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace everything on this phone?',
      message: 'Any visit or change that is not in this backup will be lost. This cannot be undone.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) await restoreCheckedBackup();
  }

  const footer = hasJob ? (
    <JobProgress />
  ) : (
    <>
      {errorMessage && <Banner tone="red" title="Nothing was changed" message={errorMessage} />}
      <Button
        variant="action"
        icon="settings-backup-restore"
        label="Restore this backup"
        onPress={() => runTask(handleRestore)}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Restore" subtitle={contents.companyName} />}
      footer={footer}
      showsReadOnlyNotice={false}
    >
      <SummaryCard label="This backup holds" value={formatCount(contents.visitCount, 'visit')}>
        <Text variant="caption" color="secondaryOnDark">
          Made on {formatDateTime(manifest.createdAt)}
        </Text>
      </SummaryCard>
      <Banner tone="green" title="Checked and complete" />
      <Banner
        tone="amber"
        title="Restoring replaces what is on this phone"
        message="That means every visit, the price list and your company details. Your trial or subscription stays as it is."
      />
      <Section title="Also inside">
        <RowGroup>
          <ListRow icon="photo-camera" title={formatCount(contents.photoCount, 'photo')} />
          <ListRow icon="draw" title={formatCount(contents.drawingCount, 'drawing')} />
          <ListRow icon="picture-as-pdf" title={formatCount(contents.documentCount, 'document')} />
          <ListRow icon="sell" title={formatCount(contents.priceItemCount, 'price list item')} />
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
