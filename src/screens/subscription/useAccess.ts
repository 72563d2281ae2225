import { useStore } from 'zustand';
import type { Access } from '../../domain/subscription/types';
import { useStores } from '../../store/context';

export function useAccess(): Access {
  return useStore(useStores().subscription, (state) => state.access);
}
