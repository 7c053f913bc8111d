import { listDateRanges, parseLines, parseRow } from '@/tests/support/csv';

it.each([
  ['Title,Start date', 'This file has no “Country” column'],
  ['Country,End date', 'This file has no “Start date” column'],
  ['{"format":1,"trips":[', 'This file has no “Country” or “Start date” column'],
  ['Peru,2025-01-01', 'This file has no “Country” or “Start date” column'],
])('names the required column that the header "%s" lacks', (header, label) => {
  expect(parseLines([header, 'Japan,2026-03-14'])).toMatchObject({
    trips: [],
    errors: [{ rowNumber: null, label }],
  });
});

it('reads the same trip with extra columns', () => {
  expect(parseRow({ Budget: '900', Hotel: 'Okura' }).trips).toEqual(parseRow({}).trips);
});

it('lists the ignored columns that hold data', () => {
  const { ignoredColumns } = parseRow({ Budget: '900', Hotel: '', '': 'No header' });

  expect(ignoredColumns).toEqual(['Budget', 'Column 5']);
});

it('uses the preferred of two columns for one field, and lists the other', () => {
  expect(parseRow({ Name: 'Zoë', Trip: 'Sakura' })).toMatchObject({
    trips: [{ title: 'Sakura' }],
    ignoredColumns: ['Name'],
  });
});

it('does not read a "Trip #" column as the title', () => {
  expect(parseRow({ 'Trip #': '1', Name: 'Sakura' }).trips).toMatchObject([{ title: 'Sakura' }]);
});

describe('From and To columns that hold places', () => {
  it('yield the location, while another column yields the dates', () => {
    const { trips } = parseLines(['From,To,Country,Date', 'London,Kyoto,Japan,2026-03-14']);

    expect(trips).toMatchObject([
      { location: 'Kyoto', startDate: '2026-03-14', endDate: '2026-03-14' },
    ]);
  });

  it('do not count as the start date column', () => {
    const { errors } = parseLines(['From,To,Country', 'London,Kyoto,Japan']);

    expect(errors).toMatchObject([{ label: 'This file has no “Start date” column' }]);
  });
});

it('rejects text under To when From holds dates', () => {
  const { errors } = parseLines(['Country,From,To', 'Japan,2026-03-14,present']);

  expect(errors).toMatchObject([{ reason: expect.stringContaining('End date: “present”') }]);
});

describe('Arrival and Departure', () => {
  it.each([
    ['Country,Arrival,Departure', 'JP,2026-03-22,2026-03-14'],
    ['Country,Departure date,Arrival date', 'JP,2026-03-22,2026-03-14'],
  ])('start at the earlier date in the right column of "%s"', (header, row) => {
    expect(listDateRanges(parseLines([header, row]))).toEqual([['2026-03-14', '2026-03-22']]);
  });

  it('start at the left column when the dates do not decide', () => {
    const result = parseLines(['Country,Departure,Arrival', 'JP,2026-03-14,']);

    expect(listDateRanges(result)).toEqual([['2026-03-14', '2026-03-14']]);
  });

  it('start at Departure when a Return column holds the end date', () => {
    const result = parseLines([
      'Country,Departure,Arrival,Return',
      'JP,2026-03-14,2026-03-15,2026-03-22',
    ]);

    expect(listDateRanges(result)).toEqual([['2026-03-14', '2026-03-22']]);
  });

  it('reject a row whose order contradicts the other rows', () => {
    const { errors } = parseLines([
      'Country,Arrival,Departure',
      'JP,2026-03-14,2026-03-22',
      'PE,2026-05-01,2026-05-09',
      'FR,2026-12-28,2026-01-02',
    ]);

    expect(errors).toMatchObject([
      { rowNumber: 4, reason: 'End date must be on or after start date' },
    ]);
  });

  it('are ignored when they hold times of day', () => {
    expect(parseRow({ Departure: '09:30', Arrival: '5:10 PM' })).toMatchObject({
      trips: [{ endDate: '2026-03-14' }],
      ignoredColumns: ['Departure', 'Arrival'],
    });
  });
});
