import { createBackupText } from '@/tests/support/backups';
import { createFakeFileService } from '@/tests/support/fakeFileService';

import { pickImportFile } from '../pickImportFile';

const CSV_TEXT = 'Country,Date\nPeru,2024-05-01';
const ZIP_BYTES = [0x50, 0x4b, 0x03, 0x04, 0x00, 0xe4];

function pickFile(content, name = 'file.txt') {
  const files = createFakeFileService();
  files.selectFile(content, { name });
  return pickImportFile(files);
}

it.each([
  ['csv', CSV_TEXT],
  ['csv', 'PK,2024-05-01'],
  ['csv', `${CSV_TEXT},a\0b`],
  ['ics', '\uFEFFBEGIN:VCALENDAR\r\nEND:VCALENDAR'],
])('detects the format %s in %j', async (format, text) => {
  expect(await pickFile(text)).toMatchObject({ success: true, format });
});

it('detects a backup', async () => {
  expect(await pickFile(await createBackupText([]))).toMatchObject({ format: 'backup' });
});

it.each([
  ['an empty file', 'empty', '', 'a.csv'],
  ['a zip file', 'zip', ZIP_BYTES, 'me.ical.zip'],
  ['an .xlsx file', 'workbook', ZIP_BYTES, 'a.xlsx'],
  ['an .xls file', 'workbook', [0xd0, 0xcf, 0x11, 0xe0], 'a.xls'],
  ['UTF-16', 'utf16', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le'), 'a.csv'],
  ['unmarked UTF-16', 'utf16', Buffer.from(CSV_TEXT, 'utf16le'), 'a.csv'],
  ['Latin-1', 'notUtf8', Buffer.from('Tromsø,NO', 'latin1'), 'a.csv'],
  ['a web page', 'unsupported', '<!DOCTYPE html>', 'a.csv'],
])('refuses %s with the reason %s', async (_, reason, content, name) => {
  expect(await pickFile(content, name)).toEqual({ success: false, reason });
});
