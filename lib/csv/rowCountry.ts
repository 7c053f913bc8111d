import { compact, memoize, pick } from 'es-toolkit';

import { findAirportDestination } from '@/lib/destinations/destinations';
import {
  findCountryByName,
  resolveLocation,
  type LocationQuery,
} from '@/lib/destinations/resolveLocation';
import { getStatedPoint, type ImportCandidate } from '@/lib/imports/importCandidate';
import {
  convertResolution,
  removeCountryName,
  type LocationFields,
} from '@/lib/imports/locationFields';

import { normalizeCountryCell } from './cells';
import { getCell, getValueCell, isExportedRow, type ColumnMap } from './columns';
import { quoteCell } from './csvErrors';
import type { CsvRow } from './readTable';

/** What is decided about countries once for the whole file. */
export interface CountryLayout {
  columnMap: ColumnMap;
  /** For the rows that have no country of their own. */
  defaultCountryCode?: string;
  /** Whether the Location column holds IATA codes. */
  hasAirportCodes: boolean;
}

type RowDestination = Pick<ImportCandidate, 'fields' | 'issues'>;
type CountryResolver = (row: CsvRow, fields: ImportCandidate['fields']) => RowDestination;

/** SA often means South Africa, and Georgia the US state. Any other name is taken as deliberate. */
const AMBIGUOUS_COUNTRY = /^(?:[a-z]{2,3}|georgia)$/i;

function resolveQuery(query: LocationQuery): LocationFields {
  const resolution = resolveLocation(query);
  const text = query.country || query.location;
  if (resolution.status !== 'unknown' || !text) return convertResolution(resolution);
  const message = `Which country is ${quoteCell(text)}${query.country ? '' : ' in'}?`;
  return { fields: {}, issues: [{ subject: 'country', severity: 'error', message }] };
}

function findAirportFields(code = ''): RowDestination['fields'] | undefined {
  const destination = findAirportDestination(code.toUpperCase());
  return (
    destination && {
      ...pick(destination, ['countryCode', 'lat', 'lng']),
      location: destination.name,
    }
  );
}

export function createCountryResolver({
  columnMap,
  defaultCountryCode,
  hasAirportCodes,
}: CountryLayout): CountryResolver {
  // A file names few destinations many times.
  const findCountry = memoize(findCountryByName);
  const resolveCachedQuery = memoize(resolveQuery, { getCacheKey: JSON.stringify });

  return (row, fields) => {
    const { location: city, title } = fields;
    const country = normalizeCountryCell(getCell(row, columnMap.country));
    const countryCode = country === '' ? defaultCountryCode : findCountry(country)?.code;
    // An exported trip already has the pin that its owner chose, or none.
    if (isExportedRow(row, columnMap) && (countryCode || country === '')) {
      return { fields: countryCode ? { countryCode } : {}, issues: [] };
    }

    const location = compact([city, getValueCell(row, columnMap.region)]).join(', ');
    if (!countryCode) {
      const airportFields = hasAirportCodes && findAirportFields(city);
      if (airportFields) return { fields: airportFields, issues: [] };

      const inferred = resolveCachedQuery({
        country,
        location,
        title,
        point: getStatedPoint(fields),
      });
      const inferredCode = inferred.fields.countryCode;
      if (!city || !inferredCode) return inferred;
      return {
        ...inferred,
        fields: { ...inferred.fields, location: removeCountryName(city, inferredCode) },
      };
    }

    const result = resolveCachedQuery({ country: country || countryCode, location });
    if (result.fields.countryCode === countryCode || AMBIGUOUS_COUNTRY.test(country)) return result;
    return {
      fields: { countryCode },
      issues: result.issues.map((issue) => ({ ...issue, severity: 'warning' })),
    };
  };
}
