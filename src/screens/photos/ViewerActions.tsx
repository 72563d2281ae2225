import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTask } from '../../components/useTask';
import { describeError } from '../../domain/errors';
import { useFeedback, useIsReadOnly, useServices } from '../../store/context';

interface ViewerActionsProps {
  noun: 'photo' | 'drawing';
  /** The image with its marks, or `null` if flattening it failed. */
  sharedPath: string | null;
  onDelete: () => void;
}

/** Share and delete, for the header of a viewer. */
export function ViewerActions({ noun, sharedPath, onDelete }: ViewerActionsProps): ReactElement {
  const navigation = useNavigation();
  const { files, sharer } = useServices();
  const { confirm, showToast } = useFeedback();
  const isReadOnly = useIsReadOnly();
  const { runTask } = useTask();

  async function shareImage(): Promise<void> {
    try {
      if (sharedPath === null) showToast({ message: `To share this ${noun}, edit it and save it again.` });
      else if (await files.exists(sharedPath)) await sharer.shareFile(files.getUri(sharedPath), 'image/jpeg');
      else showToast({ message: `This ${noun}’s file is missing from the phone.` });
    } catch (error) {
      showToast({ message: describeError(error) });
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: 'It is removed from this phone, with its marks. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    onDelete();
  }

  return (
    <>
      <IconButton icon="share" label={`Share ${noun}`} onPress={() => runTask(shareImage)} />
      {!isReadOnly && (
        <IconButton icon="delete" label={`Delete ${noun}`} onPress={() => runTask(confirmDelete)} />
      )}
    </>
  );
}
