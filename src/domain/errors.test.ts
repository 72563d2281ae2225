import { describeError, UserFacingError } from './errors';

it('names a full disk that is the cause of a failed query', () => {
  const error = new Error('Failed query: insert', { cause: new Error('database or disk is full') });
  expect(describeError(error)).toContain('storage is full');
});

it('returns the message of a UserFacingError unchanged', () => {
  expect(describeError(new UserFacingError('Save it as CSV.'))).toBe('Save it as CSV.');
});
