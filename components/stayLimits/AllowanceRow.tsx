import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { StayLimit } from '@/lib/settings/stayLimit';

import { AllowanceCalculator } from './AllowanceCalculator';

const TITLE = 'How long can I stay?';

export function AllowanceRow({ limit }: { limit: StayLimit }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={TITLE}
          description="Choose an entry date"
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet title={TITLE} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <AllowanceCalculator limit={limit} />
      </Sheet>
    </>
  );
}
