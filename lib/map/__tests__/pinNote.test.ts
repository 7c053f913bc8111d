import { getPinNote } from '../pinNote';

it.each([
  ['Barcelona', 'ES', 41.3874, 2.1686],
  ['Tenerife', 'ES', 28.29, -16.63],
  ['Alice Springs, far from any border', 'AU', -23.7, 133.88],
  ['the Great Barrier Reef, offshore', 'AU', -18.29, 147.7],
  ['Taveuni, across the antimeridian', 'FJ', -16.85, -179.95],
  ['Cargados Carajos, which the borders omit', 'MU', -16.6, 59.66],
  ['Fernando de Noronha, a remote island', 'BR', -3.84, -32.41],
  ['the South Pole', 'AQ', -90, 0],
])('returns no note for %s', (_name, countryCode, latitude, longitude) => {
  expect(getPinNote(countryCode, { latitude, longitude })).toBeUndefined();
});

it('names the country that the pin is far from', () => {
  expect(getPinNote('ES', { latitude: 35.68, longitude: 139.69 })).toBe(
    'This pin is far from Spain.',
  );
});

it('suggests a swap when the swapped pin is in the country', () => {
  expect(getPinNote('ES', { latitude: 2.1686, longitude: 41.3874 })).toBe(
    'This pin is far from Spain. Its latitude and longitude may be swapped.',
  );
});
