import { countBy, uniqBy } from 'es-toolkit';
import sourceCountries, { type Country as SourceCountry } from 'world-countries';

import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

/** Names in common use that the source lacks. */
const ADDITIONAL_NAMES: Record<string, string[]> = {
  AG: ['Antigua'],
  BA: ['Bosnia', 'Bosnia-Herzegovina'],
  BL: ['St Barts', 'St Barths'],
  BQ: ['Bonaire', 'Saba', 'Sint Eustatius'],
  CD: ['Zaire', 'Democratic Republic of Congo'],
  CG: ['Republic of Congo'],
  CZ: ['Czech Republic'],
  FK: ['Falklands'],
  GB: ['Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'GB', 'U.K.'],
  KN: ['St Kitts', 'St. Kitts'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  NZ: ['NZ'],
  PG: ['PNG'],
  PS: ['Palestinian Territories'],
  SH: ['Saint Helena'],
  SJ: ['Svalbard'],
  SX: ['St Maarten'],
  TC: ['Turks and Caicos'],
  TR: ['Turkey'],
  TT: ['Trinidad'],
  US: ['US', 'U.S.', 'U.S.A.', 'America'],
  VA: ['Holy See', 'Vatican'],
  VC: ['Saint Vincent'],
  VG: ['BVI'],
  // The source gives "Virgin Islands" to VG alone. Listing it here too discards it as ambiguous.
  VI: ['US Virgin Islands', 'USVI', 'Virgin Islands'],
};

function listCandidateNames({ cca2, name, altSpellings }: SourceCountry): string[] {
  const names = [
    name.common,
    name.common.replace(/^Saint /, 'St '),
    name.common.replace(/^Saint /, 'St. '),
    ...(ADDITIONAL_NAMES[cca2] ?? []),
    ...altSpellings.filter((spelling) => spelling !== cca2),
    name.official,
    ...Object.values(name.native).flatMap(({ common, official }) => [common, official]),
  ];
  return uniqBy(names, normalizeSearchText).map((candidateName) => candidateName.trim());
}

const COUNTRY_COUNTS_BY_NAME = countBy(
  sourceCountries.flatMap(listCandidateNames),
  normalizeSearchText,
);

/** Returns the names of `country` other than its common name that no other country shares. */
export function listAlternativeNames(country: SourceCountry): string[] {
  return listCandidateNames(country).filter(
    (name) =>
      name !== country.name.common && COUNTRY_COUNTS_BY_NAME[normalizeSearchText(name)] === 1,
  );
}
