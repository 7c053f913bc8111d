import { COUNTRIES } from '@/lib/countries/countries';
import { TODAY } from '@/tests/support/trips';

import { computeStatistics } from '../computeStatistics';
import { buildVisitedList } from '../visitedList';

const { countries } = computeStatistics([], {
  today: TODAY,
  year: null,
  visitedCountries: { GR: null, PE: 2009 },
});

function listItems(type, filter) {
  return buildVisitedList(countries, { query: '', continent: null, ...filter }).filter(
    (item) => item.type === type,
  );
}

describe('buildVisitedList', () => {
  it('lists every country once', () => {
    expect(
      listItems('country')
        .map(({ key }) => key)
        .sort(),
    ).toEqual(COUNTRIES.map(({ code }) => code).sort());
  });

  it('lists only the selected continent, with its visited count', () => {
    expect(listItems('continent', { continent: 'Europe' })).toMatchObject([
      { key: 'Europe', visitedCount: 1 },
    ]);
  });

  it('searches outside the selected continent', () => {
    expect(listItems('country', { query: 'peru', continent: 'Europe' })[0].key).toBe('PE');
  });
});
