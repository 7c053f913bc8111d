import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { DraftSheet } from '@/components/ui/DraftSheet';
import type { Coordinate } from '@/lib/map/mercator';
import { getTripPin, type TripLocation } from '@/lib/map/tripCoordinate';

import { createPinDraft, PinPicker, type PinDraft } from './PinPicker';

interface PinSheetProps {
  trip: TripLocation;
  isVisible: boolean;
  /** `pin` is null when the user removed it or chose none. */
  onChange: (pin: Coordinate | null) => void;
  /** Must set `isVisible` to false. Also called after `onChange`. */
  onClose: () => void;
}

export function PinSheet({ trip, isVisible, onChange, onClose }: PinSheetProps): ReactNode {
  const [editedDraft, setEditedDraft] = useState<PinDraft | null>(null);
  const initialDraft = createPinDraft(getTripPin(trip));
  const draft = editedDraft ?? initialDraft;

  function confirmPin(pin: Coordinate | null): void {
    onChange(pin);
    onClose();
  }

  return (
    <DraftSheet
      title="Drop a pin"
      isFullHeight
      isVisible={isVisible}
      hasChanges={draft.text !== '' && !isEqual(draft, initialDraft)}
      onClose={onClose}
      onClosed={() => setEditedDraft(null)}
    >
      <PinPicker trip={trip} draft={draft} onDraftChange={setEditedDraft} onConfirm={confirmPin} />
    </DraftSheet>
  );
}
