import { uniqBy } from 'es-toolkit';
import sourceCountries from 'world-countries';

import { COUNTRIES } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import type { SourceRecord } from './sourceRecord';

/** A translation is omitted if it names a destination abroad with this score: "Granada". */
const MIN_RIVAL_SCORE = 58;

/** Names that the source lacks, and those that two countries share. */
const ADDITIONAL_NAMES: Record<string, string[]> = {
  CD: ['Congo'],
  CG: ['Congo'],
  GB: [
    'Angleterre',
    'Inglaterra',
    'Inghilterra',
    'Engeland',
    'Écosse',
    'Escocia',
    'Schottland',
    'Großbritannien',
  ],
  NL: ['Holanda', 'Hollande', 'Olanda'],
  US: ['EE.UU.', 'EUA', 'Stati Uniti'],
  VG: ['Virgin Islands'],
  VI: ['Virgin Islands'],
};

/** Returns, by country code, the names that countries.json does not have. */
export function buildCountryTranslations(records: SourceRecord[]): Map<string, string[]> {
  const bundledNames = new Set(
    COUNTRIES.flatMap(({ name, alternativeNames }) => [name, ...alternativeNames]).map(
      normalizeGeographicName,
    ),
  );
  const rivalCountryCodes = new Map(
    records
      .filter(({ score }) => score >= MIN_RIVAL_SCORE)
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
        const hasRival = (rivalCountryCodes.get(normalizedName) ?? cca2) !== cca2;
        return !bundledNames.has(normalizedName) && !hasRival;
      });
      return [cca2, newNames];
    }),
  );
}
