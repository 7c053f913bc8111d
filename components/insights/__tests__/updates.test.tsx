import { act, screen } from '@testing-library/react-native';

import * as statisticsModule from '@/lib/statistics/computeStatistics';
import * as worldSummaryModule from '@/lib/statistics/worldSummary';
import { pressControl } from '@/tests/support/actions';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { createRelativeDates, createTestTrip, TODAY } from '@/tests/support/trips';

const MINUTE_MS = 60_000;
const ongoingTrip = createTestTrip(createRelativeDates(-2, 4));

function renderBeforeMidnight() {
  return renderApp({ trips: [ongoingTrip], initialUrl: '/insights', now: `${TODAY}T23:59:00Z` });
}

function extendTripToTenDays({ tripStore }) {
  return act(() =>
    tripStore.saveTrip(ongoingTrip.id, { ...ongoingTrip, ...createRelativeDates(-9, 4) }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('while Insights is visible', () => {
  it('counts the new day at midnight', async () => {
    await renderBeforeMidnight();
    expect(screen.getByLabelText('Travel days: 3')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Travel days: 4')).toBeOnTheScreen();
  });

  it('reuses its statistics for Achievements', async () => {
    await renderBeforeMidnight();
    jest.spyOn(statisticsModule, 'computeStatistics');

    await pressControl('button', /^Achievements/);

    expect(screen.getByText('Country badges')).toBeOnTheScreen();
    expect(statisticsModule.computeStatistics).not.toHaveBeenCalled();
  });

  it('updates after an edit', async () => {
    const { stores } = await renderBeforeMidnight();

    await extendTripToTenDays(stores);

    expect(screen.getByLabelText('Travel days: 10')).toBeOnTheScreen();
  });
});

describe('after an edit and midnight while Insights is hidden', () => {
  beforeEach(async () => {
    const { stores } = await renderBeforeMidnight();
    await pressControl('tab', 'Trips');
    jest.spyOn(statisticsModule, 'computeStatistics');
    jest.spyOn(worldSummaryModule, 'describeCoverage');
    await extendTripToTenDays(stores);
    await advanceTime(MINUTE_MS);
  });

  it('computes nothing', () => {
    expect(statisticsModule.computeStatistics).not.toHaveBeenCalled();
  });

  it('does not render its content', () => {
    expect(worldSummaryModule.describeCoverage).not.toHaveBeenCalled();
  });

  it('computes once when the tab is visible', async () => {
    await pressControl('tab', 'Insights');

    expect(statisticsModule.computeStatistics).toHaveBeenCalledTimes(1);
  });

  it('shows the current values when the tab is visible', async () => {
    await pressControl('tab', 'Insights');

    expect(screen.getByLabelText('Travel days: 11')).toBeOnTheScreen();
  });
});
