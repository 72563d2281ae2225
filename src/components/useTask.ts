import { useRef, useState } from 'react';

import { describeError } from '../domain/errors';

interface Task {
  isRunning: boolean;
  /** Why the last run failed, in the installer's words. */
  errorMessage: string | null;
  /** Does nothing while an earlier run is in progress, so a double tap runs `action` once. */
  runTask: (action: () => Promise<unknown>) => void;
}

/** The progress and failure of an asynchronous action that a screen starts. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'runTask'>>({ isRunning: false, errorMessage: null });
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    try {
      await action();
      setState({ isRunning: false, errorMessage: null });
    } catch (error) {
      setState({ isRunning: false, errorMessage: describeError(error) });
    }
    isRunningRef.current = false;
  }

  return { ...state, runTask: (action) => void runAction(action) };
}
