import { useNavigation } from '@react-navigation/native';

import { useTask } from '../../../components/useTask';
import type { PriceLinks } from '../../../domain/prices/types';
import { usePrices } from '../usePrices';

interface LinkSaver {
  isSaving: boolean;
  errorMessage: string | null;
  /** Saves, calls `onSaved` and goes back. After a failure the screen stays, with its input. */
  saveLinks: (update: (links: PriceLinks) => PriceLinks, onSaved?: () => void) => void;
}

export function useSaveLinks(): LinkSaver {
  const navigation = useNavigation();
  const updateLinks = usePrices((state) => state.updateLinks);
  const { isRunning, errorMessage, runTask } = useTask();
  return {
    isSaving: isRunning,
    errorMessage,
    saveLinks: (update, onSaved) =>
      runTask(async () => {
        await updateLinks(update);
        onSaved?.();
        if (navigation.isFocused()) navigation.goBack();
      }),
  };
}
