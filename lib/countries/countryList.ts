import { CONTINENTS, getContinent, type Continent } from './continents';
import { COUNTRIES, type Country } from './countries';
import { searchCountries } from './searchCountries';

interface ContinentItem {
  type: 'continent';
  key: Continent;
  checkedCount: number;
  countryCount: number;
}

export interface CountryItem {
  type: 'country';
  key: string;
  country: Country;
  isChecked: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type CountryListItem = ContinentItem | CountryItem;

export interface CountryListFilter {
  /** Unless it is blank, the list holds its matches on every continent, best first. */
  query: string;
  /** `null` selects all continents. */
  continent: Continent | null;
}

export function buildCountryList(
  checkedCodes: ReadonlySet<string>,
  { query, continent }: CountryListFilter,
): CountryListItem[] {
  function buildGroup(countries: readonly Country[]): CountryItem[] {
    return countries.map((country, index) => ({
      type: 'country',
      key: country.code,
      country,
      isChecked: checkedCodes.has(country.code),
      isFirstInGroup: index === 0,
      isLastInGroup: index === countries.length - 1,
    }));
  }

  function buildSection(key: Continent): CountryListItem[] {
    const items = buildGroup(COUNTRIES.filter(({ code }) => getContinent(code) === key));
    const checkedCount = items.filter(({ isChecked }) => isChecked).length;
    return [{ type: 'continent', key, checkedCount, countryCount: items.length }, ...items];
  }

  if (query.trim() !== '') return buildGroup(searchCountries(query));
  return continent === null ? CONTINENTS.flatMap(buildSection) : buildSection(continent);
}
