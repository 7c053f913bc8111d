import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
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

/** Asks before a dismissal discards a new pin or typed coordinates. */
export function PinSheet({ trip, isVisible, onChange, onClose }: PinSheetProps): ReactNode {
  const [editedDraft, setEditedDraft] = useState<PinDraft | null>(null);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const initialDraft = createPinDraft(getTripPin(trip));
  const draft = editedDraft ?? initialDraft;

  function confirmPin(pin: Coordinate | null): void {
    onChange(pin);
    onClose();
  }

  function requestClose(): void {
    if (draft.text === '' || isEqual(draft, initialDraft)) {
      onClose();
    } else {
      Keyboard.dismiss();
      setIsPromptVisible(true);
    }
  }

  return (
    <Sheet
      title="Drop a pin"
      isFullHeight
      isVisible={isVisible}
      onClose={requestClose}
      onClosed={() => setEditedDraft(null)}
    >
      <PinPicker trip={trip} draft={draft} onDraftChange={setEditedDraft} onConfirm={confirmPin} />
      <ConfirmSheet
        title="Discard this pin?"
        message="To use it for your trip, keep editing and tap Done."
        confirmLabel="Discard pin"
        cancelLabel="Keep editing"
        isVisible={isPromptVisible}
        onClose={() => setIsPromptVisible(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
