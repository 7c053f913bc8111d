import { selectStartDate } from '../rangeSelection';

describe('selectStartDate', () => {
  it.each([
    ['keeps a later endDate', '2027-02-26', '2027-02-20', '2027-02-26'],
    ['keeps an equal endDate', '2027-02-26', '2027-02-26', '2027-02-26'],
    ['keeps the duration when it passes endDate', '2027-02-26', '2027-07-01', '2027-07-10'],
    ['turns a reversed range into one day', '2027-02-10', '2027-07-01', '2027-07-01'],
    ['leaves an unset endDate unset', null, '2027-07-01', null],
  ])('%s', (_name, endDate, date, expectedEndDate) => {
    expect(selectStartDate({ startDate: '2027-02-17', endDate }, date)).toEqual({
      startDate: date,
      endDate: expectedEndDate,
    });
  });
});
