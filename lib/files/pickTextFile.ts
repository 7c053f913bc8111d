import { attempt } from 'es-toolkit';

import type { FileService, PickedFile } from './fileService';

export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1e6;

export type TextFileResult =
  | { success: true; fileName: string; text: string }
  | { success: false; reason: 'tooLarge' | 'empty' }
  | { success: false; reason: 'notUtf8'; fileName: string; bytes: Uint8Array };

async function readTextFile(file: PickedFile): Promise<TextFileResult> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { success: false, reason: 'tooLarge' };

  const bytes = await file.readBytes();
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) return { success: false, reason: 'notUtf8', fileName: file.name, bytes };
  if (text.trim() === '') return { success: false, reason: 'empty' };
  return { success: true, fileName: file.name, text };
}

/**
 * Opens the picker and decodes the chosen file, without its byte-order mark. Resolves to null if
 * the picker is cancelled, and rejects if the file cannot be read.
 */
export async function pickTextFile(files: FileService): Promise<TextFileResult | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    return await readTextFile(file);
  } finally {
    file.deleteCopy();
  }
}
