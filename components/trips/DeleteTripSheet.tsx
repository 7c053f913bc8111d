import type { ReactNode } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/ConfirmSheet';

export const DELETE_FAILURE_MESSAGE = 'This trip couldn’t be deleted.';

interface DeleteTripSheetProps extends Pick<
  ConfirmSheetProps,
  'isVisible' | 'onClose' | 'onConfirm'
> {
  tripTitle: string;
}

export function DeleteTripSheet({ tripTitle, ...sheetProps }: DeleteTripSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Delete this trip?"
      message={`“${tripTitle}” will be deleted with its notes and highlights. This can’t be undone.`}
      confirmLabel="Delete"
      cancelLabel="Keep trip"
      {...sheetProps}
    />
  );
}
