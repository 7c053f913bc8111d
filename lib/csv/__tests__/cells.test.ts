import { COUNTRIES } from '@/lib/countries/countries';
import { parseLines, parseRow } from '@/tests/support/csv';

describe('the country', () => {
  it.each([
    ['JAPAN', 'JP'],
    ['jp', 'JP'],
    ['NA', 'NA'],
    ['UK', 'GB'],
    ['Scotland', 'GB'],
    ['U.S.A.', 'US'],
    ['Turkey', 'TR'],
    ['Deutschland', 'DE'],
    ['Cote d’Ivoire', 'CI'],
    ['the Philippines', 'PH'],
    ['Trinidad & Tobago', 'TT'],
    ['New\u00A0Zealand', 'NZ'],
    ['🇯🇵 Japan', 'JP'],
  ])('"%s" is %s', (text, countryCode) => {
    expect(parseRow({ Country: text }).trips).toMatchObject([{ countryCode }]);
  });

  it.each(['name', 'code', 'alpha3Code'])('is found by its %s, for all countries', (property) => {
    const rows = COUNTRIES.map((country) => `"${country[property]}",2026-03-14`);

    const { trips } = parseLines(['Country,Date', ...rows]);

    expect(trips.map((trip) => trip.countryCode)).toEqual(COUNTRIES.map(({ code }) => code));
  });

  it.each(['Atlantis', 'N/A', 'France, Spain'])('"%s" is rejected and quoted', (text) => {
    expect(parseRow({ Country: text }).errors).toMatchObject([
      { reason: expect.stringContaining(`Country: “${text}” isn’t recognised`) },
    ]);
  });
});

describe('defaults', () => {
  it.each([
    ['the location', 'Kyoto', 'Kyoto'],
    ['the country without a location', '', 'Japan'],
    ['the country if the location exceeds the title limit', 'x'.repeat(61), 'Japan'],
  ])('take the title from %s', (_, location, title) => {
    expect(parseRow({ Country: 'JP', Location: location }).trips).toMatchObject([{ title }]);
  });

  it('include an emoji', () => {
    expect(parseRow({}).trips).toMatchObject([{ emoji: '✈️' }]);
  });

  it('give 12 consecutive trips different colours', () => {
    const { trips } = parseLines(['Country,Date', ...Array(12).fill('JP,2026-03-14')]);

    expect(new Set(trips.map(({ color }) => color)).size).toBe(12);
  });
});

describe('coordinates', () => {
  it.each(['-23.55', '-23,55', '−23.55', '-23.55°', "'-23.55"])('accept %s', (text) => {
    const { trips } = parseRow({ Latitude: text, Longitude: '0' });

    expect(trips).toMatchObject([{ lat: -23.55, lng: 0 }]);
  });

  it('accept unquoted decimal commas between semicolons', () => {
    const { trips } = parseLines(['Country;Date;Lat;Lon', 'BR;14.03.2026;-23,55;-46,63']);

    expect(trips).toMatchObject([{ lat: -23.55, lng: -46.63 }]);
  });

  it.each(['23.55 S', '91', ''])('reject the latitude "%s"', (text) => {
    const { errors } = parseRow({ Latitude: text, Longitude: '10' });

    expect(errors).toMatchObject([{ reason: expect.stringMatching(/^Latitude/) }]);
  });
});

it.each(['Nara | Tea', 'Nara; Tea;', 'Nara\nTea'])('splits the highlights %j', (text) => {
  expect(parseRow({ Highlights: text }).trips).toMatchObject([{ highlights: ['Nara', 'Tea'] }]);
});

it('keeps a leading apostrophe that escapes no formula', () => {
  const location = "'s-Hertogenbosch";

  expect(parseRow({ City: location }).trips).toMatchObject([{ location }]);
});

it.each([
  ['Title', 61, 'Title: Use 60 characters or fewer'],
  ['Location', 81, 'Location: Use 80 characters or fewer'],
  ['Notes', 2001, 'Notes: Use 2,000 characters or fewer'],
  ['Highlights', 121, 'Highlights: Use 120 characters or fewer'],
])('rejects %s of %i characters instead of truncating', (header, length, reason) => {
  const result = parseRow({ [header]: 'x'.repeat(length) });

  expect(result).toMatchObject({ trips: [], errors: [{ reason }] });
});
