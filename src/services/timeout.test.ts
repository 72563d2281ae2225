import { applyTimeout, TimeoutError } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to a result that arrives in time', async () => {
  await expect(applyTimeout(Promise.resolve('result'), 1000)).resolves.toBe('result');
});

it('rejects with the error of the promise', async () => {
  await expect(applyTimeout(Promise.reject(new Error('refused')), 1000)).rejects.toThrow('refused');
});

it('rejects with a TimeoutError when the promise never settles', async () => {
  const result = applyTimeout(new Promise(() => undefined), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});
