import { createTestTrip } from '@/tests/support/trips';
import { createCruise, createRailTrip } from '@/tests/support/tripsWithStops';

import { getDetailHeaderContent, getHeroContent } from '../headerContent';

const trip = createTestTrip({
  title: 'Sakura',
  location: 'Kyoto',
  startDate: '2027-03-31',
  endDate: '2027-04-09',
  departureTime: '06:40',
});

describe('getHeroContent', () => {
  it.each([
    ['2027-02-19', 'Next trip · in 40 days'],
    ['2027-03-30', 'Next trip · tomorrow'],
    ['2027-04-05', 'Travelling now · 4 days left'],
    ['2027-04-08', 'Travelling now · 1 day left'],
    ['2027-04-09', 'Travelling now · last day'],
    ['2027-04-10', 'Last trip'],
  ])('on %s has the overline "%s"', (today, expected) => {
    expect(getHeroContent(trip, today, false).overline).toBe(expected);
  });

  it.each([
    ['2027-03-30', '🇯🇵 Kyoto · 31\u00A0Mar\u00A0– 9\u00A0Apr · leaves\u00A006:40'],
    ['2027-04-01', '🇯🇵 Kyoto · 31\u00A0Mar\u00A0– 9\u00A0Apr · 10\u00A0days'],
  ])('on %s has the summary "%s"', (today, expected) => {
    expect(getHeroContent(trip, today, false).summary).toBe(expected);
  });

  it('names the country when the location is the title', () => {
    const { summary } = getHeroContent({ ...trip, title: 'Kyoto' }, '2027-03-30', false);

    expect(summary).toMatch(/^🇯🇵 Japan ·/);
  });

  it('announces the days left and the stops of an ongoing trip', () => {
    expect(getHeroContent(createCruise(), '2027-05-03', false).accessibilityLabel).toBe(
      'Travelling now: Cruise, Spain and Italy, 1 to 8 May, 8 days, Day 3 of 8, 5 days left, At sea, Italy in 2 days',
    );
  });
});

it.each([
  ['2027-02-19', 'in 40 days'],
  ['2027-03-30', 'tomorrow'],
  ['2027-04-05', '4 days left'],
  ['2027-04-10', null],
])('getDetailHeaderContent on %s has the overline %j', (today, expected) => {
  expect(getDetailHeaderContent(trip, today, false).overline).toBe(expected);
});

describe.each([
  ['getHeroContent', getHeroContent],
  ['getDetailHeaderContent', getDetailHeaderContent],
])('%s for a trip with stops', (_, getContent) => {
  it.each([
    ['2027-06-24', '🇩🇪 In Berlin · Prague in 2 days', createRailTrip()],
    ['2027-06-29', '🇦🇹 In Vienna · Last stop', createRailTrip()],
    ['2027-05-01', '🇪🇸 In Barcelona · At sea tomorrow', createCruise()],
    ['2027-05-04', '🌊 At sea · Italy tomorrow', createCruise()],
  ])('on %s has the summary "%s"', (today, expected, tripWithStops) => {
    expect(getContent(tripWithStops, today, false).summary).toBe(expected);
  });

  it.each([
    ['2027-04-30', 'ES'],
    ['2027-05-03', null],
    ['2027-05-06', 'IT'],
    ['2027-05-09', 'ES'],
  ])('on %s has the outline of %s', (today, expected) => {
    expect(getContent(createCruise(), today, false).outlineCountryCode).toBe(expected);
  });

  it('names no current stop before the departure time', () => {
    const railTrip = createRailTrip({ departureTime: '06:40' });

    expect(getContent(railTrip, '2027-06-19', true).summary).toContain('4\u00A0countries');
  });
});
