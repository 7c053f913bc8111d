import { range } from 'es-toolkit';

import { COUNTRIES } from '@/lib/countries/countries';
import { addDays } from '@/lib/dates/calendarDate';
import type { AdditionalStop, Trip } from '@/lib/trips/trip';
import { getDurationDays } from '@/lib/trips/tripStatus';

import { createSeededRandom, generateTrips, type GenerationOptions } from './generateTrips';

/** About one stop in ten is at sea. */
const STOP_COUNTRY_CODES = [...COUNTRIES.map(({ code }) => code), ...range(28).map(() => null)];

/** Both counts include the trip's own destination, so they range from 1 to 50. */
interface StopGenerationOptions extends GenerationOptions {
  minStopCount?: number;
  maxStopCount?: number;
}

/** Returns the trips of `generateTrips`, each with stops that arrive at even intervals. */
export function generateTripsWithStops(
  tripCount: number,
  { minStopCount = 1, maxStopCount = 5, seed = 1, ...options }: StopGenerationOptions,
): Trip[] {
  const getRandomInteger = createSeededRandom(seed + 1);

  function generateStops(trip: Trip): AdditionalStop[] {
    const stopCount = minStopCount + getRandomInteger(maxStopCount - minStopCount + 1);
    const daysPerStop = getDurationDays(trip) / stopCount;
    return range(1, stopCount).map((stopIndex) => ({
      countryCode: STOP_COUNTRY_CODES[getRandomInteger(STOP_COUNTRY_CODES.length)] ?? null,
      location: '',
      lat: null,
      lng: null,
      arrivalDate: addDays(trip.startDate, Math.floor(stopIndex * daysPerStop)),
    }));
  }

  return generateTrips(tripCount, { ...options, seed }).map((trip) => ({
    ...trip,
    additionalStops: generateStops(trip),
  }));
}
