import { compact, memoize } from 'es-toolkit';

import {
  findCountryByName,
  resolveLocation,
  type LocationQuery,
} from '@/lib/destinations/resolveLocation';
import { convertResolution, type LocationFields } from '@/lib/imports/locationFields';
import type { TripContent } from '@/lib/trips/trip';

import { normalizeCountryCell } from './cells';
import { getCell, getValueCell, isExportedRow, type ColumnMap } from './columns';
import { quoteCell } from './csvErrors';
import type { CsvRow } from './readTable';

type CountryResolver = (row: CsvRow, fields: Partial<TripContent>) => LocationFields;

const COUNTRY_CODE = /^[a-z]{2,3}$/i;

function resolveQuery(query: LocationQuery): LocationFields {
  const resolution = resolveLocation(query);
  const text = query.country || query.location;
  if (resolution.status !== 'unknown' || !text) return convertResolution(resolution);
  const message = `Which country is ${quoteCell(text)}${query.country ? '' : ' in'}?`;
  return { fields: {}, issues: [{ subject: 'country', severity: 'error', message }] };
}

/** `defaultCountryCode` applies to the rows whose Country cell is empty. */
export function createCountryResolver(
  columnMap: ColumnMap,
  defaultCountryCode?: string,
): CountryResolver {
  // A file names few destinations many times.
  const findCountry = memoize(findCountryByName);
  const resolveCachedQuery = memoize(resolveQuery, { getCacheKey: JSON.stringify });

  return (row, { location: city, title, lat, lng }) => {
    const country = normalizeCountryCell(getCell(row, columnMap.country));
    const countryCode = country === '' ? defaultCountryCode : findCountry(country)?.code;
    // An exported trip already has the pin that its owner chose, or none.
    if (isExportedRow(row, columnMap) && (countryCode || country === '')) {
      return { fields: countryCode ? { countryCode } : {}, issues: [] };
    }

    const location = compact([city, getValueCell(row, columnMap.region)]).join(', ');
    if (!countryCode) {
      const point = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
      return resolveCachedQuery({ country, location, title, point });
    }

    const result = resolveCachedQuery({ country: country || countryCode, location });
    // A code is easily mistaken, as SA is for South Africa, but a name or a choice is deliberate.
    if (result.fields.countryCode === countryCode || COUNTRY_CODE.test(country)) return result;
    return {
      fields: { countryCode },
      issues: result.issues.map((issue) => ({ ...issue, severity: 'warning' })),
    };
  };
}
