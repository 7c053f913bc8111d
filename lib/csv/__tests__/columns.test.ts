import { listDateRanges, listMessages, parseLines, parseRow } from '@/tests/support/csv';

import { assignColumn } from '../columns';

it.each(['dateArr,dateDep', 'Departure,Back', 'Date in,Date out', 'Out,Home', 'Ida,Vuelta'])(
  'reads both dates under "%s"',
  async (headers) => {
    const csv = await parseLines([`Country,${headers}`, 'Peru,2024-05-01,2024-05-09']);

    expect(listDateRanges(csv)).toEqual([['2024-05-01', '2024-05-09']]);
  },
);

it.each([
  ['Date,Days', '2024-05-01,9'],
  ['Leave,Return', '45413,45421'],
  ['Date,Nights', '2024-05-01,8'],
  ['Date,Duration', '2024-05-01,8 nights'],
  ['Year,Month,Day,Days', '2024,May,1,9'],
  ['From,To', '1 May,9 May 2024'],
  ['From,To', '1 May 2024,9 May'],
  ['Year,From,To', '2024,1 May,9 May'],
])('derives the dates from "%s"', async (headers, cells) => {
  const csv = await parseLines([`Country,${headers}`, `Peru,${cells}`]);

  expect(listDateRanges(csv)).toEqual([['2024-05-01', '2024-05-09']]);
});

it.each([
  ['no header row', []],
  ['Spanish headers', ['País,Ciudad,Inicio,Fin']],
])('infers the columns of a file with %s from their values', async (_, headerLines) => {
  const { trips } = await parseLines([...headerLines, 'Perú,Lima,2024-05-01,2024-05-09']);

  expect(trips).toMatchObject([{ countryCode: 'PE', location: 'Lima', endDate: '2024-05-09' }]);
});

it('reads the columns that the user matched', async () => {
  const columnMap = { title: 0, country: 1, startDate: 3 };

  const { trips } = await parseLines(['Boda,PE,2024-01-10,2024-05-01'], { columnMap });

  expect(trips).toMatchObject([{ title: 'Boda', countryCode: 'PE', startDate: '2024-05-01' }]);
});

it('reads the first row as data when the user says that it is', async () => {
  const { candidates } = await parseLines(['Atlantis', 'Peru'], { hasHeaderRow: false });

  expect(candidates).toHaveLength(2);
});

it.each([
  ['no destination', true, 'Start,End', '2024-05-18,2024-06-04'],
  ['no start date', true, 'Country,End date', 'Peru,2024-06-04'],
  ['an unused column of dates', true, 'Country,Date,Booked', 'Peru,2024-05-01,2024-01-09'],
  ['a guessed column', true, 'Country,Out,Home', 'Peru,2024-05-01,2024-05-09'],
  ['serial dates under an unknown header', true, 'Country,Out,Home', 'Peru,45413,45421'],
  [
    'one date among unused text',
    true,
    'Country,Date,Home',
    'PE,2024-05-01,TBC\nCL,2024-06-01,TBC\nCU,2024-07-01,2024-07-09',
  ],
  ['known headers', false, 'City,From,To', 'Lima,2024-05-01,2024-05-09'],
  ['unused numbers', false, 'Country,Date,Cost,Rating', 'Peru,2024-05-01,45421,4.5'],
  ['countries alone', false, 'Peru', 'Chile'],
])('with %s, needsColumnReview is %s', async (_, expected, ...lines) => {
  expect((await parseLines(lines)).needsColumnReview).toBe(expected);
});

it.each([
  ['Last updated', '2026-04-01'],
  ['Visa issued', '2026-01-20'],
])('does not infer that "%s" is the end date', async (header, date) => {
  const csv = await parseRow({ [header]: date });

  expect(listDateRanges(csv)).toEqual([['2026-03-14', '2026-03-14']]);
});

it('moves a field when it is assigned to another column', () => {
  expect(assignColumn({ title: 0, notes: 1 }, 1, 'title')).toEqual({ title: 1 });
});

it('reads the same trip with extra columns', async () => {
  expect((await parseRow({ Budget: '900', Hotel: 'Okura' })).trips).toEqual(
    (await parseRow({})).trips,
  );
});

it('uses the preferred of two columns for one field', async () => {
  expect((await parseRow({ Name: 'Zoë', Trip: 'Sakura' })).trips).toMatchObject([
    { title: 'Sakura' },
  ]);
});

