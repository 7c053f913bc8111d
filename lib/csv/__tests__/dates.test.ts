import {
  listDateRanges,
  listMessages,
  parseLines,
  parseRow,
  previewLines,
} from '@/tests/support/csv';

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
  '14. März 2026',
  '14. Mrz 26',
  '14 de marzo de 2026',
  '14 mars 2026',
  '14 mrt. 2026',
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
])('reads "%s" as 2026-03-14', async (text) => {
  expect((await parseRow({ 'Start date': text })).trips).toMatchObject([
    { startDate: '2026-03-14' },
  ]);
});

it.each([
  ['14/03/49', '2049-03-14'],
  ['14/03/50', '1950-03-14'],
  ["14 Mar '24", '2024-03-14'],
  ['2024年3月14日', '2024-03-14'],
  ['4 Sept 98', '1998-09-04'],
  ['29/02/2024', '2024-02-29'],
  ['03/03/2026', '2026-03-03'],
])('reads "%s" as %s', async (text, startDate) => {
  expect((await parseRow({ 'Start date': text })).trips).toMatchObject([{ startDate }]);
});

it.each([
  ['May 3-9, 2024', '2024-05-03', '2024-05-09'],
  ['1er au 9 aout 2024', '2024-08-01', '2024-08-09'],
  ['14-22 Mar 2024', '2024-03-14', '2024-03-22'],
  ['14th – 22nd March 2024', '2024-03-14', '2024-03-22'],
  ['June 28 - July 4, 2024', '2024-06-28', '2024-07-04'],
  ['28 Dec – 3 Jan 2025', '2024-12-28', '2025-01-03'],
  ['14.-22.03.2024', '2024-03-14', '2024-03-22'],
  ['2024-05-01 to 2024-05-09', '2024-05-01', '2024-05-09'],
  ['2024-05-01 - 2024-05-09', '2024-05-01', '2024-05-09'],
  ['2024-05-01/2024-05-09', '2024-05-01', '2024-05-09'],
  ['2024/5/1~5/9', '2024-05-01', '2024-05-09'],
  ['14/03/2026 10:00 - 22/03/2026 10:00', '2026-03-14', '2026-03-22'],
])('reads "%s" as a range', async (text, startDate, endDate) => {
  expect(listDateRanges(await parseRow({ 'Start date': text }))).toEqual([[startDate, endDate]]);
});

it.each(['29/02/2026', '2026-13-01', '13/13/2026', '14/03/202', '3 Smarch 2026', 'soon'])(
  'quotes the unreadable date "%s"',
  async (text) => {
    expect(listMessages(await parseRow({ 'Start date': text }))).toEqual([
      `“${text}” isn’t a date that Daybound can read`,
    ]);
  },
);

describe('a date without a year', () => {
  it.each(['14 March', '29-May', '14-22 March', 'March 14-22'])(
    'such as "%s" is reported',
    async (text) => {
      expect(listMessages(await parseRow({ 'Start date': text }))).toEqual([
        `“${text}” has no year`,
      ]);
    },
  );

  it('takes the chosen year, and may end in the next', async () => {
    const csv = await parseLines([HEADER, 'JP,28-Dec,03-Jan'], { year: 2024 });

    expect(listDateRanges(csv)).toEqual([['2024-12-28', '2025-01-03']]);
  });
});

describe('a visited country', () => {
  it.each(['2019', '2019-10', '10/2019', 'Oct 2019', 'Summer 2019', '2019-2021'])(
    'is offered for the date "%s"',
    async (text) => {
      expect(await previewLines([HEADER, `Peru,${text}`])).toMatchObject([
        { group: 'ready', action: { type: 'markVisited', countryCode: 'PE', year: 2019 } },
      ]);
    },
  );

  it.each([['Country\nPeru\nNew Zealand'], ['Peru\nNew Zealand']])(
    'is offered for each line of %j',
    async (text) => {
      expect(await previewLines([text])).toMatchObject([
        { group: 'ready', action: { type: 'markVisited', countryCode: 'PE', year: null } },
        { group: 'ready', action: { type: 'markVisited', countryCode: 'NZ', year: null } },
      ]);
    },
  );

  it('is not selected for an undated row among dated ones', async () => {
    const [, item] = await previewLines([HEADER, 'JP,2026-03-14', 'Peru']);

    expect(item).toMatchObject({ action: { type: 'markVisited' }, isSelected: false });
  });

  it('is selected only where a Visited column marks it', async () => {
    const items = await previewLines(['Country,Visited?', 'Peru,TRUE', 'Chile,FALSE', 'Cuba,']);

    expect(items.map(({ isSelected }) => isSelected)).toEqual([true, false, false]);
  });

  it('is not selected for a future year', async () => {
    const items = await previewLines([HEADER, 'Peru,2030'], { currentYear: 2027 });

    expect(items).toMatchObject([{ group: 'needsReview', isSelected: false }]);
  });
});

