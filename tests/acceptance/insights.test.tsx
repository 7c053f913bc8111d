import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createCountryTrip } from '@/tests/support/trips';

async function openInsights(trips) {
  await renderApp({ trips });
  await pressControl('tab', 'Insights');
}

function listLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

describe('acceptance check 7: statistics', () => {
  it('shows the values of a 3-day and a 7-day trip', async () => {
    await openInsights([
      createCountryTrip('FR', '2026-04-01', '2026-04-03'),
      createCountryTrip('PE', '2026-08-01', '2026-08-07'),
    ]);

    expect(screen.getByLabelText(/^Travel days:/)).toHaveTextContent('10Travel days');
    expect(screen.getByLabelText(/^Longest trip:/)).toHaveTextContent(/^7days/);
    expect(screen.getByLabelText(/^Average length:/)).toHaveTextContent(/^5days/);
    expect(screen.getByLabelText(/^Trips:/)).toHaveTextContent('2Trips');
  });
});

describe('acceptance check 8: year filter', () => {
  beforeEach(async () => {
    await openInsights([
      { ...createCountryTrip('FR', '2023-04-01', '2023-04-03'), title: 'Paris' },
      createCountryTrip('PE', '2024-08-01', '2024-08-07'),
    ]);
    await pressControl('radio', '2023');
  });

  it('shows only the values of 2023', () => {
    expect(
      listLabels(/^(Travel days|Longest trip|Average length|Trip|Country|Continent):/),
    ).toEqual([
      'Travel days: 3',
      'Longest trip: 3 days, Paris',
      'Average length: 3 days',
      'Trip: 1',
      'Country: 1',
      'Continent: 1',
    ]);
  });

  it('shows only the charts of 2023', () => {
    expect(
      listLabels(/^(Top countries|Monthly pattern|Yearly trend|Trip lengths|Seasons):/),
    ).toEqual([
      'Top countries: France, 3 days',
      expect.stringMatching(/April, 3 days;.* August, 0 days/),
      expect.stringMatching(/March, 0 days; Up to April, 3 days;.* December, 3 days$/),
      expect.stringContaining('1 to 3 days, 1 trip; 4 to 7 days, 0 trips'),
      'Seasons: Winter, 0 days; Spring, 3 days; Summer, 0 days; Autumn, 0 days',
    ]);
  });
});

describe('acceptance check 9: badges and continents', () => {
  beforeEach(async () => {
    await openInsights([
      createCountryTrip('BR', '2025-02-01', '2025-02-09'),
      createCountryTrip('IT', '2026-09-01', '2026-09-07'),
    ]);
    await pressButton(/^Achievements: 2 badges/);
  });

  it('shows two earned badges', () => {
    expect(listLabels(/badge: earned/)).toEqual([
      'Brazil badge: earned in 2025, 1 trip',
      'Italy badge: earned in 2026, 1 trip',
    ]);
    expect(screen.getByText('2 earned')).toBeOnTheScreen();
  });

  it('marks only Europe and South America as visited', () => {
    expect(listLabels(/: visited$/)).toEqual(['Europe: visited', 'South America: visited']);
  });
});
