import { createDecimalSchema, createOptionalDecimalSchema } from './fieldSchemas';

const range = { decimalCount: 3, min: 500, max: 30_000, suffix: ' m' };

it.each([
  ['0.5', 500],
  ['30', 30_000],
])('accepts the limit "%s"', (text, expected) => {
  expect(createDecimalSchema(range).parse(text)).toBe(expected);
});

it.each(['0.499', '30.001', 'abc'])('names the range for "%s"', (text) => {
  expect(createDecimalSchema(range).safeParse(text).error.issues[0].message).toBe('Enter 0.5 to 30 m');
});

it('asks for a number when a required field is blank', () => {
  expect(createDecimalSchema(range).safeParse('').error.issues[0].message).toBe('Enter a number');
});

it('names the decimal limit for a value with too many decimals', () => {
  expect(createDecimalSchema(range).safeParse('2.4001').error.issues[0].message).toBe(
    'Use at most 3 decimals',
  );
});

it('parses a blank optional field to null', () => {
  expect(createOptionalDecimalSchema(range).parse(' ')).toBeNull();
});
