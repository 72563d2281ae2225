import { useEffect, useState } from 'react';
import { describeError } from '../../domain/errors';
import type { Plan } from '../../domain/subscription/types';
import { useStores } from '../../store/context';

type PlanRequest =
  { phase: 'loading' } | { phase: 'loaded'; plans: Plan[] } | { phase: 'failed'; message: string };

/** Asks the store for its plans, and for the current subscription with them. */
export function usePlans(): { request: PlanRequest; retry: () => void } {
  const { listPlans, refresh } = useStores().subscription.getState();
  const [request, setRequest] = useState<PlanRequest>({ phase: 'loading' });

  useEffect(() => {
    if (request.phase !== 'loading') return;
    void refresh();
    listPlans().then(
      (plans) => setRequest({ phase: 'loaded', plans }),
      (error: unknown) => setRequest({ phase: 'failed', message: describeError(error) }),
    );
  }, [request, listPlans, refresh]);

  return { request, retry: () => setRequest({ phase: 'loading' }) };
}
