import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

function openImport(): void {
  router.navigate('/import');
}

export function ImportRow(): ReactNode {
  return (
    <ListRow
      icon="download-outline"
      title="Import trips"
      description="From a spreadsheet (CSV)"
      onPress={openImport}
    />
  );
}

export function ImportButton(): ReactNode {
  return <Button label="Import trips" variant="plain" isCompact onPress={openImport} />;
}
