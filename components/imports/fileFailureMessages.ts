import { MAX_FILE_SIZE_MB } from '@/lib/files/pickTextFile';
import type { FileError } from '@/lib/imports/importLimits';
import type { ImportFailureReason } from '@/lib/imports/pickImportFile';

/** Messages for the failures of `pickTextFile` that do not depend on the file format. */
export const FILE_FAILURE_MESSAGES = {
  tooLarge: {
    title: 'This file is too large',
    description: `Daybound opens files of up to ${MAX_FILE_SIZE_MB} MB. Check that you chose the right one.`,
  },
  empty: {
    title: 'This file is empty',
    description: 'It may not have finished saving or downloading. Try another copy.',
  },
  readError: {
    title: 'This file couldn’t be opened',
    description: 'If it’s in a cloud drive, download it to this phone and try again.',
  },
} satisfies Record<string, FileError>;

const SAVE_INSTRUCTIONS =
  'In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.';

export const IMPORT_FAILURE_MESSAGES: Record<ImportFailureReason | 'readError', FileError> = {
  ...FILE_FAILURE_MESSAGES,
  zip: {
    title: 'Unpack this zip file first',
    description:
      'Open it in your Files app, then choose the calendar (.ics) or CSV file from inside.',
  },
  workbook: { title: 'Save this workbook as CSV first', description: SAVE_INSTRUCTIONS },
  utf16: { title: 'This file is saved as UTF-16', description: SAVE_INSTRUCTIONS },
  notUtf8: { title: 'This file isn’t saved as CSV UTF-8', description: SAVE_INSTRUCTIONS },
  unsupported: {
    title: 'Daybound can’t read this file',
    description: 'Choose a spreadsheet saved as CSV, a calendar (.ics) or a Daybound backup.',
  },
};
