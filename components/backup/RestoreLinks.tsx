import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

function openRestore(): void {
  router.navigate('/restore');
}

export function RestoreRow(): ReactNode {
  return (
    <ListRow
      icon="folder-open-outline"
      title="Restore from a file"
      description="Bring back trips from a backup"
      onPress={openRestore}
    />
  );
}

export function RestoreButton(): ReactNode {
  return <Button label="Restore a backup" variant="plain" isCompact onPress={openRestore} />;
}
