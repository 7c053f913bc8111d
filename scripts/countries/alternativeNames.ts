import { countBy, uniqBy } from 'es-toolkit';
import sourceCountries, { type Country as SourceCountry } from 'world-countries';

import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

/** Names in common use that the source lacks. */
const ADDITIONAL_NAMES: Record<string, string[]> = {
  BA: ['Bosnia'],
  BL: ['St Barts', 'St Barths'],
  BQ: ['Bonaire', 'Saba', 'Sint Eustatius'],
  CZ: ['Czech Republic'],
  GB: ['Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'GB', 'U.K.'],
  KN: ['St Kitts', 'St. Kitts'],
  NZ: ['NZ'],
  PG: ['PNG'],
  TR: ['Turkey'],
  US: ['US', 'U.S.', 'U.S.A.', 'America'],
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
