import { z } from 'zod';

import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { StoredDocument } from '@/lib/storage/storedDocument';
import { timestampSchema, type Trip } from '@/lib/trips/trip';

const REMINDER_TRIP_COUNT = 5;

export interface BackupStatus {
  lastBackupAt: number | null;
  /** The newest trip `updatedAt` at the last backup or dismissal of the reminder. */
  reminderCursor: number;
}

export const BACKUP_STATUS_DOCUMENT: StoredDocument<BackupStatus> = {
  name: 'backupStatus',
  schema: z.object({ lastBackupAt: timestampSchema.nullable(), reminderCursor: timestampSchema }),
  defaultValue: { lastBackupAt: null, reminderCursor: 0 },
};

export function getReminderCursor(trips: readonly Trip[]): number {
  return trips.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), 0);
}

export function isReminderDue(trips: readonly Trip[], { reminderCursor }: BackupStatus): boolean {
  return trips.filter(({ updatedAt }) => updatedAt > reminderCursor).length >= REMINDER_TRIP_COUNT;
}

export function formatLastBackup({ lastBackupAt }: BackupStatus, today: CalendarDate): string {
  if (lastBackupAt === null) return 'No backup yet';
  const date = getDeviceTimeZone().getDate(new Date(lastBackupAt));
  if (date === today) return 'Last backup today';
  if (date === addDays(today, -1)) return 'Last backup yesterday';
  return `Last backup on ${formatDate(date)}`;
}
