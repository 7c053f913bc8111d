import type { ReactNode } from 'react';

import { DestinationPicker } from '@/components/destinations/DestinationPicker';
import { OptionRow } from '@/components/ui/ListRow';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';
import { formatStopName, getStopEmoji } from '@/lib/trips/stopText';
import type { StopDestination } from '@/lib/trips/tripStops';

const AT_SEA: StopDestination = { countryCode: null, location: '', lat: null, lng: null };
const AT_SEA_KEYWORDS = ['at sea', 'sea days', 'cruise', 'ferry', 'ocean'];

interface StopDestinationPickerProps {
  onSelect: (destination: StopDestination) => void;
}

/** "Where to?" with one more option, At sea. */
export function StopDestinationPicker({ onSelect }: StopDestinationPickerProps): ReactNode {
  return (
    <DestinationPicker
      onSelect={onSelect}
      onSubmitExtraOption={() => onSelect(AT_SEA)}
      renderExtraOption={(query) =>
        AT_SEA_KEYWORDS.some((keyword) => keyword.startsWith(normalizeSearchText(query))) ? (
          <OptionRow
            title={formatStopName(AT_SEA)}
            description="Days in no country"
            emoji={getStopEmoji(AT_SEA)}
            isSelected={false}
            onPress={() => onSelect(AT_SEA)}
          />
        ) : null
      }
    />
  );
}
