import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { TimeoutError } from '../timeout';
import { PRINT_TIMEOUT_MS, printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printToFile = jest.mocked(printToFileAsync);

beforeEach(() => printToFile.mockResolvedValue({ uri: 'file:///cache/print.pdf', numberOfPages: 1 }));
afterEach(() => jest.useRealTimers());

it('prints on A4 whatever the font size setting of the phone', async () => {
  await printer.printToPdf('<p>Quote</p>');

  expect(printToFile.mock.lastCall?.[0]).toMatchObject({ width: 595, height: 842, textZoom: 100 });
});

it('sets margins through the options on iOS and through CSS on Android, never both', async () => {
  await printer.printToPdf('<p>Quote</p>');

  expect({
    hasOptionMargins: printToFile.mock.lastCall?.[0]?.margins !== undefined,
    hasCssMargins: printer.pageCss.includes('margin'),
  }).toEqual({ hasOptionMargins: Platform.OS === 'ios', hasCssMargins: Platform.OS === 'android' });
});

it('rejects when the renderer never answers', async () => {
  jest.useFakeTimers();
  printToFile.mockReturnValue(new Promise(() => undefined));

  const result = printer.printToPdf('<p>Quote</p>');
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});
