import { useEffect, useRef, type ReactNode } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import { formatStopWithCountry, getStopEmoji } from '@/lib/trips/stopText';
import type { StopDestination } from '@/lib/trips/tripStops';

interface StopDestinationFieldProps {
  destination: StopDestination;
  onPress: () => void;
}

export function StopDestinationField({
  destination,
  onPress,
}: StopDestinationFieldProps): ReactNode {
  const controlRef = useRef<FocusHandle>(null);

  // This field replaces the picker, whose focused row no longer exists.
  useEffect(() => controlRef.current?.focus(), []);

  return (
    <SelectField
      ref={controlRef}
      label="Destination"
      value={formatStopWithCountry(destination)}
      emoji={getStopEmoji(destination)}
      onPress={onPress}
    />
  );
}
