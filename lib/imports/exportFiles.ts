import type { TextFile } from '@/lib/files/fileService';
import { MAX_FILE_SIZE_BYTES } from '@/lib/files/pickTextFile';

import { IMPORT_LIMITS } from './importLimits';

type FileFactory<Entry> = (entries: readonly Entry[]) => Promise<TextFile>;

async function createParts<Entry>(
  entries: readonly Entry[],
  createFile: FileFactory<Entry>,
): Promise<TextFile[]> {
  if (entries.length <= IMPORT_LIMITS.entryCount) {
    const file = await createFile(entries);
    if (new TextEncoder().encode(file.text).length <= MAX_FILE_SIZE_BYTES) return [file];
  }
  const middleIndex = Math.ceil(entries.length / 2);
  return [
    ...(await createParts(entries.slice(0, middleIndex), createFile)),
    ...(await createParts(entries.slice(middleIndex), createFile)),
  ];
}

/** Returns one file, or several numbered ones if one would exceed the limits of an import. */
export async function createExportFiles<Entry>(
  entries: readonly Entry[],
  createFile: FileFactory<Entry>,
): Promise<TextFile[]> {
  const files = await createParts(entries, createFile);
  if (files.length === 1) return files;
  return files.map((file, index) => ({
    ...file,
    name: file.name.replace(/\.\w+$/, `-part-${index + 1}$&`),
  }));
}
