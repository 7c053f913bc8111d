import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TripCard } from '@/components/trips/TripCard';
import { SINGLE_EMOJI } from '@/lib/text/unicode';
import type { TripContent } from '@/lib/trips/trip';
import { DEFAULT_EMOJI } from '@/lib/trips/tripInput';
import { useToday } from '@/store/hooks';

/** Substitutes displayable values for those that are missing or invalid during editing. */
function toPreviewContent(content: TripContent): TripContent {
  return {
    ...content,
    title: content.title.trim() || 'Your trip',
    location: content.location.trim(),
    emoji: SINGLE_EMOJI.test(content.emoji) ? content.emoji : DEFAULT_EMOJI,
  };
}

/** The card as it will appear on Trips. It repeats the form, so screen readers skip it. */
export function TripPreview(): ReactNode {
  const today = useToday();
  const content = useWatch({ compute: toPreviewContent });
  return (
    <View aria-hidden>
      <TripCard trip={content} today={today} />
    </View>
  );
}
