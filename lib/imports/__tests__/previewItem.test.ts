import { createCsvFile } from '@/lib/csv/createCsvFile';
import { previewLines } from '@/tests/support/csv';
import { createTestTrip, TODAY } from '@/tests/support/trips';

const HEADER = 'Title,Country,Start date,End date,City';
const ROW = 'Sakura,JP,2026-03-14,2026-03-22,Kyoto';
const trip = createTestTrip({
  title: 'Renamed in the app',
  countryCode: 'JP',
  lat: 35,
  lng: 135,
  startDate: '2026-03-14',
  endDate: '2026-03-22',
  notes: 'Rail pass',
});

async function listGroups(lines, existingData) {
  return (await previewLines(lines, existingData)).map(({ group }) => group);
}

it('lists a row with the country and dates of a renamed trip as existing', async () => {
  expect(await previewLines([HEADER, ROW], { trips: [trip] })).toMatchObject([
    { group: 'existing', isSelected: false },
  ]);
});

it.each([
  ['country', 'Sakura,KR,2026-03-14,2026-03-22'],
  ['start date', 'Sakura,JP,2026-03-15,2026-03-22'],
  ['end date', 'Sakura,JP,2026-03-14,2026-03-23'],
])('lists a row that differs from an existing trip in its %s as ready', async (_, row) => {
  expect(await listGroups([HEADER, row], { trips: [trip] })).toEqual(['ready']);
});

it('lists the second of two equal rows as existing', async () => {
  expect(await listGroups([HEADER, ROW, ROW.toUpperCase()])).toEqual(['ready', 'existing']);
});

it('keeps two rows that differ only in their city', async () => {
  expect(await listGroups([HEADER, ROW, ROW.replace('Kyoto', 'Osaka')])).toEqual([
    'ready',
    'ready',
  ]);
});

it('keeps two exported trips that differ only in their id', async () => {
  const { text } = await createCsvFile([trip, { ...trip, id: createTestTrip().id }], TODAY);

  expect(await listGroups([text])).toEqual(['ready', 'ready']);
});

it('lists a country that is already marked as visited as existing', async () => {
  expect(await listGroups(['Country', 'Peru'], { visitedCountries: { PE: null } })).toEqual([
    'existing',
  ]);
});

describe('a row with the id of an existing trip', () => {
  let text;

  beforeAll(async () => {
    ({ text } = await createCsvFile([trip], TODAY));
  });

  it('is existing if it is unchanged', async () => {
    expect(await listGroups([text], { trips: [trip] })).toEqual(['existing']);
  });

  it('is an unselected update if its end date was corrected', async () => {
    const items = await previewLines([text.replace('2026-03-22', '2026-03-24')], { trips: [trip] });

    expect(items).toMatchObject([
      {
        isSelected: false,
        action: { type: 'updateTrip', trip, content: { endDate: '2026-03-24' } },
      },
    ]);
  });

  it('changes only the columns in the file', async () => {
    const [item] = await previewLines(['Title,Daybound ID', `Hanami,${trip.id}`], {
      trips: [trip],
    });

    expect(item.action.content).toEqual({ ...trip, title: 'Hanami' });
  });

  it('infers no country or pin from a changed location', async () => {
    const [item] = await previewLines(['Location,Daybound ID', `Lima,${trip.id}`], {
      trips: [trip],
    });

    expect(item.action.content).toEqual({ ...trip, location: 'Lima' });
  });

  it.each([
    ['Start date', '2026-03-12', 'startDate'],
    ['End date', '2026-03-24', 'endDate'],
  ])('keeps the other date if the file has only the %s', async (header, date, field) => {
    const [item] = await previewLines([`${header},Daybound ID`, `${date},${trip.id}`], {
      trips: [trip],
    });

    expect(item.action.content).toEqual({ ...trip, [field]: date });
  });

  it('drops the pin when it changes the country', async () => {
    const [item] = await previewLines(['Country,Daybound ID', `Peru,${trip.id}`], {
      trips: [trip],
    });

    expect(item.action.content).toMatchObject({ countryCode: 'PE', lat: null, lng: null });
  });

  it('needs review if its new date is unreadable', async () => {
    expect(await listGroups([text.replace('2026-03-14', 'soon')], { trips: [trip] })).toEqual([
      'needsReview',
    ]);
  });
});
