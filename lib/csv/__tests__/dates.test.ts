import { listDateRanges, parseLines, parseRow } from '@/tests/support/csv';

const HEADER = 'Country,Start date,End date';

it.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '14/03/2026',
  '3/14/26',
  '14.03.2026',
  '14. 3. 2026',
  '14 Mar 2026',
  '14-MAR-26',
  'March 14, 2026',
  'Mar. 14th, 2026',
  'Saturday, 14th of March 2026',
  '2026-03-14 09:30',
  '14/03/2026, 09:30:15',
  '3/14/26 9:30 PM',
  '14 Mar 2026 9am',
  'March 14, 2026 at 9:30\u202FPM',
  '2026-03-14T00:00:00.000Z',
  '2026-03-14T23:30:00-08:00',
  '2026-03-14T00:30:00+1300',
  '2026-03-14 23:30:00 GMT-5',
  '46095',
  '46095.95',
  "'2026-03-14",
])('reads "%s" as 2026-03-14', (text) => {
  expect(parseRow({ 'Start date': text }).trips).toMatchObject([{ startDate: '2026-03-14' }]);
});

it.each([
  ['14/03/49', '2049-03-14'],
  ['14/03/50', '1950-03-14'],
  ['4 Sept 98', '1998-09-04'],
  ['29/02/2024', '2024-02-29'],
  ['03/03/2026', '2026-03-03'],
])('reads "%s" as %s', (text, startDate) => {
  expect(parseRow({ 'Start date': text }).trips).toMatchObject([{ startDate }]);
});

it.each([
  '29/02/2026',
  '2026-13-01',
  '13/13/2026',
  '14/03/202',
  '2026',
  'March 2026',
  '14 March',
  '14-22 March',
  'March 14-22',
  'March 14/15',
  '14-22 March 2026',
  '14/03/2026 10:00 - 22/03/2026 10:00',
  'soon',
])('rejects "%s" and quotes it', (text) => {
  expect(parseRow({ 'Start date': text }).errors).toMatchObject([
    { rowNumber: 2, reason: expect.stringContaining(`Start date: “${text}” isn’t a date`) },
  ]);
});

it('rejects a row without a start date', () => {
  expect(parseRow({ 'Start date': '' }).errors).toMatchObject([{ reason: 'Start date: Missing' }]);
});

it.each(['', '-', 'N/A'])('reads the end date "%s" as a one-day trip', (text) => {
  expect(listDateRanges(parseRow({ 'End date': text }))).toEqual([['2026-03-14', '2026-03-14']]);
});

describe('the date order', () => {
  it.each([
    ['25/12/2026', '2026-04-03'],
    ['12/25/2026', '2026-03-04'],
  ])('follows the end date %s of a later row', (endDate, expectedDate) => {
    const { trips } = parseLines([HEADER, 'JP,03/04/2026,', `PE,12/12/2026,${endDate}`]);

    expect(trips[0].startDate).toBe(expectedDate);
  });

  it.each(['05/06/2026', '2026-12-25', '25 Dec 2026', '31/02/2026'])(
    'is requested when the only other date is %s',
    (text) => {
      expect(parseLines([HEADER, 'JP,03/04/2026,', `PE,${text},`])).toMatchObject({
        trips: [],
        ambiguousDateExample: '03/04/2026',
      });
    },
  );

  it.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('follows the option %s in an ambiguous file', (dateOrder, startDate) => {
    const { trips } = parseRow({ 'Start date': '03/04/2026' }, { dateOrder });

    expect(trips).toMatchObject([{ startDate }]);
  });
});

describe('a file that mixes date orders', () => {
  const lines = [HEADER, 'JP,25/12/2025,', 'PE,3/14/2026,', 'FR,03/04/2026,'];

  it('keeps the dates that are valid in one order only', () => {
    expect(parseLines(lines).trips).toMatchObject([
      { startDate: '2025-12-25' },
      { startDate: '2026-03-14' },
    ]);
  });

  it('rejects an ambiguous date, and names the conflicting dates', () => {
    expect(parseLines(lines).errors).toMatchObject([
      { rowNumber: 4, reason: expect.stringContaining('both 25/12/2025 and 3/14/2026') },
    ]);
  });
});

it('rejects a hyphenated date whose two-digit year could be first or last', () => {
  expect(parseRow({ 'Start date': '24-03-14' }).errors).toMatchObject([
    { reason: expect.stringContaining('“24-03-14” could start or end with the year') },
  ]);
});
