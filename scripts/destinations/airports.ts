import { createNameKey, type SourceRecord } from './sourceRecord';

const IATA_CODE = /^[A-Z]{3}$/;

/** Model-written. GeoNames lists one code among a town's names, which omits these airports. */
const ADDITIONAL_CODES: [countryCode: string, name: string, ...iataCodes: string[]][] = [
  ['GB', 'London', 'LHR', 'LGW', 'STN', 'LTN', 'LCY'],
];

/**
 * Returns the index into `records` for each IATA code.
 *
 * @throws RangeError if `ADDITIONAL_CODES` names a destination that is not in `records`.
 */
export function buildAirportIndexes(records: SourceRecord[]): Map<string, number> {
  const indexesByCode = new Map<string, number>();
  records.forEach(({ sourceNames }, index) => {
    for (const name of sourceNames) {
      if (IATA_CODE.test(name) && !indexesByCode.has(name)) indexesByCode.set(name, index);
    }
  });
  for (const [countryCode, name, ...iataCodes] of ADDITIONAL_CODES) {
    const index = records.findIndex(
      (record) =>
        record.countryCode === countryCode && createNameKey(record.name) === createNameKey(name),
    );
    if (index === -1) throw new RangeError(`airport destination ${name} is not in ${countryCode}`);
    for (const iataCode of iataCodes) indexesByCode.set(iataCode, index);
  }
  return indexesByCode;
}
