import { once } from 'es-toolkit';

import { appendToGroup } from '@/lib/collections';
import { COUNTRIES } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

const getCodesByName = once((): Map<string, string[]> => {
  // An import statement would evaluate the file before its first use.
  const translations: Record<string, string[]> = require('@/assets/data/countryTranslations.json');
  const codesByName = new Map<string, string[]>();
  for (const { code, name, flag, alternativeNames } of COUNTRIES) {
    const names = [name, flag, ...alternativeNames, ...(translations[code] ?? [])];
    for (const normalizedName of new Set(names.map(normalizeGeographicName))) {
      appendToGroup(codesByName, normalizedName, code);
    }
  }
  return codesByName;
});

const getCodesByIsoCode = once(
  (): Map<string, string> =>
    new Map(
      COUNTRIES.flatMap(({ code, alpha3Code }) => [
        [code.toLowerCase(), code],
        [alpha3Code.toLowerCase(), code],
      ]),
    ),
);

/** Returns the codes of the countries with `normalizedName` as a flag or a name in any language. */
export function findCodesByName(normalizedName: string): readonly string[] {
  return getCodesByName().get(normalizedName) ?? [];
}

/** Returns the code of the country with the lower-case alpha-2 or alpha-3 code `isoCode`. */
export function findCodeByIsoCode(isoCode: string): string | undefined {
  return getCodesByIsoCode().get(isoCode);
}
