import { searchDestinations } from '../searchDestinations';

describe('searchDestinations', () => {
  it.each([
    ['Mallorca', 'ES'],
    ['Bali', 'ID'],
    ['Dubai', 'AE'],
    ['Tenerife', 'ES'],
    ['München', 'DE'],
    ['Edinburgh', 'GB'],
    ['Jamaica', 'JM'],
    ['Serengeti', 'TZ'],
    ['Whistler', 'CA'],
    ['Machu Picchu', 'PE'],
    ['Bora Bora', 'PF'],
  ])('ranks %s in %s first', (query, expectedCode) => {
    expect(searchDestinations(query)[0].countryCode).toBe(expectedCode);
  });

  it('locates Edinburgh in Scotland', () => {
    expect(searchDestinations('Edinburgh')[0]).toMatchObject({ lat: 55.95, lng: -3.2 });
  });

  it.each([
    ['a prefix', 'par', 'Paris'],
    ['an exact name before a longer one', 'kos', 'Kos'],
    ['a later word', 'titicaca', 'Lake Titicaca'],
    ['a local spelling', 'Lisboa', 'Lisbon'],
    ['another script', '東京', 'Tokyo'],
    ['a name without its accents', 'malaga', 'Málaga'],
    ['an abbreviation', 'Mt. Fuji', 'Mount Fuji'],
    ['different spacing', 'Halong Bay', 'Ha Long Bay'],
    ['a leading article', 'the Algarve', 'Algarve'],
    ['an added generic word', 'Lake Zug', 'Zug'],
    ['a name among other words', 'Italian Dolomites', 'Dolomites'],
  ])('matches %s', (_, query, expectedName) => {
    expect(searchDestinations(query)[0].name).toBe(expectedName);
  });

  it.each([
    ['paris tex', 'Texas'],
    ['Portland, ME', 'Maine'],
    ['london canada', 'Ontario'],
  ])('selects the homonym for %p', (query, expectedRegion) => {
    expect(searchDestinations(query)[0].region).toBe(expectedRegion);
  });

  it('sets region where the name repeats', () => {
    expect(searchDestinations('Portland')[0].region).toBe('Oregon');
  });

  it('sets no region for a unique name', () => {
    expect(searchDestinations('Dubrovnik')[0].region).toBeNull();
  });

  it('lists a destination once when several of its names match', () => {
    expect(
      searchDestinations('lis').filter(
        ({ countryCode, name }) => countryCode === 'PT' && name === 'Lisbon',
      ),
    ).toHaveLength(1);
  });

  it('returns at most 20 destinations', () => {
    expect(searchDestinations('san')).toHaveLength(20);
  });

  it.each(['', ' ', 'p', '...', 'xylophone'])('returns nothing for %p', (query) => {
    expect(searchDestinations(query)).toEqual([]);
  });
});
