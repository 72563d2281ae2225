import { type Context, createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { toIsoDate } from '../domain/dates';
import type { Services } from '../services/services';
import type { CompanyState } from './companyStore';
import type { Stores } from './createStores';
import type { FeedbackState } from './feedbackStore';

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);

export function useRequiredContext<T>(context: Context<T | null>, name: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useCompany<T>(selector: (state: CompanyState) => T): T {
  return useStore(useStores().company, selector);
}

export function useIsReadOnly(): boolean {
  return useStore(useStores().subscription, (state) => state.isReadOnly);
}

export function useFeedback(): Pick<FeedbackState, 'confirm' | 'showToast'> {
  return useStores().feedback.getState();
}

/** `yyyy-MM-dd`. */
export function useToday(): string {
  return toIsoDate(useServices().clock.getTime());
}
