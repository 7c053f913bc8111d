import { listMessages, parseLines, previewLines } from '@/tests/support/csv';

import { parseTripCsv } from '../parseTripCsv';

const HEADER = 'Title,Country,City,Start date,End date';
const FIRST_ROW = 'Sakura,Japan,Kyoto,2026-03-14,2026-03-22';
const SECOND_ROW = 'Carnival,Brazil,São Paulo,2025-02-03,2025-03-05';
const CLEAN_TEXT = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

it('reads each row of a clean file as a trip', async () => {
  expect(await parseTripCsv(CLEAN_TEXT)).toMatchObject({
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
])('reads a file with %s like the clean file', async (_, text) => {
  expect((await parseTripCsv(text)).trips).toEqual((await parseTripCsv(CLEAN_TEXT)).trips);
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
])('reads the header "%s" like the clean header', async (header) => {
  const { trips } = await parseTripCsv(CLEAN_TEXT);

  expect(await parseLines([header, FIRST_ROW, SECOND_ROW])).toMatchObject({
    trips,
    needsColumnReview: false,
  });
});

it.each(['\n', '\r\n', '\r'])(
  'reads quoted commas, quotes and %j line breaks',
  async (lineEnding) => {
    const text = [`${HEADER},Notes`, `${FIRST_ROW},"Tea, ""matcha""`, 'Temples"'].join(lineEnding);

    expect((await parseTripCsv(text)).trips).toMatchObject([{ notes: 'Tea, "matcha"\nTemples' }]);
  },
);

it('reads a quoted cell that follows a delimiter and a space', async () => {
  const { trips } = await parseLines([
    `${HEADER}, Notes, Highlights`,
    `${FIRST_ROW}, "Tea, temples"`,
  ]);

  expect(trips).toMatchObject([{ notes: 'Tea, temples', highlights: [] }]);
});

it('keeps quoted text unchanged after a cell with an inch mark', async () => {
  const { trips } = await parseLines([
    `${HEADER},Notes`,
    `${FIRST_ROW},12" pizza`,
    `${SECOND_ROW},"She said, ""olá"""`,
  ]);

  expect(trips).toMatchObject([{ notes: '12" pizza' }, { notes: 'She said, "olá"' }]);
});

it('reads a cell with text after its closing quote', async () => {
  const { trips } = await parseLines([
    `${HEADER},Notes`,
    `${FIRST_ROW},"Best, ever" trip`,
    `${SECOND_ROW},"Hot, loud"`,
  ]);

  expect(trips).toMatchObject([{ notes: '"Best, ever" trip' }, { notes: 'Hot, loud' }]);
});

describe('row numbers', () => {
  const INVALID_ROW = 'Lost,Atlantis,,2026-01-01,';

  it.each([
    ['count title rows and empty rows', ['My trips', '', HEADER, '', INVALID_ROW], 5],
    ['count a multi-line row once', [HEADER, '"Two\nlines",JP,,2026-01-01,', INVALID_ROW], 3],
    ['do not count a sep= line', ['sep=,', HEADER, INVALID_ROW], 2],
  ])('%s', async (_, lines, rowNumber) => {
    expect((await parseLines(lines)).candidates.at(-1).rowNumber).toBe(rowNumber);
  });
});

it('flags a row that an unquoted comma makes longer than the header', async () => {
  const csv = await parseLines([`${HEADER},Notes`, `${FIRST_ROW},Tea, then temples`]);

  expect(listMessages(csv)).toEqual([expect.stringMatching(/^More cells than headings/)]);
});

describe('lone quotation marks as ditto marks', () => {
  const lines = [
    'Country,Date,Notes',
    'JP,2024-01-20,Work',
    'PE,2024-02-20,"',
    'CL,2024-03-20,Fun',
    'FR,2024-04-20,"',
  ];

  it('list their rows for review, and merge none', async () => {
    const groups = (await previewLines(lines)).map(({ group }) => group);

    expect(groups).toEqual(['ready', 'needsReview', 'ready', 'needsReview']);
  });

  it.each([
    ['two', [], []],
    ['three', ['ES,2024-05-20,"'], ['Fun']],
    ['two and a quoted cell', ['ES,2024-05-20,"Hot, loud"'], ['Hot, loud']],
  ])('repeat the cell above when there are %s', async (_, laterLines, laterNotes) => {
    const { trips } = await parseLines([...lines, ...laterLines]);

    expect(trips.map(({ notes }) => notes)).toEqual(['Work', 'Work', 'Fun', 'Fun', ...laterNotes]);
  });

  it('repeat the first column', async () => {
    const { trips } = await parseLines([
      'Country,Date',
      'JP,2024-01-20',
      '",2024-02-20',
      '",2024-03-20',
    ]);

    expect(trips.map(({ countryCode }) => countryCode)).toEqual(['JP', 'JP', 'JP']);
  });
});

it('flags rows that an opening quote and a later inch mark merge', async () => {
  const csv = await parseLines([
    `${HEADER},Notes`,
    `${FIRST_ROW},"Best ever`,
    `${SECOND_ROW},Pizza 12"`,
  ]);

  expect(listMessages(csv)).toEqual([expect.stringMatching(/^A stray quotation mark/)]);
});

it.each([
  ['the end of the file', SECOND_ROW],
  ['a later quoted cell', `${SECOND_ROW},"Hot, loud"`],
])('refuses a file whose unclosed quote runs to %s', async (_, lastRow) => {
  expect(await parseLines([`${HEADER},Notes`, `${FIRST_ROW},"Tea`, lastRow])).toMatchObject({
    trips: [],
    fileError: { title: 'Row 2 has a stray quotation mark' },
  });
});

it('refuses a file that has only a header', async () => {
  expect((await parseTripCsv(HEADER)).fileError).toMatchObject({ title: 'This file has no trips' });
});
