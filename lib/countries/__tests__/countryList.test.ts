import { COUNTRIES } from '../countries';
import { buildCountryList } from '../countryList';

const checkedCodes = new Set(['GR', 'PE']);

function listItems(type, filter) {
  return buildCountryList(checkedCodes, { query: '', continent: null, ...filter }).filter(
    (item) => item.type === type,
  );
}

describe('buildCountryList', () => {
  it('lists every country once', () => {
    expect(
      listItems('country')
        .map(({ key }) => key)
        .sort(),
    ).toEqual(COUNTRIES.map(({ code }) => code).sort());
  });

  it('lists only the selected continent, with its checked count', () => {
    expect(listItems('continent', { continent: 'Europe' })).toMatchObject([
      { key: 'Europe', checkedCount: 1 },
    ]);
  });

  it('searches outside the selected continent', () => {
    expect(listItems('country', { query: 'peru', continent: 'Europe' })[0].key).toBe('PE');
  });
});
