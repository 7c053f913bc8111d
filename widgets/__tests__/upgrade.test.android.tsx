import STORED_VALUES from '@/tests/fixtures/widget-snapshots-format-1.json';
import { createWidgetHost } from '@/tests/support/widgetHost.android';

// Version 1.0 wrote the fixture for Sakura (2 to 11 April), Sabbatical (June to August), Side trip
// (10 to 12 July) and Lapland (20 to 27 December). In `pinned`, Sabbatical is pinned.
describe('a widget that version 1.0 placed, before the app is opened again', () => {
  it.each([
    ['automatic', '2027-03-20', 'Sakura, 2 to 11 Apr, 13 days to go'],
    ['automatic', '2027-07-11', 'Side trip, 10 to 12 Jul, Day 2 of 3'],
    ['automatic', '2027-07-13', 'Sabbatical, 1 Jun to 31 Aug, Day 43 of 92'],
    ['automatic', '2027-12-28', 'Add a trip'],
    ['ongoing', '2027-07-11', 'Side trip, 10 to 12 Jul, Day 2 of 3'],
    ['pinned', '2027-03-20', 'Sabbatical, 1 Jun to 31 Aug, 73 days to go'],
    ['pinned', '2027-07-11', 'Sabbatical, 1 Jun to 31 Aug, Day 41 of 92'],
    ['pinned', '2027-09-01', 'Lapland, 20 to 27 Dec, 110 days to go'],
    ['pinnedSideTrip', '2027-06-30', 'Side trip, 10 to 12 Jul, 10 days to go'],
  ])('with the %s snapshots, on %s reads "%s"', async (fixtureName, date, expectedLabel) => {
    const host = await createUpgradedHost(fixtureName, date);

    expect((await host.readWidget({ size: 'medium' })).accessibilityLabel).toBe(expectedLabel);
  });
});

it('lists once a trip that version 1.0 stored twice', async () => {
  const host = await createUpgradedHost('automatic', '2027-03-20');

  const { rows } = await host.readWidget({ widgetName: 'ComingUp', size: 'large' });

  expect(rows).toHaveLength(4);
});

async function createUpgradedHost(fixtureName, date) {
  jest.useFakeTimers({ now: new Date(`${date}T12:00:00`) });
  const host = createWidgetHost();
  const storedText = JSON.stringify(STORED_VALUES[fixtureName]);
  await host.services.storage.multiSet([['daybound:widgetSnapshots', storedText]]);
  return host;
}
