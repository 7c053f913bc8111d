export function createFakeFileService() {
  let selectedFile = null;
  const service = {
    /** The shared files that have not been deleted, oldest first. */
    exportedFiles: [],

    /** Sets the result of the next `pickFile` call. `content` is text or bytes. */
    selectFile(content, overrides = {}) {
      const bytes = Uint8Array.from(Buffer.from(content));
      selectedFile = {
        name: 'picked-file',
        sizeBytes: bytes.length,
        readBytes: jest.fn(async () => bytes),
        deleteCopy: jest.fn(),
        ...overrides,
      };
      return selectedFile;
    },

    async pickFile() {
      const file = selectedFile;
      selectedFile = null;
      return file;
    },

    async shareTextFile(file) {
      service.exportedFiles.push({ ...file, writtenAt: Date.now() });
    },

    async deleteExportedFiles(writtenBefore = Infinity) {
      service.exportedFiles = service.exportedFiles.filter(
        ({ writtenAt }) => writtenAt >= writtenBefore,
      );
    },
  };
  return service;
}
