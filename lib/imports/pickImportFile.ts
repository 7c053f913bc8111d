import type { FileService } from '@/lib/files/fileService';
import { pickTextFile } from '@/lib/files/pickTextFile';

export interface ImportFile {
  format: 'csv' | 'ics' | 'backup';
  fileName: string;
  text: string;
}

export type ImportFailureReason =
  'tooLarge' | 'empty' | 'zip' | 'workbook' | 'utf16' | 'notUtf8' | 'unsupported';

export type ImportFileResult =
  ({ success: true } & ImportFile) | { success: false; reason: ImportFailureReason };

/** Long enough for the name of the first entry of a zip file. */
const PREFIX_LENGTH = 256;
/** HTML, XML, a JSON array, PDF, RTF, PNG and JPEG. */
const UNSUPPORTED_PREFIX = /^\s*(?:<[!?a-z]|\[\s*[{["]|%PDF|\{\\rtf|\x89PNG|\xFF\xD8)/i;

/** Recognises the formats that are commonly mistaken for CSV UTF-8, only to select a message. */
function findFailureReason(prefix: string, fileName: string): ImportFailureReason | undefined {
  if (prefix.startsWith('PK\x03\x04')) {
    // .xlsx, .numbers and .ods are zip files too.
    return /\.zip$/i.test(fileName) || prefix.includes('.ics') ? 'zip' : 'workbook';
  }
  if (prefix.startsWith('\xD0\xCF')) return 'workbook';
  // UTF-16 without a byte-order mark can be valid UTF-8, with NUL between the letters.
  if (/^(?:\xFF\xFE|\xFE\xFF)/.test(prefix) || prefix.slice(0, 2).includes('\0')) return 'utf16';
  return UNSUPPORTED_PREFIX.test(prefix) ? 'unsupported' : undefined;
}

/** Goes by content, because file providers name and label files inconsistently. */
function detectFormat(prefix: string): ImportFile['format'] {
  if (/^\s*BEGIN:VCALENDAR/i.test(prefix)) return 'ics';
  return /^\s*\{\s*"/.test(prefix) ? 'backup' : 'csv';
}

/** A `pickTextFile` that identifies the format of the file. */
export async function pickImportFile(files: FileService): Promise<ImportFileResult | null> {
  const file = await pickTextFile(files);
  if (!file) return null;
  if (file.success) {
    const prefix = file.text.slice(0, PREFIX_LENGTH);
    const reason = findFailureReason(prefix, file.fileName);
    return reason ? { success: false, reason } : { ...file, format: detectFormat(prefix) };
  }
  if (file.reason !== 'notUtf8') return file;
  const prefix = String.fromCharCode(...file.bytes.subarray(0, PREFIX_LENGTH));
  return { success: false, reason: findFailureReason(prefix, file.fileName) ?? 'notUtf8' };
}
