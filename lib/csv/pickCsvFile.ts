import type { FileService } from '@/lib/files/fileService';
import { pickTextFile } from '@/lib/files/pickTextFile';

export type CsvFileFailureReason = 'tooLarge' | 'empty' | 'workbook' | 'utf16' | 'notUtf8';

export type CsvFileResult =
  | { success: true; fileName: string; text: string }
  | { success: false; reason: CsvFileFailureReason };

/** By the first two bytes of a file. They select the error message, never a decoder. */
const REASONS_BY_SIGNATURE: Record<string, CsvFileFailureReason> = {
  PK: 'workbook', // .xlsx, .numbers and .ods
  '\xD0\xCF': 'workbook', // .xls
  '\xFF\xFE': 'utf16',
  '\xFE\xFF': 'utf16',
};

function rejectBinaryFile(signature: string): CsvFileResult {
  return { success: false, reason: REASONS_BY_SIGNATURE[signature] ?? 'notUtf8' };
}

/** A `pickTextFile` that identifies the formats which are commonly mistaken for CSV UTF-8. */
export async function pickCsvFile(files: FileService): Promise<CsvFileResult | null> {
  const file = await pickTextFile(files);
  if (!file) return null;
  // UTF-16 without a byte-order mark can be valid UTF-8, with NUL between the letters.
  if (file.success)
    return file.text.includes('\0') ? rejectBinaryFile(file.text.slice(0, 2)) : file;
  if (file.reason !== 'notUtf8') return file;
  return rejectBinaryFile(String.fromCharCode(...file.bytes.subarray(0, 2)));
}
