import { formatClockTime, parseClockTime } from '../clockTime';

it('parses HH:mm', () => {
  expect(parseClockTime('06:08')).toEqual({ hour: 6, minute: 8 });
});

it.each([
  [6, 5, '06:05'],
  [6, 60, '07:00'],
  [23, 60, '00:00'],
  [0, -1, '23:59'],
])('formats hour %i and minute %i as %s', (hour, minute, expectedTime) => {
  expect(formatClockTime({ hour, minute })).toBe(expectedTime);
});
