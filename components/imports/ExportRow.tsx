import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowBanner } from '@/components/ui/RowBanner';
import { useColors } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { createCsvFile } from '@/lib/csv/createCsvFile';
import { getFailureMessage } from '@/lib/errors/failureMessage';
import { useToday, useTrips } from '@/store/hooks';
import { useServices } from '@/store/StoreProvider';

export function ExportRow(): ReactNode {
  const colors = useColors();
  const { files } = useServices();
  const trips = useTrips();
  const today = useToday();
  const hasTrips = trips.length > 0;
  const { runAction, isRunning, error } = useAsyncAction(() =>
    files.shareTextFile(createCsvFile(trips, today)),
  );

  return (
    <>
      <ListRow
        icon="share-outline"
        title="Export trips"
        description={hasTrips ? 'To a spreadsheet (CSV)' : 'No trips to export yet'}
        isDisabled={!hasTrips || isRunning}
        trailing={isRunning && <ActivityIndicator color={colors.primaryLabel} />}
        onPress={runAction}
      />
      {error && <RowBanner message={getFailureMessage('The export didn’t finish.', error)} />}
    </>
  );
}
