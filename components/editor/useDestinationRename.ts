import { isEqual } from 'es-toolkit';
import { useRef } from 'react';

import { renameDestination } from '@/lib/trips/tripDestination';
import type { StopDestination } from '@/lib/trips/tripStops';

/**
 * Returns the `onChangeText` of a location input. Consecutive keystrokes all rename the destination
 * as it was before the first, so that typing "Bathgate" does not leave the pin in Bath.
 */
export function useDestinationRename<Destination extends StopDestination>(
  destination: Destination,
  onChange: (destination: Destination) => void,
): (location: string) => void {
  const lastRename = useRef<{ original: Destination; result: Destination }>(null);
  return (location) => {
    const previous = lastRename.current;
    const original =
      previous && isEqual(previous.result, destination) ? previous.original : destination;
    const result = renameDestination(original, location);
    lastRename.current = { original, result };
    onChange(result);
  };
}
