import { getContinent } from '@/lib/countries/continents';
import { getCountry } from '@/lib/countries/countries';

const SEASON_MONTH_PATTERNS = {
  north: [/-(12|01|02)-/, /-(03|04|05)-/, /-(06|07|08)-/, /-(09|10|11)-/],
  south: [/-(06|07|08)-/, /-(09|10|11)-/, /-(12|01|02)-/, /-(03|04|05)-/],
};
const DURATION_BOUNDS = [
  [1, 3],
  [4, 7],
  [8, 14],
  [15, 30],
  [31, Infinity],
];

function listCountedDates({ startDate, endDate }, { today, year }) {
  const dates = [];
  const cursor = new Date(startDate);
  while (cursor <= new Date(endDate)) {
    dates.push(cursor.toISOString().slice(0, 10));
    cursor.setUTCDate(cursor.getUTCDate() + 1);
  }
  return dates.filter((date) => date <= today && (year === null || date.startsWith(`${year}-`)));
}

function listDistinctDates(entries) {
  return [...new Set(entries.flatMap((entry) => entry.dates))].sort();
}

/** The user is at a stop once every arrival up to it has passed, until the day of the next one. */
function listCountryCodesOnDate(trip, date) {
  const stops = [{ ...trip, arrivalDate: trip.startDate }, ...trip.additionalStops];
  return stops
    .filter((_, index) => {
      const hasArrived = stops.slice(0, index + 1).every((stop) => stop.arrivalDate <= date);
      const hasLeft =
        index + 1 < stops.length &&
        stops.slice(0, index + 2).every((stop) => stop.arrivalDate < date);
      // An arrival after the end of the trip counts as one on its last day.
      return (hasArrived || date === trip.endDate) && !hasLeft;
    })
    .map((stop) => stop.countryCode)
    .filter((countryCode) => countryCode !== null);
}

function listCountries(entries, visitedCountries) {
  const visits = entries.flatMap(({ trip, dates }) =>
    dates.flatMap((date) =>
      listCountryCodesOnDate(trip, date).map((countryCode) => ({ countryCode, date, trip })),
    ),
  );
  return [
    ...new Set([...visits.map((visit) => visit.countryCode), ...Object.keys(visitedCountries)]),
  ]
    .sort((first, second) => getCountry(first).name.localeCompare(getCountry(second).name, 'en'))
    .map((countryCode) => {
      const countryVisits = visits.filter((visit) => visit.countryCode === countryCode);
      const dates = [...new Set(countryVisits.map((visit) => visit.date))].sort();
      return {
        countryCode,
        dayCount: dates.length,
        tripCount: new Set(countryVisits.map((visit) => visit.trip)).size,
        firstDate: dates[0] ?? null,
        markedYear: visitedCountries[countryCode],
      };
    })
    .sort((first, second) => second.tripCount - first.tripCount)
    .sort((first, second) => second.dayCount - first.dayCount);
}

function countDatesByYear(dates, lastYear) {
  const totals = [];
  for (let year = parseInt(dates[0]); year <= lastYear; year += 1) {
    totals.push({ year, dayCount: dates.filter((date) => parseInt(date) === year).length });
  }
  return totals;
}

/** Enumerates every date of every trip. It shares no date or stop logic with `computeStatistics`. */
export function computeReferenceStatistics(trips, options) {
  const entries = trips
    .map((trip) => ({ trip, dates: listCountedDates(trip, options) }))
    .filter((entry) => entry.dates.length > 0)
    .sort((first, second) => first.trip.id.localeCompare(second.trip.id))
    .sort((first, second) => second.dates[0].localeCompare(first.dates[0]))
    .sort((first, second) => second.dates.length - first.dates.length);
  const durations = entries.map((entry) => entry.dates.length);
  const dates = listDistinctDates(entries);
  const countries = listCountries(entries, options.year === null ? options.visitedCountries : {});
  const continents = [...new Set(countries.map(({ countryCode }) => getContinent(countryCode)))];

  return {
    travelDayCount: dates.length,
    longestTrip: entries[0]?.trip ?? null,
    longestTripDays: Math.max(0, ...durations),
    averageTripDays: entries.flatMap((entry) => entry.dates).length / Math.max(1, entries.length),
    tripCount: entries.length,
    countries,
    countryCount: countries.length,
    continents,
    continentCount: continents.length,
    daysByMonth: Array.from(
      { length: 12 },
      (_, monthIndex) => dates.filter((date) => Number(date.slice(5, 7)) === monthIndex + 1).length,
    ),
    daysBySeason: SEASON_MONTH_PATTERNS[options.hemisphere].map(
      (pattern) => dates.filter((date) => pattern.test(date)).length,
    ),
    daysByYear: countDatesByYear(dates, options.year ?? parseInt(options.today)),
    tripsByDuration: DURATION_BOUNDS.map(
      ([min, max]) => durations.filter((duration) => duration >= min && duration <= max).length,
    ),
    isTodayCounted: dates.includes(options.today),
  };
}
