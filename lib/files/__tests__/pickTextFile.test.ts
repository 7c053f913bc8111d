import { createFakeFileService } from '@/tests/support/fakeFileService';

import { pickTextFile } from '../pickTextFile';

const files = createFakeFileService();

it('resolves to null when the picker is cancelled', async () => {
  expect(await pickTextFile(files)).toBeNull();
});

it('decodes UTF-8 without its byte-order mark', async () => {
  files.selectFile('\uFEFFTromsø 🌌', { name: 'a.csv' });

  expect(await pickTextFile(files)).toEqual({
    success: true,
    fileName: 'a.csv',
    text: 'Tromsø 🌌',
  });
});

it.each([
  ['Latin-1 text', 'notUtf8', Buffer.from('Tromsø', 'latin1')],
  ['white space', 'empty', ' \r\n'],
])('refuses %s as %s', async (_, reason, content) => {
  files.selectFile(content);

  expect(await pickTextFile(files)).toMatchObject({ success: false, reason });
});

it('accepts a file of exactly 100 MB', async () => {
  files.selectFile('text', { sizeBytes: 100_000_000 });

  expect((await pickTextFile(files)).success).toBe(true);
});

it('refuses a file over 100 MB before reading it', async () => {
  const { readBytes } = files.selectFile('text', { sizeBytes: 100_000_001 });

  expect((await pickTextFile(files)).reason).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['is read', {}],
  ['is too large', { sizeBytes: Infinity }],
  ['fails to read', { readBytes: () => Promise.reject(new Error('I/O error')) }],
])('deletes the copy of a file that %s', async (_, overrides) => {
  const { deleteCopy } = files.selectFile('text', overrides);

  await Promise.allSettled([pickTextFile(files)]);

  expect(deleteCopy).toHaveBeenCalledTimes(1);
});
