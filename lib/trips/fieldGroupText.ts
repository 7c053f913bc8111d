import { getCountry } from '@/lib/countries/countries';
import { formatDate } from '@/lib/dates/formatDate';

import { formatStopWithCountry } from './stopText';
import type { AdditionalStop, TripContent } from './trip';
import type { TripFieldGroup } from './tripFields';

interface FieldGroupText {
  label: string;
  formatValue(trip: TripContent): string;
}

function formatCountryAndPin({ countryCode, lat, lng }: TripContent): string {
  const pinText =
    lat === null || lng === null ? 'no pin' : `pinned at ${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  return `${getCountry(countryCode).name}, ${pinText}`;
}

function formatStop(stop: AdditionalStop): string {
  return `${formatStopWithCountry(stop)} from ${formatDate(stop.arrivalDate)}`;
}

/** Describes each field group, for the user to compare two versions of a trip. */
export const FIELD_GROUP_TEXT: Record<TripFieldGroup, FieldGroupText> = {
  title: { label: 'Title', formatValue: ({ title }) => title },
  country: { label: 'Country and pin', formatValue: formatCountryAndPin },
  location: { label: 'Location', formatValue: ({ location }) => location || 'No location' },
  emoji: { label: 'Emoji', formatValue: ({ emoji }) => emoji },
  color: { label: 'Colour', formatValue: ({ color }) => color },
  dates: {
    label: 'Dates',
    formatValue: ({ startDate, endDate }) => `${formatDate(startDate)} – ${formatDate(endDate)}`,
  },
  departureTime: {
    label: 'Departure time',
    formatValue: ({ departureTime }) => departureTime ?? 'No departure time',
  },
  additionalStops: {
    label: 'Stops',
    formatValue: ({ additionalStops }) => additionalStops.map(formatStop).join('\n') || 'No stops',
  },
  notes: { label: 'Notes', formatValue: ({ notes }) => notes || 'No notes' },
  highlights: {
    label: 'Highlights',
    formatValue: ({ highlights }) => highlights.join('\n') || 'No highlights',
  },
};
