import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { runStorageOperation } from '@/lib/errors/storageError';
import type { FileService } from '@/lib/files/fileService';

/** Neither platform includes the cache directory in a system backup. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const fileService: FileService = {
  async pickFile() {
    // There is no type filter, because file providers label JSON and CSV files inconsistently.
    // Copying to the cache would read a file of any size before its size could be checked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      deleteCopy() {
        // The iOS picker always returns a copy. On Android, the URI identifies the original.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    await runStorageOperation(() => {
      file.parentDirectory.create({ idempotent: true });
      file.write(text);
    });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteExportedFiles(writtenBefore = Infinity) {
    const directory = getExportDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < writtenBefore) entry.delete();
    }
  },
};
