import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createCountryTrip } from '@/tests/support/trips';

describe('AchievementsScreen', () => {
  beforeEach(async () => {
    const trips = [
      createCountryTrip('ZW', '2021-05-01', '2021-05-10'),
      createCountryTrip('ZW', '2026-05-01', '2026-05-05'),
    ];
    await renderApp({ trips, initialUrl: '/achievements' });
  });

  it('shows seven continents', () => {
    expect(screen.getAllByLabelText(/: (visited|not visited yet)$/)).toHaveLength(7);
  });

  it('shows ten milestones', () => {
    expect(screen.getAllByLabelText(/: (reached|\d+ of \d+)$/)).toHaveLength(10);
  });

  it('fills the progress bar of a milestone in proportion', () => {
    expect(screen.getByLabelText('30 travel days')).toHaveAccessibilityValue({ now: 50 });
  });

  it('lists the earned badge before the unearned ones', () => {
    const [firstBadge, secondBadge] = screen.getAllByLabelText(/ badge: /);

    expect(firstBadge).toHaveAccessibleName(/^Zimbabwe badge: earned/);
    expect(secondBadge).toHaveAccessibleName('Afghanistan badge: not earned yet');
  });

  it('earns a badge through Where I’ve been', async () => {
    await pressButton('Afghanistan badge: not earned yet');

    await pressControl('checkbox', 'Afghanistan');
    await pressButton('Back');

    expect(screen.getByLabelText('Afghanistan badge: earned')).toBeOnTheScreen();
  });

  it('shows the trip count and the year of the first visit on a badge', () => {
    expect(screen.getByLabelText(/^Zimbabwe badge/)).toHaveTextContent(/×2Zimbabwe2021$/);
  });
});
