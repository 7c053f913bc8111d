import { once } from 'es-toolkit';

import { COUNTRIES } from '@/lib/countries/countries';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

const getCodesByName = once(
  (): Map<string, string[]> =>
    new Map([
      // The file is evaluated on first use. Its names are normalized, and some have two countries.
      ...Object.entries<string[]>(require('@/assets/data/countryTranslations.json')),
      ...COUNTRIES.flatMap(({ code, name, alternativeNames, flag }) =>
        [name, flag, ...alternativeNames].map((text): [string, string[]] => [
          normalizeGeographicName(text),
          [code],
        ]),
      ),
    ]),
);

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
