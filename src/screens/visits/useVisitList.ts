import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../store/context';
import type { VisitListState } from '../../store/visitListStore';

/** The list, kept current while Home is focused: after each commit, and after a night in the background. */
export function useVisitList(): VisitListState {
  const { device } = useServices();
  const { visits, visitList } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { reloadVisits } = visitList.getState();
      void reloadVisits();
      const unsubscribeFromCommits = visits.subscribe((state, previous) => {
        if (state.commitCount !== previous.commitCount) void reloadVisits();
      });
      const unsubscribeFromForeground = device.onForegroundChange((isForeground) => {
        if (isForeground) void reloadVisits();
      });
      return () => {
        unsubscribeFromCommits();
        unsubscribeFromForeground();
      };
    }, [device, visits, visitList]),
  );

  return useStore(visitList);
}
