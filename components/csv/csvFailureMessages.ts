import {
  FILE_FAILURE_MESSAGES,
  type FailureMessage,
} from '@/components/imports/fileFailureMessages';
import type { CsvFileFailureReason } from '@/lib/csv/pickCsvFile';

const SAVE_INSTRUCTIONS =
  'In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.';

export const CSV_FAILURE_MESSAGES: Record<CsvFileFailureReason, FailureMessage> = {
  ...FILE_FAILURE_MESSAGES,
  workbook: { title: 'Save this workbook as CSV first', description: SAVE_INSTRUCTIONS },
  utf16: { title: 'This file is saved as UTF-16', description: SAVE_INSTRUCTIONS },
  notUtf8: { title: 'This file isn’t saved as CSV UTF-8', description: SAVE_INSTRUCTIONS },
};
