import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import type { AdditionalStop, Trip } from '@/lib/trips/trip';

import { createTrip } from './createTrip';

type SampleStop = Omit<AdditionalStop, 'arrivalDate'> & { arrivalOffsetDays: number };

type SampleRow = [
  title: string,
  countryCode: string,
  location: string,
  emoji: string,
  startOffsetDays: number,
  durationDays: number,
  otherFields?: Partial<Trip>,
  stops?: SampleStop[],
];

const KYOTO_FIELDS: Partial<Trip> = {
  color: '#C2377B',
  lat: 35.01,
  lng: 135.77,
  departureTime: '06:40',
  notes:
    'Pick up the rail pass at the airport. The ryokan takes cash only: https://example.com/booking',
  highlights: ['Philosopher’s Path at sunrise', 'Day trip to Nara'],
};

const INTERRAIL_FIELDS: Partial<Trip> = { color: '#0E7499', lat: 52.37, lng: 4.9 };
const INTERRAIL_STOPS: SampleStop[] = [
  { countryCode: 'DE', location: 'Berlin', lat: 52.52, lng: 13.4, arrivalOffsetDays: 3 },
  { countryCode: 'CZ', location: 'Prague', lat: 50.08, lng: 14.44, arrivalOffsetDays: 7 },
  { countryCode: 'AT', location: 'Vienna', lat: 48.21, lng: 16.37, arrivalOffsetDays: 10 },
];

const CRUISE_FIELDS: Partial<Trip> = { lat: 41.39, lng: 2.17 };
const CRUISE_STOPS: SampleStop[] = [
  { countryCode: null, location: '', lat: null, lng: null, arrivalOffsetDays: 1 },
  { countryCode: 'MT', location: 'Valletta', lat: 35.9, lng: 14.51, arrivalOffsetDays: 3 },
  { countryCode: 'IT', location: 'Palermo', lat: 38.12, lng: 13.36, arrivalOffsetDays: 5 },
];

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
  ['Interrail', 'NL', 'Amsterdam', '🚆', 140, 14, INTERRAIL_FIELDS, INTERRAIL_STOPS],
  ['Mediterranean cruise', 'ES', 'Barcelona', '🛳️', -285, 8, CRUISE_FIELDS, CRUISE_STOPS],
];

function createSampleFields(row: SampleRow, today: CalendarDate): Partial<Trip> {
  const [
    title,
    countryCode,
    location,
    emoji,
    startOffsetDays,
    durationDays,
    otherFields,
    stops = [],
  ] = row;
  const startDate = addDays(today, startOffsetDays);
  return {
    title,
    countryCode,
    location,
    emoji,
    startDate,
    endDate: addDays(startDate, durationDays - 1),
    additionalStops: stops.map(({ arrivalOffsetDays, ...stop }) => ({
      ...stop,
      arrivalDate: addDays(startDate, arrivalOffsetDays),
    })),
    ...otherFields,
  };
}

export function createSampleTrips(today: CalendarDate): Trip[] {
  return SAMPLE_ROWS.map((row, index) => createTrip(index, createSampleFields(row, today)));
}
