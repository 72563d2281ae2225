/** Long work that yields its completed fraction, from 0 to 1, so that a caller can render or cancel. */
export type Task<Result> = Generator<number, Result, void>;

/** The number of rows that a task handles between two yields. */
export const ROWS_PER_STEP = 500;

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
