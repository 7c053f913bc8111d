import { describeCoverage, listLegendEntries } from '../worldSummary';

function createStatuses(statusesByCode) {
  return new Map(Object.entries(statusesByCode));
}

describe('listLegendEntries', () => {
  it.each([
    [{}, ['0 visited']],
    [{ FR: 'completed', JP: 'upcoming' }, ['1 visited', '1 coming up']],
    [{ FR: 'completed', PE: 'ongoing' }, ['2 visited', 'Now in Peru']],
    [{ FR: 'ongoing', PE: 'ongoing', JP: 'ongoing' }, ['3 visited', 'Now in 3 countries']],
  ])('describes %j as %j', (statuses, expectedTexts) => {
    expect(listLegendEntries(createStatuses(statuses)).map(({ text }) => text)).toEqual(
      expectedTexts,
    );
  });
});

describe('describeCoverage', () => {
  it.each([
    [{ FR: 'completed', XK: 'ongoing', AW: 'upcoming' }, '2 of 197 countries'],
    [{ FR: 'completed', GL: 'completed' }, '1 of 197 countries and\u00A01\u00A0territory'],
  ])('describes %j as "%s"', (statuses, expectedText) => {
    expect(describeCoverage(createStatuses(statuses))).toBe(expectedText);
  });
});
