import { uniqBy } from 'es-toolkit';
import sourceCountries from 'world-countries';

import { COUNTRIES } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import type { SourceRecord } from './sourceRecord';

/** A translation is omitted if it names a destination abroad with this score: "Granada". */
const MIN_CONFLICT_SCORE = 58;

/** Names that the source lacks, and those that two countries share. */
const ADDITIONAL_NAMES: Record<string, string[]> = {
  AS: ['Samoa, American'],
  CD: [
    'Congo, Dem. Rep.',
    'Congo, Democratic Republic',
    'Congo, Democratic Republic of the',
    'Congo DR',
  ],
  GB: [
    'Angleterre',
    'Inglaterra',
    'Inghilterra',
    'Engeland',
    'Écosse',
    'Escocia',
    'Schottland',
    'Großbritannien',
    'Ireland, Northern',
  ],
  GQ: ['Guinea, Equatorial'],
  KP: ['Korea, North'],
  KR: ['Korea, South', 'S. Korea'],
  NL: ['Holanda', 'Hollande', 'Olanda'],
  SS: ['Sudan, South'],
  US: ['EE.UU.', 'EUA', 'Stati Uniti'],
  VG: ['Virgin Islands', 'Virgin Islands, British'],
  VI: ['Virgin Islands', 'Virgin Islands, US'],
};

/** Returns, by country code, the names that countries.json does not have. */
export function buildCountryTranslations(records: SourceRecord[]): Map<string, string[]> {
  const bundledNames = new Set(
    COUNTRIES.flatMap(({ name, alternativeNames }) => [name, ...alternativeNames]).map(
      normalizeGeographicName,
    ),
  );
  const countryCodesByDestination = new Map(
    records
      .filter(({ score }) => score >= MIN_CONFLICT_SCORE)
      .map(({ name, countryCode }) => [normalizeGeographicName(name), countryCode]),
  );

  return new Map(
    sourceCountries.map(({ cca2, translations }) => {
      const names = [
        ...Object.values(translations).map(({ common }) => common),
        ...(ADDITIONAL_NAMES[cca2] ?? []),
      ];
      const newNames = uniqBy(names, normalizeGeographicName).filter((name) => {
        const normalizedName = normalizeGeographicName(name);
        const hasConflict = (countryCodesByDestination.get(normalizedName) ?? cca2) !== cca2;
        return !bundledNames.has(normalizedName) && !hasConflict;
      });
      return [cca2, newNames];
    }),
  );
}
