import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createCountryTrip, createRelativeDates, createTestTrip } from '@/tests/support/trips';

const EMPTY_TITLE = 'Complete a trip to see insights';
const ONGOING_CAPTION = /Days count up to today/;

const franceTrip = createCountryTrip('FR', '2025-04-01', '2025-04-03');
const peruTrip = createCountryTrip('PE', '2026-08-01', '2026-08-07');
const ongoingTrip = createTestTrip(createRelativeDates(-2, 4));

function renderInsights(trips) {
  return renderApp({ trips, initialUrl: '/insights' });
}

describe('empty state', () => {
  it.each([
    ['there are no trips', []],
    ['the only trip starts tomorrow', [createTestTrip(createRelativeDates(1))]],
  ])('appears when %s', async (_, trips) => {
    await renderInsights(trips);

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('appears for a selected year with no counted day', async () => {
    await renderInsights([franceTrip, createCountryTrip('JP', '2028-04-01')]);

    await pressControl('radio', '2028');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('links to Achievements', async () => {
    const { getPathname } = await renderInsights([]);

    await pressButton(/^Achievements/);

    expect(getPathname()).toBe('/achievements');
  });
});

describe('year selector', () => {
  it('returns to All when the last trip of the selected year is deleted', async () => {
    const { stores } = await renderInsights([franceTrip, peruTrip]);
    await pressControl('radio', '2025');

    await act(() => stores.tripStore.deleteTrip(franceTrip.id));

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(screen.getByLabelText('Travel days: 7')).toBeOnTheScreen();
  });

  it('does not filter the achievements summary', async () => {
    await renderInsights([franceTrip, peruTrip]);

    await pressControl('radio', '2025');

    expect(screen.getByText('2 badges · 1 of 10 milestones')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  it('opens the longest trip', async () => {
    const { getPathname } = await renderInsights([franceTrip, peruTrip]);

    await pressButton(/^Longest trip/);

    expect(getPathname()).toBe(`/trip/${peruTrip.id}`);
  });

  it('lists the countries of a user who has only marked countries', async () => {
    const { stores } = await renderInsights([]);
    await act(() => stores.settingsStore.updateSettings({ visitedCountries: { GR: 2009 } }));

    await pressButton('Country: 1');

    expect(screen.getByRole('button', { name: 'Greece: Visited in 2009' })).toBeOnTheScreen();
  });

  it('rounds the average to one decimal', async () => {
    await renderInsights([franceTrip, peruTrip, ongoingTrip]);

    expect(screen.getByLabelText('Average length: 4.3 days')).toBeOnTheScreen();
  });

  it('uses the singular for one day', async () => {
    await renderInsights([createCountryTrip('BE', '2026-01-01')]);

    expect(screen.getByLabelText('Average length: 1 day')).toBeOnTheScreen();
  });
});

describe('ongoing trip caption', () => {
  it('appears during a trip', async () => {
    await renderInsights([ongoingTrip]);

    expect(screen.getByText(ONGOING_CAPTION)).toBeOnTheScreen();
  });

  it('is absent for a past year', async () => {
    await renderInsights([ongoingTrip, franceTrip]);

    await pressControl('radio', '2025');

    expect(screen.queryByText(ONGOING_CAPTION)).not.toBeOnTheScreen();
  });
});

describe('cross-year note', () => {
  it('states the full length of a trip that the selected year cuts', async () => {
    await renderInsights([
      { ...createCountryTrip('TH', '2025-12-31', '2026-01-14'), title: 'Krabi' },
    ]);

    await pressControl('radio', '2025');

    expect(
      screen.getByText('“Krabi” is 15 days in all. Only its days in 2025 count here.'),
    ).toBeOnTheScreen();
  });
});

describe('Your world', () => {
  it('follows the year selector', async () => {
    await renderInsights([franceTrip, peruTrip]);

    await pressControl('radio', '2025');

    expect(screen.getByText('1 visited')).toBeOnTheScreen();
  });

  it('counts a country marked through Add countries while a year is selected', async () => {
    await renderInsights([franceTrip]);
    await pressControl('radio', '2025');
    await pressButton('Add countries');

    await pressControl('checkbox', 'Algeria');
    await pressButton('Back');

    expect(screen.getByLabelText('Countries: 2')).toBeOnTheScreen();
  });
});

describe('seasons', () => {
  it('follow the hemisphere setting', async () => {
    await renderApp({ trips: [peruTrip], initialUrl: '/settings' });
    await pressButton(/^Seasons/);
    await pressControl('radio', 'Southern hemisphere');

    await pressControl('tab', 'Insights');

    expect(screen.getByText('Winter is your favourite season')).toBeOnTheScreen();
  });
});
