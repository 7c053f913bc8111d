import { isNotNil } from 'es-toolkit';
import { z } from 'zod';

import { addDays, getDayDifference, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { Settings } from '@/lib/settings/settings';
import { getEntryGroup, MAP_FIELDS } from '@/lib/settings/settingsGroups';
import type { Versioned } from '@/lib/storage/localRecord';
import type { StoredDocument } from '@/lib/storage/storedDocument';
import { timestampSchema, type Trip } from '@/lib/trips/trip';

const REMINDER_CHANGE_COUNT = 5;
const REMINDER_AGE_DAYS = 30;

export interface BackupStatus {
  lastBackupAt: number | null;
  /** The timestamp of the newest change at the last backup or dismissal of the reminder. */
  reminderCursor: number;
  /** The first change after `reminderCursor`. A later edit of that field overwrites its own timestamp. */
  firstChangeAt?: number;
}

export const BACKUP_STATUS_DOCUMENT: StoredDocument<BackupStatus> = {
  name: 'backupStatus',
  schema: z.object({
    lastBackupAt: timestampSchema.nullable(),
    reminderCursor: timestampSchema,
    firstChangeAt: timestampSchema.optional(),
  }),
  defaultValue: { lastBackupAt: null, reminderCursor: 0 },
};

/** Returns the timestamps of each trip, visited country and stay limit. Preferences are omitted. */
export function listBackupItems(trips: readonly Trip[], settings: Settings): Versioned[] {
  const entryGroups = MAP_FIELDS.flatMap((field) =>
    Object.keys(settings[field]).map((key) => getEntryGroup(field, key)),
  );
  return [
    ...trips,
    ...entryGroups.map((group) => ({
      updatedAt: settings.fieldUpdatedAt[group] ?? settings.updatedAt,
    })),
  ];
}

export function getReminderCursor(items: readonly Versioned[]): number {
  return items.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), 0);
}

/** Returns the timestamp of the first change after `reminderCursor`, or null if there is none. */
export function findFirstChangeAt(
  items: readonly Versioned[],
  { reminderCursor, firstChangeAt = Infinity }: BackupStatus,
): number | null {
  const timestamps = items
    .filter(({ updatedAt }) => updatedAt > reminderCursor)
    .flatMap(({ updatedAt, fieldUpdatedAt = {} }) => [updatedAt, ...Object.values(fieldUpdatedAt)])
    .filter(isNotNil)
    .filter((timestamp) => timestamp > reminderCursor);
  if (timestamps.length === 0) return null;
  return timestamps.reduce((first, timestamp) => Math.min(first, timestamp), firstChangeAt);
}

export function isReminderDue(
  items: readonly Versioned[],
  status: BackupStatus,
  today: CalendarDate,
): boolean {
  const changedItems = items.filter(({ updatedAt }) => updatedAt > status.reminderCursor);
  if (changedItems.length >= REMINDER_CHANGE_COUNT) return true;
  const firstChangeAt = findFirstChangeAt(changedItems, status);
  // A future timestamp can lie outside the range of `Date`.
  if (firstChangeAt === null || firstChangeAt > Date.now()) return false;
  const firstChangeDate = getDeviceTimeZone().getDate(new Date(firstChangeAt));
  return getDayDifference(firstChangeDate, today) >= REMINDER_AGE_DAYS;
}

export function formatLastBackup({ lastBackupAt }: BackupStatus, today: CalendarDate): string {
  if (lastBackupAt === null) return 'No backup yet';
  const date = getDeviceTimeZone().getDate(new Date(lastBackupAt));
  if (date === today) return 'Last backup today';
  if (date === addDays(today, -1)) return 'Last backup yesterday';
  return `Last backup on ${formatDate(date)}`;
}
