import { createNameKey, type SourceRecord } from './sourceRecord';

const IATA_CODE = /^[A-Z]{3}$/;

/** Model-written. GeoNames lists one code among a town's names, which omits these airports. */
const ADDITIONAL_CODES: [countryCode: string, name: string, ...iataCodes: string[]][] = [
  ['AE', 'Dubai', 'DXB', 'DWC'],
  ['AR', 'Buenos Aires', 'EZE', 'AEP'],
  ['BE', 'Brussels', 'BRU', 'CRL'],
  ['BR', 'São Paulo', 'GRU', 'CGH'],
  ['BR', 'Rio de Janeiro', 'GIG', 'SDU'],
  ['CA', 'Toronto', 'YYZ', 'YTZ'],
  ['CA', 'Montreal', 'YUL'],
  ['CH', 'Basel', 'BSL'],
  ['CN', 'Beijing', 'PEK', 'PKX'],
  ['CN', 'Shanghai', 'PVG', 'SHA'],
  ['DE', 'Berlin', 'BER', 'TXL', 'SXF'],
  ['ES', 'Tenerife', 'TFS', 'TFN'],
  ['ES', 'Lanzarote', 'ACE'],
  ['ES', 'Fuerteventura', 'FUE'],
  ['ES', 'Gran Canaria', 'LPA'],
  ['ES', 'Mallorca', 'PMI'],
  ['FR', 'Paris', 'CDG', 'ORY', 'BVA'],
  ['GB', 'London', 'LHR', 'LGW', 'STN', 'LTN', 'LCY'],
  ['GR', 'Santorini', 'JTR'],
  ['ID', 'Bali', 'DPS'],
  ['ID', 'Jakarta', 'CGK'],
  ['IS', 'Reykjavík', 'KEF'],
  ['IT', 'Rome', 'FCO', 'CIA'],
  ['IT', 'Milan', 'MXP', 'LIN', 'BGY'],
  ['JP', 'Tokyo', 'HND', 'NRT'],
  ['JP', 'Osaka', 'KIX', 'ITM'],
  ['JP', 'Sapporo', 'CTS'],
  ['KR', 'Seoul', 'ICN', 'GMP'],
  ['MT', 'Valletta', 'MLA'],
  ['MU', 'Port Louis', 'MRU'],
  ['RO', 'Bucharest', 'OTP'],
  ['RU', 'Moscow', 'SVO', 'DME', 'VKO'],
  ['SE', 'Stockholm', 'ARN', 'BMA'],
  ['TH', 'Bangkok', 'BKK', 'DMK'],
  ['TR', 'Istanbul', 'IST', 'SAW'],
  ['UA', 'Kyiv', 'KBP'],
  ['US', 'New York', 'JFK', 'LGA', 'EWR'],
  ['US', 'Chicago', 'ORD', 'MDW'],
  ['US', 'Washington DC', 'IAD', 'DCA'],
  ['US', 'Houston', 'IAH', 'HOU'],
  ['US', 'Dallas', 'DFW', 'DAL'],
  ['US', 'Orlando', 'MCO'],
  ['US', 'Detroit', 'DTW'],
  ['US', 'Kansas City', 'MCI'],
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
