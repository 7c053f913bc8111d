import { uniq } from 'es-toolkit';

import { findAirportDestination } from '@/lib/destinations/destinations';
import { findCountryByName } from '@/lib/destinations/resolveLocation';

import { isKnownLocation } from './cellTypes';
import { matchesMostSamples, type CsvColumn } from './columns';

/** The headers of columns that say where the user is from. */
const ORIGIN_KEY = /^(?:from|source|home|depart)|origin|nationality|citizen|passport|residen/;

/** Without a header to confirm it, a code such as "CA" or "no" is as likely to be something else. */
export function isCountryColumn(column: CsvColumn, columnCount: number): boolean {
  const minLength = columnCount === 1 || /country|code|iso/.test(column.key) ? 2 : 4;
  return (
    column.samples.some((cell) => cell.length >= minLength) &&
    matchesMostSamples(column, (cell) => findCountryByName(cell) !== undefined)
  );
}

/** A journey starts where the one above it started, or where it ended. */
function isOriginOf(column: CsvColumn, { samples: destinations }: CsvColumn): boolean {
  const { samples } = column;
  return (
    uniq(destinations).length >= uniq(samples).length - 1 &&
    matchesMostSamples(
      { ...column, samples: samples.slice(1) },
      (cell, index) =>
        cell === destinations[index] ||
        (cell === samples[index] && destinations[index + 1] !== destinations[index]),
    )
  );
}

/** Returns the columns that hold countries or locations, without those that hold origins. */
export function listDestinationColumns(columns: readonly CsvColumn[]): CsvColumn[] {
  const hasCountryValues = (column: CsvColumn): boolean => isCountryColumn(column, columns.length);
  return columns
    .filter((column) => !ORIGIN_KEY.test(column.key) && matchesMostSamples(column, isKnownLocation))
    .filter((column, index, locationColumns) => {
      const nextColumn = locationColumns
        .slice(index + 1)
        .find((other) => hasCountryValues(other) === hasCountryValues(column));
      return !nextColumn || !isOriginOf(column, nextColumn);
    });
}

/** Some airport codes are country codes too, so FRA means Frankfurt only among other airports. */
export function areAirportCodes(cells: readonly string[]): boolean {
  const codes = cells.filter((cell) => /^[A-Z]{3}$/.test(cell) && findAirportDestination(cell));
  const unambiguousCodes = codes.filter((code) => !findCountryByName(code));
  return codes.length > cells.length / 2 && unambiguousCodes.length > codes.length / 3;
}