it.each([
  ['an empty end date', '2024-06-01,', true],
  ['the end date "Present"', '2024-06-01,Present', false],
  ['an end before the start', '2024-06-01,2024-05-01', false],
  ['a duration of two years', '2024-06-01,2026-06-01', true],
  ['a year that may come first', '24/03/14,24/03/22', false],
  ['a hyphenated year that may come first', '24-03-14,24-03-14', false],
])('lists a row with %s for review', async (_, dates, isSelected) => {
  const [, item] = await previewLines([HEADER, 'PE,2024-05-01,2024-05-09', `CL,${dates}`]);

  expect(item).toMatchObject({ group: 'needsReview', isSelected });
});

it.each(['', '-', 'N/A'])('reads the end date "%s" as a one-day trip', async (text) => {
  expect(listDateRanges(await parseRow({ 'End date': text }))).toEqual([
    ['2026-03-14', '2026-03-14'],
  ]);
});

describe('the date order', () => {
  it.each([
    ['25/12/2026', '2026-04-03'],
    ['12/25/2026', '2026-03-04'],
  ])('follows the end date %s of a later row', async (endDate, expectedDate) => {
    const { trips } = await parseLines([HEADER, 'JP,03/04/2026,', `PE,12/12/2026,${endDate}`]);

    expect(trips[0].startDate).toBe(expectedDate);
  });

  it.each(['05/06/2026', '2026-12-25', '25 Dec 2026', '31/02/2026'])(
    'is requested when the only other date is %s',
    async (text) => {
      expect(await parseLines([HEADER, 'JP,03/04/2026,', `PE,${text},`])).toMatchObject({
        trips: [],
        ambiguousDateExample: '03/04/2026',
      });
    },
  );

  it('is requested when one date contradicts the order that gives short trips', async () => {
    const rows = [
      'JP,03/04/2023,07/04/2023',
      'PE,01/02/2024,05/02/2024',
      'FR,08/12/2023,10/13/2023',
    ];

    expect(await parseLines([HEADER, ...rows])).toMatchObject({
      trips: [],
      ambiguousDateExample: '03/04/2023',
    });
  });

  it('flags a date that contradicts the chosen order', async () => {
    const csv = await parseLines([HEADER, 'FR,08/10/2023,10/13/2023'], { dateOrder: 'dayFirst' });

    expect(listMessages(csv)).toEqual(['“10/13/2023” isn’t in the same order as your other dates']);
  });

  it('can be year first', async () => {
    const csv = await parseLines([HEADER, 'JP,24/03/14,24/03/22'], { dateOrder: 'yearFirst' });

    expect(listDateRanges(csv)).toEqual([['2024-03-14', '2024-03-22']]);
  });

  it.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('follows the option %s in an ambiguous file', async (dateOrder, startDate) => {
    const { trips } = await parseRow({ 'Start date': '03/04/2026' }, { dateOrder });

    expect(trips).toMatchObject([{ startDate }]);
  });
});

describe('a file that mixes date orders', () => {
  const lines = [HEADER, 'JP,25/12/2025,', 'PE,3/14/2026,', 'FR,03/04/2026,'];

  it('keeps the dates that are valid in one order only', async () => {
    expect((await parseLines(lines)).trips).toMatchObject([
      { startDate: '2025-12-25' },
      { startDate: '2026-03-14' },
    ]);
  });

  it('names both readings of an ambiguous date', async () => {
    expect(listMessages(await parseLines(lines))).toEqual([
      '“03/04/2026” could be 3 Apr 2026 or 4 Mar 2026',
    ]);
  });
});

describe('a Year column', () => {
  const YEAR_HEADER = 'Year,Dates,Country';

  it('gives the year in which a range starts', async () => {
    const csv = await parseLines([YEAR_HEADER, '2011,28 Dec - 3 Jan,Peru']);

    expect(listDateRanges(csv)).toEqual([['2011-12-28', '2012-01-03']]);
  });

  it('fills an empty cell from above, with a warning', async () => {
    const { candidates } = await parseLines([YEAR_HEADER, '2011,3 May,Peru', ',9 July,Chile']);

    expect(candidates[1]).toMatchObject({
      fields: { startDate: '2011-07-09' },
      issues: [{ severity: 'warning' }],
    });
  });

  it('makes a row with only a month a visited country', async () => {
    expect(await previewLines([YEAR_HEADER, '2012,August,Italy', '2013,3 May,Peru'])).toMatchObject(
      [{ group: 'ready', action: { type: 'markVisited', year: 2012 } }, { group: 'ready' }],
    );
  });
});
