import { formatCountryCount } from '@/lib/text/formatCount';
import { formatList } from '@/lib/text/formatList';

import { getCountry } from './countries';

const MAX_NAMED_COUNTRY_COUNT = 2;

/** Returns "Portugal", "Portugal and Spain" or "34 countries", and "" for no country. */
export function formatCountries(countryCodes: readonly string[]): string {
  if (countryCodes.length > MAX_NAMED_COUNTRY_COUNT) return formatCountryCount(countryCodes.length);
  return formatList(countryCodes.map((code) => getCountry(code).name));
}
