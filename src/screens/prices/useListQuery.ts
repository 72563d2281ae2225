import { useEffect, useState } from 'react';

import { describeError } from '../../domain/errors';
import { usePrices } from './usePrices';

export interface ListQuery<Data> {
  /** `null` while loading and after a failure. */
  data: Data | null;
  errorMessage: string | null;
  retry: () => void;
}

/** Runs `load` again after each import. `load` must keep its identity, as a store's method does. */
export function useListQuery<Data>(load: () => Promise<Data>): ListQuery<Data> {
  const listId = usePrices((state) => state.summary?.id);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Omit<ListQuery<Data>, 'retry'>>({ data: null, errorMessage: null });

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ data, errorMessage: null }),
      (error) => isCurrent && setResult({ data: null, errorMessage: describeError(error) }),
    );
    return () => void (isCurrent = false);
  }, [load, listId, attemptCount]);

  function retry(): void {
    setResult({ data: null, errorMessage: null });
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
