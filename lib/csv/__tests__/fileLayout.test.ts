import { parseLines } from '@/tests/support/csv';

import { parseTripCsv } from '../parseTripCsv';

const HEADER = 'Title,Country,City,Start date,End date';
const FIRST_ROW = 'Sakura,Japan,Kyoto,2026-03-14,2026-03-22';
const SECOND_ROW = 'Carnival,Brazil,São Paulo,2025-02-03,2025-03-05';
const CLEAN_TEXT = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

it('reads each row of a clean file as a trip', () => {
  expect(parseTripCsv(CLEAN_TEXT)).toMatchObject({
    errors: [],
    trips: [
      {
        title: 'Sakura',
        countryCode: 'JP',
        location: 'Kyoto',
        startDate: '2026-03-14',
        endDate: '2026-03-22',
      },
      {
        title: 'Carnival',
        countryCode: 'BR',
        location: 'São Paulo',
        startDate: '2025-02-03',
        endDate: '2025-03-05',
      },
    ],
  });
});

it.each([
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['bars', CLEAN_TEXT.replaceAll(',', '|')],
  ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['CRLF, then LF', `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}`],
  ['LF, then CRLF', `${HEADER}\n${FIRST_ROW}\r\n${SECOND_ROW}\r\n`],
  ['every cell quoted', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ['empty rows', `\n${HEADER}\n\n${FIRST_ROW}\n,,,,\n${SECOND_ROW}\n\n`],
  ['trailing delimiters', `${HEADER}\n${FIRST_ROW},,\n${SECOND_ROW},`],
  ['a title above the header', `My trips, 2025, 2026\n\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['a known header in the title', `Name,Zoë\n${CLEAN_TEXT}`],
  ['a sep= line', `sep=;\r\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW].join('\n')],
  ['reordered columns', CLEAN_TEXT.replace(/.+/g, (line) => line.split(',').reverse().join(','))],
])('reads a file with %s like the clean file', (_, text) => {
  expect(parseTripCsv(text)).toEqual(parseTripCsv(CLEAN_TEXT));
});

it.each([
  'TITLE, country ,CITY,  Start  Date,EndDate',
  'Trip,Country,Destination,From,To',
  'Name,Country code,Location,start_date,end_date',
  'Trip name,Country/Region,Place,Check-in,Check-out',
  'Title,Country*,City,Start (yyyy-mm-dd),End [optional]',
  'Title,Country,City,Date of entry,Date of exit',
  'Title,Country,City,Date (from),Date (to)',
  'Title,Country,City,Starts,Ends',
  'Title,Country,City,Departed,Returned',
  'Title,Country,City,Departure,Return',
  'Title,Country,City,Arrival,Departure',
  'Title,Country,City,Departure,Arrival',
])('reads the header "%s" like the clean header', (header) => {
  expect(parseLines([header, FIRST_ROW, SECOND_ROW])).toEqual(parseTripCsv(CLEAN_TEXT));
});

it.each(['\n', '\r\n', '\r'])('reads quoted commas, quotes and %j line breaks', (lineEnding) => {
  const text = [`${HEADER},Notes`, `${FIRST_ROW},"Tea, ""matcha""`, 'Temples"'].join(lineEnding);

  expect(parseTripCsv(text).trips).toMatchObject([{ notes: 'Tea, "matcha"\nTemples' }]);
});

it('reads a quoted cell that follows a delimiter and a space', () => {
  const { trips } = parseLines([`${HEADER}, Notes, Highlights`, `${FIRST_ROW}, "Tea, temples"`]);

  expect(trips).toMatchObject([{ notes: 'Tea, temples', highlights: [] }]);
});

it('keeps quoted text unchanged after a cell with an inch mark', () => {
  const { trips } = parseLines([
    `${HEADER},Notes`,
    `${FIRST_ROW},12" pizza`,
    `${SECOND_ROW},"She said, ""olá"""`,
  ]);

  expect(trips).toMatchObject([{ notes: '12" pizza' }, { notes: 'She said, "olá"' }]);
});

describe('row numbers', () => {
  const INVALID_ROW = 'Lost,Atlantis,,2026-01-01,';

  it.each([
    ['count title rows and empty rows', ['My trips', '', HEADER, '', INVALID_ROW], 5],
    ['count a multi-line row once', [HEADER, '"Two\nlines",JP,,2026-01-01,', INVALID_ROW], 3],
    ['do not count a sep= line', ['sep=,', HEADER, INVALID_ROW], 2],
  ])('%s', (_, lines, rowNumber) => {
    expect(parseLines(lines).errors).toMatchObject([
      { rowNumber, label: `Row ${rowNumber}: Lost` },
    ]);
  });
});

it('rejects a row that an unquoted comma makes longer than the header', () => {
  const { errors } = parseLines([`${HEADER},Notes`, `${FIRST_ROW},Tea, then temples`]);

  expect(errors).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining('more cells') }]);
});

it.each([
  ['the end of the file', SECOND_ROW],
  ['a later quoted cell', `${SECOND_ROW},"Hot, loud"`],
])('rejects a file whose unclosed quote runs to %s', (_, lastRow) => {
  expect(parseLines([`${HEADER},Notes`, `${FIRST_ROW},"Tea`, lastRow])).toMatchObject({
    trips: [],
    errors: [{ rowNumber: null, label: 'Row 2 has a stray quotation mark' }],
  });
});

it('rejects a file that has only a header', () => {
  expect(parseTripCsv(HEADER).errors).toMatchObject([{ label: 'This file has no trips' }]);
});

describe('the row limit', () => {
  it('reads all of 100,000 rows', () => {
    expect(parseTripCsv(HEADER + '\nNo country'.repeat(100_000)).errors).toHaveLength(100_000);
  }, 30_000);

  it('rejects a file of 100,001 rows', () => {
    expect(parseTripCsv(HEADER + `\n${FIRST_ROW}`.repeat(100_001))).toMatchObject({
      trips: [],
      errors: [{ rowNumber: null, label: 'This file has too many rows' }],
    });
  });

  it('does not count empty rows', () => {
    expect(parseTripCsv(CLEAN_TEXT + '\n,,,,'.repeat(100_001)).trips).toHaveLength(2);
  });
});
