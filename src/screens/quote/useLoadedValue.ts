import { useEffect, useState } from 'react';

import { describeError } from '../../domain/errors';

export type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; message: string; retry: () => void };

/** Calls `load` on mount and whenever its identity changes. */
export function useLoadedValue<Value>(load: () => Promise<Value>): LoadState<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attemptCount + 1);
    load().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setState({ status: 'failed', message: describeError(error), retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return state;
}
