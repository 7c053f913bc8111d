import { COUNTRIES, getCountry } from '@/lib/countries/countries';
import { formatCountries } from '@/lib/countries/countryText';
import { pluralizeNoun } from '@/lib/text/formatCount';
import type { TripStatus } from '@/lib/trips/tripStatus';

import type { CountryStatuses } from './countryStatuses';

const SOVEREIGN_STATE_COUNT = COUNTRIES.filter(({ isTerritory }) => !isTerritory).length;

interface LegendEntry {
  status: TripStatus;
  text: string;
}

function listCountryCodes(statuses: CountryStatuses, ...included: TripStatus[]): string[] {
  return [...statuses].filter(([, status]) => included.includes(status)).map(([code]) => code);
}

/** The visited count includes the country that the user is in, as the Countries tile does. */
export function listLegendEntries(statuses: CountryStatuses): LegendEntry[] {
  const visitedCount = listCountryCodes(statuses, 'completed', 'ongoing').length;
  const upcomingCount = listCountryCodes(statuses, 'upcoming').length;
  const ongoingCodes = listCountryCodes(statuses, 'ongoing');

  const entries: LegendEntry[] = [{ status: 'completed', text: `${visitedCount} visited` }];
  if (upcomingCount > 0) entries.push({ status: 'upcoming', text: `${upcomingCount} coming up` });
  if (ongoingCodes.length > 0) {
    entries.push({ status: 'ongoing', text: `Now in ${formatCountries(ongoingCodes)}` });
  }
  return entries;
}

/** Splits the visited count into states and territories: "12 of 197 countries and 2 territories". */
export function describeCoverage(statuses: CountryStatuses): string {
  const visitedCodes = listCountryCodes(statuses, 'completed', 'ongoing');
  const territoryCount = visitedCodes.filter((code) => getCountry(code).isTerritory).length;
  const stateText = `${visitedCodes.length - territoryCount} of ${SOVEREIGN_STATE_COUNT} countries`;
  if (territoryCount === 0) return stateText;
  const noun = pluralizeNoun(territoryCount, 'territory', 'territories');
  // No-break spaces make the caption wrap before "and", not between the count and its noun.
  return `${stateText} and\u00A0${territoryCount}\u00A0${noun}`;
}
