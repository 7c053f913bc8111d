import { range } from 'es-toolkit';

import {
  getYear,
  listYears,
  MILLISECONDS_PER_DAY,
  toCalendarDate,
  toDayNumber,
} from '../calendarDate';

describe('toDayNumber', () => {
  it('agrees with Date for every date from 1900 to 2199', () => {
    const dayNumbers = range(
      Date.parse('1900-01-01') / MILLISECONDS_PER_DAY,
      Date.parse('2200-01-01') / MILLISECONDS_PER_DAY,
    );

    const mismatches = dayNumbers.filter((day) => toDayNumber(toCalendarDate(day)) !== day);

    expect(mismatches).toEqual([]);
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
