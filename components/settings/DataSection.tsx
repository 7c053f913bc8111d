import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { CalendarExportRow, CsvExportRow } from '@/components/imports/ExportRows';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { DeleteAllDataRow } from './DeleteAllDataRow';

export function DataSection(): ReactNode {
  return (
    <RowGroup
      title="Your data"
      footnote="Your trips, visited countries and stay limits are only on this phone unless you sign in. The phone’s own backup won’t bring them back, so keep a backup file."
    >
      <BackupRow />
      <ListRow
        icon="folder-open-outline"
        title="Restore from a file"
        description="Bring back a saved backup"
        onPress={() => router.navigate('/restore')}
      />
      <ListRow
        icon="download-outline"
        title="Import trips"
        description="From a spreadsheet or a calendar"
        onPress={() => router.navigate('/import')}
      />
      <CsvExportRow />
      <CalendarExportRow />
      <ListRow
        icon="lock-closed-outline"
        title="Privacy"
        description="What’s stored, and where"
        onPress={() => router.navigate('/privacy')}
      />
      <DeleteAllDataRow />
    </RowGroup>
  );
}
