import { asyncNoop, noop } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/lib/files/fileService';

/** Picks with a file input and shares by downloading, so it creates no temporary files. */
export const browserFileService: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: noop,
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteExportedFiles: asyncNoop,
};
