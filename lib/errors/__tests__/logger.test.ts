import { attempt } from 'es-toolkit';

import { createLogger } from '../logger';
import { StorageError } from '../storageError';

function getLogEntry(error) {
  const writeEntry = jest.fn();
  createLogger(writeEntry).logError('saveTrip', error);
  return writeEntry.mock.lastCall[0];
}

it('records the operation and the error type', () => {
  expect(getLogEntry(new TypeError('x'))).toMatch(/^saveTrip failed with TypeError\n/);
});

it('records the stack frames', () => {
  expect(getLogEntry(new Error('x'))).toContain('logger.test.ts');
});

it('records the type and code of a cause', () => {
  const cause = Object.assign(new RangeError('x'), { code: 'ENOSPC' });

  expect(getLogEntry(new StorageError(cause))).toContain('Caused by RangeError (ENOSPC)');
});

it.each([
  ['a message', new Error('invalid notes: Door code')],
  ['a message line that resembles a stack frame', new Error('Meet\n   at Door code')],
  ['a cause', new StorageError(new Error('Door code'))],
  ['a JSON syntax error', attempt(() => JSON.parse('Door code'))[0]],
  ['a thrown string', 'Door code'],
])('omits trip text in %s', (_, error) => {
  expect(getLogEntry(error)).not.toContain('Door code');
});
