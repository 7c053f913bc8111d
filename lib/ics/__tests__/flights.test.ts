import { createTimedEvent, parseEvents } from '@/tests/support/ics';

function parseFlight(summary) {
  return parseEvents(
    createTimedEvent(
      summary,
      '20240301T090000',
      '20240301T120000',
      'LOCATION:Heathrow Airport\\, London\\, UK',
      'GEO:51.47;-0.45',
    ),
  );
}

describe('a flight outside any trip', () => {
  it('is unselected until it is given dates', async () => {
    expect(await parseFlight('Flight to Oslo')).toMatchObject({
      trips: [],
      candidates: [
        { fields: { startDate: '2024-03-01' }, issues: [{ subject: 'dates', severity: 'error' }] },
      ],
    });
  });

  it.each([
    ['Flight to Oslo', 'NO'],
    ['Flight to Oslo (SK 810)', 'NO'],
    ['Flight to Oslo (KLM)', 'NO'],
    ['Flight to Oslo from London', 'NO'],
    ['Flight from London to Oslo', 'NO'],
    ['Flight: SK 810 from LHR to OSL', 'NO'],
    ['SK810 LHR to OSL', 'NO'],
    ['SK 810 London to Oslo', 'NO'],
    ['✈ LHR → OSL · end of the London trip', 'NO'],
    ['Flug nach Oslo', 'NO'],
    ['Flight to Birmingham (BHM)', 'US'],
    ['Flight to PER', 'AU'],
    ['Flight to UAE', 'AE'],
  ])('reads %p as a flight to %s', async (summary, expectedCode) => {
    const { candidates } = await parseFlight(summary);

    expect(candidates[0].fields.countryCode).toBe(expectedCode);
  });

  it.each(['Flight SK 810', 'Flight from London', 'Flight to Smallville from LHR'])(
    'has no country for %p',
    async (summary) => {
      const { candidates } = await parseFlight(summary);

      expect(candidates[0].fields.countryCode).toBeUndefined();
    },
  );

  it.each(['Book flights', 'Book flight to Rome', 'Flight simulator', 'Drive to Leeds'])(
    'is not found in %p',
    async (summary) => {
      expect((await parseFlight(summary)).candidates).toEqual([]);
    },
  );
});
