import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

import { createTrip } from './createTrip';

type SampleRow = [
  title: string,
  countryCode: string,
  location: string,
  emoji: string,
  startOffsetDays: number,
  durationDays: number,
  otherFields?: Partial<Trip>,
];

const KYOTO_FIELDS: Partial<Trip> = {
  color: '#C2377B',
  lat: 35.01,
  lng: 135.77,
  notes: 'Pick up the rail pass at the airport. The ryokan takes cash only.',
  highlights: ['Philosopher’s Path at sunrise', 'Day trip to Nara'],
};

const SAMPLE_ROWS: SampleRow[] = [
  ['Cherry blossom season', 'JP', 'Kyoto', '🌸', 13, 10, KYOTO_FIELDS],
  ['Ring Road', 'IS', '', '🌋', 91, 9, { color: '#0E7499' }],
  ['Amalfi Coast', 'IT', 'Positano', '🍋', -160, 7, { color: '#0B7A6E', lat: 40.63, lng: 14.49 }],
  ['Inca Trail', 'PE', 'Cusco', '🦙', -226, 13, { color: '#2F7D3B' }],
  ['Northern lights', 'NO', 'Tromsø', '🌌', -60, 5, { lat: 69.65, lng: 18.96 }],
  ['Design conference', 'US', 'New York', '💼', -310, 4, { lat: 40.71, lng: -74.01 }],
  ['A month in Lisbon', 'PT', 'Lisbon', '🚋', -440, 31],
  ['Safari', 'KE', 'Maasai Mara', '🦒', -585, 11],
  ['Souks and dunes', 'MA', 'Marrakesh', '🐪', -733, 8],
  ['Island hopping', 'TH', 'Krabi', '🏝️', -820, 21],
  ['Cyclades by ferry', 'GR', 'Naxos', '⛵', -955, 12],
  ['Anniversary weekend', 'FR', 'Paris', '❤️', -1040, 3],
  ['Carnival', 'BR', 'São Paulo', '🎉', -1135, 9],
  ['Lavender fields', 'FR', 'Provence', '🚲', -1350, 14],
  ['Surf week', 'PT', 'Ericeira', '🏄', -1280, 8],
];

export function createSampleTrips(today: CalendarDate): Trip[] {
  return SAMPLE_ROWS.map((row, index) => {
    const [title, countryCode, location, emoji, startOffsetDays, durationDays, otherFields] = row;
    const startDate = addDays(today, startOffsetDays);
    const dates = { startDate, endDate: addDays(startDate, durationDays - 1) };
    return createTrip(index, { title, countryCode, location, emoji, ...dates, ...otherFields });
  });
}
