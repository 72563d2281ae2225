import type { Task } from '../domain/prices/task';

/** The longest time for which a task holds the JavaScript thread. */
const SLICE_MS = 40;

/** Runs `task` and lets the screen render between slices. `onProgress` can throw to abandon it. */
export async function runInSlices<Result>(
  task: Task<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceStartTime = Date.now();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartTime < SLICE_MS) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  }
}
