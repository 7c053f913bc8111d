export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made, if any. The original is never touched. */
  deleteCopy(): void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Opens the system's document picker. Resolves to null if it is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /**
   * Writes `file` as UTF-8 to the export directory and opens the share sheet. Resolves when the
   * sheet closes, whether or not a destination was chosen.
   */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the exported files written before the timestamp `writtenBefore`; by default, all. */
  deleteExportedFiles(writtenBefore?: number): Promise<void>;
}
