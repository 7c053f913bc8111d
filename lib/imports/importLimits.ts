import { formatNumber } from '@/lib/text/formatCount';

/** Together with the file size limit, these bound the time and memory of an import. */
export const IMPORT_LIMITS = {
  /** Spreadsheet rows with data, calendar events or backed-up trips. */
  entryCount: 100_000,
  columnCount: 2000,
  cellCount: 5_000_000,
  /** In UTF-16 code units. Excel allows 32,767 and Google Sheets 50,000. */
  cellLength: 50_000,
  rowLength: 120_000,
} as const;

/** Why a whole file is refused. Both fields are shown in the interface. */
export interface FileError {
  title: string;
  description: string;
}

export function createEntryLimitError(entryName: 'rows' | 'events' | 'trips'): FileError {
  return {
    title: `This file has too many ${entryName}`,
    description: `Daybound reads up to ${formatNumber(IMPORT_LIMITS.entryCount)} ${entryName} at a time. Try a smaller file.`,
  };
}
