import { StackActions, useNavigation } from '@react-navigation/native';

import { describeError } from '../../domain/errors';
import type { Visit } from '../../domain/visit/types';
import { useFeedback, useStores } from '../../store/context';

/** The returned function asks first, and leads to Home once the visit is deleted. */
export function useDeleteVisit({ id, customerName }: Visit): () => Promise<void> {
  const navigation = useNavigation();
  const { visits } = useStores();
  const { confirm, showToast } = useFeedback();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Delete this visit?',
      message: `The survey, photos, quotes and documents for ${customerName} will be deleted. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await visits.getState().deleteVisit(id);
    } catch (error) {
      const message = describeError(error);
      await confirm({ title: 'The visit was not deleted', message, confirmLabel: 'OK', cancelLabel: null });
      return;
    }
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: 'Visit deleted' });
  };
}
