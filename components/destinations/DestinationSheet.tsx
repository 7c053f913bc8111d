import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { TripDestination } from '@/lib/trips/tripDestination';

import { DestinationPicker, type DestinationPickerProps } from './DestinationPicker';

interface DestinationSheetProps extends DestinationPickerProps {
  isVisible: boolean;
  title?: string;
  /** Must set `isVisible` to false. Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet in which one tap chooses a country, city, island or region. */
export function DestinationSheet({
  isVisible,
  title = 'Where to?',
  onSelect,
  onClose,
  ...pickerProps
}: DestinationSheetProps): ReactNode {
  function selectDestination(destination: TripDestination): void {
    onSelect(destination);
    onClose();
  }

  return (
    <Sheet title={title} isFullHeight isVisible={isVisible} onClose={onClose}>
      <DestinationPicker onSelect={selectDestination} {...pickerProps} />
    </Sheet>
  );
}
