export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No result within timeoutMs=${timeoutMs}`);
  }
}

/** Rejects with a `TimeoutError` unless `promise` settles within `timeoutMs`. The work is not cancelled. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
