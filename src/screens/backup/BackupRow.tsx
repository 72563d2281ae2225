import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { formatLongDate, toIsoDate } from '../../domain/dates';
import { useBackup } from './useBackup';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = useBackup((state) => state.lastBackupAt);
  return (
    <ListRow
      icon="backup"
      iconTone={lastBackupAt === null ? 'amber' : undefined}
      title="Backup and restore"
      detail={
        lastBackupAt === null ? 'No backup yet' : `Last backup ${formatLongDate(toIsoDate(lastBackupAt))}`
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
