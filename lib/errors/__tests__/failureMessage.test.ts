import { getFailureMessage } from '../failureMessage';
import { NewerFormatError } from '../newerFormatError';
import { StorageError } from '../storageError';

it.each([
  [new StorageError(new Error('disk full')), 'Not saved. Free up some space and try again.'],
  [new NewerFormatError('settings'), 'Not saved. Update Daybound and try again.'],
  [new TypeError('undefined is not a function'), 'Not saved. Please try again.'],
])('describes %p as "%s"', (error, expected) => {
  expect(getFailureMessage('Not saved.', error)).toBe(expected);
});
