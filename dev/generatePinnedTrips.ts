import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

import { createSeededRandom, generateTrips } from './generateTrips';

/** Generates trips with pins spread evenly over the world, the worst case for clustering. */
export function generatePinnedTrips(tripCount: number, today: CalendarDate): Trip[] {
  const getRandomInteger = createSeededRandom(2);
  const getRandomDegrees = (limit: number): number => getRandomInteger(limit * 2000) / 1000 - limit;
  return generateTrips(tripCount, { today }).map((trip) => ({
    ...trip,
    lat: getRandomDegrees(80),
    lng: getRandomDegrees(180),
  }));
}
