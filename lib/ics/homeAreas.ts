import { compact, groupBy, memoize, uniqBy } from 'es-toolkit';

import type { LatLng } from '@/lib/destinations/latLng';
import { resolveLocation } from '@/lib/destinations/resolveLocation';

import { unfoldEvent } from './eventLines';
import { findAppointmentDate } from './eventPeriod';
import { parseEvent } from './parseEvent';

interface Appointment extends LatLng {
  month: string;
}

const MAX_SAMPLE_COUNT = 150;
/** The appointments of one trip fall in fewer calendar months. */
const MIN_MONTH_COUNT = 6;
/** About 30 km. */
export const HOME_AREA_DEGREES = 0.3;
const NON_EMPTY_LOCATION = /\nLOCATION[^:\n]*:\S/;

function findLocationPoint(location: string): LatLng | null {
  const resolution = resolveLocation({ location });
  return resolution.status === 'clear' ? resolution.match.destination : null;
}

function sampleAppointments(eventTexts: readonly string[]): Appointment[] {
  const locatedTexts = eventTexts.filter((text) => NON_EMPTY_LOCATION.test(text));
  const stride = Math.ceil(locatedTexts.length / MAX_SAMPLE_COUNT);
  const findCachedPoint = memoize(findLocationPoint);
  return locatedTexts
    .filter((_, index) => index % stride === 0)
    .map(unfoldEvent)
    .flatMap((text) => {
      const month = findAppointmentDate(text)?.slice(0, 'YYYYMM'.length);
      if (!month) return [];
      const event = parseEvent(text);
      const point = event.point ?? findCachedPoint(event.location);
      return point ? { lat: point.lat, lng: point.lng, month } : [];
    });
}

function getAreaKey({ lat, lng }: LatLng): string {
  return `${Math.round(lat / HOME_AREA_DEGREES)} ${Math.round(lng / HOME_AREA_DEGREES)}`;
}

/** Returns a point in each area that has appointments in many months: the user lives or works there. */
export function listHomePoints(eventTexts: readonly string[]): LatLng[] {
  const homeAreas = Object.values(groupBy(sampleAppointments(eventTexts), getAreaKey)).filter(
    (appointments) => uniqBy(appointments, ({ month }) => month).length >= MIN_MONTH_COUNT,
  );
  return compact(homeAreas.map(([appointment]) => appointment));
}
