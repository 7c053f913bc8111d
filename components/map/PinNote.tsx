import { useMemo, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Coordinate } from '@/lib/map/mercator';
import { getPinNote } from '@/lib/map/pinNote';

interface PinNoteProps {
  countryCode: string;
  pin: Coordinate;
}

/** Renders nothing unless `pin` is far from the country. */
export function PinNote({ countryCode, pin: { latitude, longitude } }: PinNoteProps): ReactNode {
  const note = useMemo(
    () => getPinNote(countryCode, { latitude, longitude }),
    [countryCode, latitude, longitude],
  );
  return note === undefined ? null : <Banner tone="info" message={note} />;
}
