import { getYear, listYears, toCalendarDate, toDayNumber } from '../calendarDate';

const DAY_NUMBERS = [
  ['1900-01-01', -25_567],
  ['1900-03-01', -25_508],
  ['1970-01-01', 0],
  ['2000-02-29', 11_016],
  ['2199-12-31', 84_005],
] as const;

describe('toDayNumber', () => {
  it.each(DAY_NUMBERS)('converts %s to %i', (date, dayNumber) => {
    expect(toDayNumber(date)).toBe(dayNumber);
  });
});

describe('toCalendarDate', () => {
  it.each(DAY_NUMBERS)('returns %s for %i', (date, dayNumber) => {
    expect(toCalendarDate(dayNumber)).toBe(date);
  });
});

describe('getYear', () => {
  it.each([1900, 2027, 2199])('returns %i', (year) => {
    expect(getYear(`${year}-12-31`)).toBe(year);
  });
});

describe('listYears', () => {
  it('returns every year that a range touches, latest first', () => {
    const ranges = [
      { startDate: '2019-05-01', endDate: '2019-05-02' },
      { startDate: '2023-12-31', endDate: '2025-01-01' },
    ];

    expect(listYears(ranges)).toEqual([2025, 2024, 2023, 2019]);
  });
});
