import { searchDestinations } from '../searchDestinations';

describe('searchDestinations', () => {
  it.each([
    ['Mallorca', 'ES'],
    ['Bali', 'ID'],
    ['Dubai', 'AE'],
    ['Tenerife', 'ES'],
    ['München', 'DE'],
    ['Edinburgh', 'GB'],
  ])('ranks %s in %s first', (query, expectedCode) => {
    expect(searchDestinations(query)[0].countryCode).toBe(expectedCode);
  });
});
