import { useStore } from 'zustand';
import type { BackupState } from '../../store/backupStore';
import { useStores } from '../../store/context';

export function useBackup<T>(selector: (state: BackupState) => T): T {
  return useStore(useStores().backup, selector);
}
