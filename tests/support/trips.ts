import { createTrip } from '@/dev/createTrip';
import { addDays } from '@/lib/dates/calendarDate';

export const TODAY = '2027-03-20';
export const NOW = '2027-03-20T19:26:00Z';

// Above the sequence numbers of generated trips, so that the two can be mixed.
let sequenceNumber = 1_000_000;

export function createTestTrip(fields = {}) {
  sequenceNumber += 1;
  return createTrip(sequenceNumber, fields);
}

/** Returns a date range as day offsets from `TODAY`. */
export function createRelativeDates(startOffsetDays, endOffsetDays = startOffsetDays) {
  return { startDate: addDays(TODAY, startOffsetDays), endDate: addDays(TODAY, endOffsetDays) };
}

export function createCountryTrip(countryCode, startDate, endDate = startDate) {
  return createTestTrip({ countryCode, startDate, endDate });
}
