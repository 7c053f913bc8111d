import { render, screen } from '@testing-library/react-native';

import { createTestTrip, TODAY } from '@/tests/support/trips';
import { createRailTrip } from '@/tests/support/tripsWithStops';

import { TripCard } from '../TripCard';

it('shows the flag of each country', () => {
  render(<TripCard trip={createRailTrip()} today={TODAY} />);

  expect(screen.getByText('🇳🇱 🇩🇪 🇨🇿 🇦🇹 4 countries')).toBeOnTheScreen();
});

it('shows the start date without a duration when endDate precedes startDate', () => {
  const draft = createTestTrip({ startDate: '2027-04-02', endDate: '2027-03-30' });

  render(<TripCard trip={draft} today={TODAY} />);

  expect(screen.getByText('2 Apr')).toBeOnTheScreen();
});
