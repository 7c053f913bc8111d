import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createRelativeStop } from '@/tests/support/tripsWithStops';
import { createWidgetHost } from '@/tests/support/widgetHost';
import { publishTrips } from '@/tests/support/widgets';

const TRIP = createTestTrip({ title: 'Sakura', emoji: '🌸', ...createRelativeDates(13, 22) });

let host;
beforeEach(() => {
  host = createWidgetHost();
});

describe('the home screen widget', () => {
  it('shows the emoji and the days left when small', async () => {
    await publishTrips(host, [TRIP]);

    expect((await host.readWidget({ size: 'small' })).texts).toEqual(['🌸', '13', 'days to go']);
  });

  it('adds the flag, title and dates when medium', async () => {
    await publishTrips(host, [TRIP]);

    const { texts } = await host.readWidget({ size: 'medium' });

    expect(texts).toEqual(['🌸', '🇯🇵', 'Sakura', '2 – 11 Apr', '13', 'days to go']);
  });

  it.each([
    ['small', '13 days to go'],
    ['medium', 'Sakura, 2 to 11 Apr, 13 days to go'],
  ])('announces only what it shows when %s', async (size, expectedLabel) => {
    await publishTrips(host, [TRIP]);

    expect((await host.readWidget({ size })).accessibilityLabel).toBe(expectedLabel);
  });

  it.each(['light', 'dark'])('draws a trip in white text in %s mode', async (colorScheme) => {
    await publishTrips(host, [TRIP]);

    const { textColors } = await host.readWidget({ size: 'medium', colorScheme });

    expect(textColors).toEqual(['#FFFFFF']);
  });

  it('shows a title with markup and quotes as plain text', async () => {
    const title = '**${1}** `a` "b" \\n <c>';
    await publishTrips(host, [{ ...TRIP, title }]);

    expect((await host.readWidget({ size: 'medium' })).texts).toContain(title);
  });

  it.each([
    ['the first stop before the trip', createRelativeDates(1, 9), '🇯🇵'],
    ['the stop that is reached today', createRelativeDates(-3, 9), '🇰🇷'],
  ])('shows the flag of %s', async (_, dates, expectedFlag) => {
    const additionalStops = [createRelativeStop('KR', 0), createRelativeStop('TW', 4)];
    await publishTrips(host, [{ ...TRIP, ...dates, additionalStops }]);

    expect((await host.readWidget({ size: 'medium' })).texts).toContain(expectedFlag);
  });

  it('stores no trip after an empty publish', async () => {
    await publishTrips(host, [TRIP]);
    expect(await host.readStoredText()).toContain(TRIP.id);

    await publishTrips(host, []);

    expect(await host.readStoredText()).not.toContain(TRIP.id);
  });
});
