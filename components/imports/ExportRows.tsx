import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowBanner } from '@/components/ui/RowBanner';
import { useColors } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { createCsvFile } from '@/lib/csv/createCsvFile';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import type { TextFile } from '@/lib/files/fileService';
import { createIcsFile } from '@/lib/ics/createIcsFile';
import { createExportFiles } from '@/lib/imports/exportFiles';
import type { Trip } from '@/lib/trips/trip';
import { useToday, useTrips } from '@/store/hooks';
import { useServices } from '@/store/StoreProvider';

interface ExportRowProps {
  icon: IconName;
  title: string;
  description: string;
  createFile: (trips: readonly Trip[], today: CalendarDate) => Promise<TextFile>;
}

function ExportRow({ icon, title, description, createFile }: ExportRowProps): ReactNode {
  const colors = useColors();
  const { files } = useServices();
  const trips = useTrips();
  const today = useToday();
  const hasTrips = trips.length > 0;
  const { runAction, isRunning, error } = useAsyncAction(async () => {
    const exportFiles = await createExportFiles(trips, (fileTrips) => createFile(fileTrips, today));
    for (const file of exportFiles) await files.shareTextFile(file);
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={hasTrips ? description : 'No trips to export yet'}
        isDisabled={!hasTrips || isRunning}
        trailing={isRunning && <ActivityIndicator color={colors.primaryLabel} />}
        onPress={runAction}
      />
      {error && <RowBanner message={getFailureMessage('The export didn’t finish.', error)} />}
    </>
  );
}

export function CsvExportRow(): ReactNode {
  return (
    <ExportRow
      icon="share-outline"
      title="Export to a spreadsheet"
      description="A CSV file with a row for each trip"
      createFile={createCsvFile}
    />
  );
}

export function CalendarExportRow(): ReactNode {
  return (
    <ExportRow
      icon="calendar-outline"
      title="Export to a calendar"
      description="With alerts before upcoming trips"
      createFile={createIcsFile}
    />
  );
}
