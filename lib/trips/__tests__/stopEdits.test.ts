import { createStop } from '@/tests/support/tripsWithStops';

import { moveStops, setStop } from '../stopEdits';

describe('setStop', () => {
  const berlin = createStop('DE', 'Berlin', '2027-06-22');
  const potsdam = createStop('DE', 'Potsdam', '2027-06-22');

  it('appends a stop after the others of its day', () => {
    expect(setStop([berlin], 1, potsdam)).toEqual([berlin, potsdam]);
  });

  it('keeps the index of an edited stop among the others of its day', () => {
    const spandau = createStop('DE', 'Spandau', '2027-06-22');

    expect(setStop([berlin, potsdam], 0, spandau)).toEqual([spandau, potsdam]);
  });
});

describe('moveStops', () => {
  const previousRange = { startDate: '2027-06-19', endDate: '2027-07-02' };

  it.each([
    ['postponed', '2027-06-26', '2027-07-09', '2027-06-29'],
    ['postponed and shortened', '2027-06-26', '2027-07-04', '2027-06-29'],
    ['brought forward', '2026-12-30', '2027-01-12', '2027-01-02'],
    ['started earlier', '2027-06-17', '2027-07-02', '2027-06-22'],
    ['started later', '2027-06-20', '2027-07-02', '2027-06-22'],
    ['lengthened at both ends', '2027-06-17', '2027-07-04', '2027-06-22'],
  ])('in a trip that is %s', (_name, startDate, endDate, expectedArrivalDate) => {
    expect(
      moveStops([createStop('DE', '', '2027-06-22')], previousRange, { startDate, endDate }),
    ).toEqual([createStop('DE', '', expectedArrivalDate)]);
  });

  it('keeps a stop that was added before the trip had its dates', () => {
    const stops = [createStop('DE', '', '2027-09-05')];

    expect(
      moveStops(stops, previousRange, { startDate: '2027-09-01', endDate: '2027-09-10' }),
    ).toEqual(stops);
  });
});
