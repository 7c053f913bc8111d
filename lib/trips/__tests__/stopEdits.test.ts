import { moveStops, setStop } from '../stopEdits';

function createStop(arrivalDate, location = '') {
  return { countryCode: 'DE', location, lat: null, lng: null, arrivalDate };
}

describe('setStop', () => {
  const berlin = createStop('2027-06-22', 'Berlin');
  const potsdam = createStop('2027-06-22', 'Potsdam');

  it('appends a stop after the others of its day', () => {
    expect(setStop([berlin], 1, potsdam)).toEqual([berlin, potsdam]);
  });

  it('keeps the index of an edited stop among the others of its day', () => {
    const spandau = createStop('2027-06-22', 'Spandau');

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
    expect(moveStops([createStop('2027-06-22')], previousRange, { startDate, endDate })).toEqual([
      createStop(expectedArrivalDate),
    ]);
  });

  it('keeps a stop that was added before the trip had its dates', () => {
    const stops = [createStop('2027-09-05')];

    expect(
      moveStops(stops, previousRange, { startDate: '2027-09-01', endDate: '2027-09-10' }),
    ).toEqual(stops);
  });
});