it('does not read a "Trip #" column as the title', async () => {
  expect((await parseRow({ 'Trip #': '1', Name: 'Sakura' })).trips).toMatchObject([
    { title: 'Sakura' },
  ]);
});

describe('From and To columns that hold locations', () => {
  it('yield the location, while another column yields the dates', async () => {
    const { trips } = await parseLines(['From,To,Country,Date', 'London,Kyoto,Japan,2026-03-14']);

    expect(trips).toMatchObject([
      { location: 'Kyoto', startDate: '2026-03-14', endDate: '2026-03-14' },
    ]);
  });

  it('do not count as the start date column', async () => {
    const { columnMap } = await parseLines(['From,To,Country', 'London,Kyoto,Japan']);

    expect(columnMap).not.toHaveProperty('startDate');
  });
});

it.each(['Left', 'Leave', 'Exit'])(
  'starts at %s when a Back column holds the end date',
  async (header) => {
    const result = await parseLines([`Country,${header},Back`, 'JP,2026-03-14,2026-03-22']);

    expect(listDateRanges(result)).toEqual([['2026-03-14', '2026-03-22']]);
  },
);

describe('Arrival and Departure', () => {
  it.each([
    ['Country,Arrival,Departure', 'JP,2026-03-22,2026-03-14'],
    ['Country,Departure date,Arrival date', 'JP,2026-03-22,2026-03-14'],
  ])('start at the earlier date in the right column of "%s"', async (header, row) => {
    expect(listDateRanges(await parseLines([header, row]))).toEqual([['2026-03-14', '2026-03-22']]);
  });

  it('start at the left column when the dates do not decide', async () => {
    const result = await parseLines(['Country,Departure,Arrival', 'JP,2026-03-14,']);

    expect(listDateRanges(result)).toEqual([['2026-03-14', '2026-03-14']]);
  });

  it('start at Departure when a Return column holds the end date', async () => {
    const result = await parseLines([
      'Country,Departure,Arrival,Return',
      'JP,2026-03-14,2026-03-15,2026-03-22',
    ]);

    expect(listDateRanges(result)).toEqual([['2026-03-14', '2026-03-22']]);
  });

  it('flag a row whose order contradicts the other rows', async () => {
    const csv = await parseLines([
      'Country,Arrival,Departure',
      'JP,2026-03-14,2026-03-22',
      'PE,2026-05-01,2026-05-09',
      'FR,2026-12-28,2026-01-02',
    ]);

    expect(listMessages(csv)).toEqual(['End date must be on or after start date']);
  });

  it('are ignored when they hold times of day', async () => {
    expect(await parseRow({ Departure: '09:30', Arrival: '5:10 PM' })).toMatchObject({
      trips: [{ endDate: '2026-03-14' }],
    });
  });
});

it.each([
  ['one origin', ['2024-03-01,London,Lima', '2024-05-01,London,Oslo']],
  ['consecutive legs', ['2024-03-01,London,Lima', '2024-05-01,Lima,Oslo']],
  ['origin countries', ['2024-03-01,Spain,Peru', '2024-05-01,Spain,Norway']],
  ['an Origin column', ['Date,Origin,Going', '2024-03-01,London,Lima', '2024-05-01,Rome,Oslo']],
  ['a nationality', ['Date,Nationality,City', '2024-03-01,Canada,Lima', '2024-05-01,Canada,Oslo']],
])('infers the destination column of a file with %s', async (_, lines) => {
  expect((await parseLines(lines)).trips).toMatchObject([
    { countryCode: 'PE' },
    { countryCode: 'NO' },
  ]);
});

it('reads FRA as Frankfurt in a column of airport codes', async () => {
  const { trips } = await parseLines(['Date,From,To', '2024-03-01,LHR,FRA', '2024-05-01,LHR,JFK']);

  expect(trips).toMatchObject([
    { countryCode: 'DE', location: 'Frankfurt' },
    { countryCode: 'US' },
  ]);
});

it('removes the country from the location that gave it', async () => {
  const { trips } = await parseLines(['Date,Where', '2024-03-01,"Lima, Peru"']);

  expect(trips).toMatchObject([{ countryCode: 'PE', location: 'Lima' }]);
});

it.each(['Cancelled', 'Wish list'])('does not select a row with the status %p', async (status) => {
  expect(await parseRow({ Status: status })).toMatchObject({
    trips: [],
    candidates: [{ issues: [{ message: `Marked “${status}” in your file` }] }],
  });
});
