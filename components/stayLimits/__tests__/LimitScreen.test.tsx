import { screen } from '@testing-library/react-native';

import { pickDate, pressButton } from '@/tests/support/actions';
import { renderWithLimits, SCHENGEN_URL } from '@/tests/support/renderLimits';
import { createLimitsById, LISBON_TRIP, SPAIN_TRIP } from '@/tests/support/stayLimits';

describe('Insights', () => {
  it('shows only one row to a user with no limit', async () => {
    await renderWithLimits('/insights', { stayLimits: {} });

    expect(screen.getByRole('button', { name: /limit|days used/i })).toHaveAccessibleName(
      /^Stay limits/,
    );
  });

  it('opens a limit from its card', async () => {
    const { getPathname } = await renderWithLimits('/insights');

    await pressButton('Schengen Area: 55 of 90 days used. Spring in Spain goes over on 6 May.');

    expect(getPathname()).toBe(SCHENGEN_URL);
  });

  it('asks the user to delete the limits beyond 20', async () => {
    await renderWithLimits('/insights', { stayLimits: createLimitsById(22) });

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t sync.*Delete 2 limits/);
  });
});

describe('LimitScreen', () => {
  it('shows the last permitted day', async () => {
    await renderWithLimits(SCHENGEN_URL);

    expect(screen.getByText('Enter today and you can stay until 23 Apr.')).toBeOnTheScreen();
  });

  it('opens the trip of the first breach', async () => {
    const { getPathname } = await renderWithLimits(SCHENGEN_URL);

    await pressButton(/^Spring in Spain goes over by 8 days. Leave by 5 May/);

    expect(getPathname()).toBe(`/trip/${SPAIN_TRIP.id}`);
  });

  it('gives the longest stay from a chosen entry date', async () => {
    await renderWithLimits(SCHENGEN_URL);
    await pressButton(/^How long can I stay/);

    await pickDate('2027-09-01');

    expect(screen.getByText('Enter on 1 Sep and leave by 29 Nov.')).toBeOnTheScreen();
  });

  it('opens a trip from its stay', async () => {
    const { getPathname } = await renderWithLimits(SCHENGEN_URL);
    await pressButton(/^Working from Lisbon:/);

    await pressButton('Open trip');

    expect(getPathname()).toBe(`/trip/${LISBON_TRIP.id}`);
  });

  it('stops counting an excluded trip', async () => {
    await renderWithLimits(SCHENGEN_URL);
    await pressButton(/^Working from Lisbon:/);

    await pressButton(/^Leave out of this limit/);

    expect(screen.getByRole('img', { name: /Today: 25\./ })).toBeOnTheScreen();
  });

  it('reports a failure to save an exclusion', async () => {
    const { services } = await renderWithLimits(SCHENGEN_URL);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));
    await pressButton(/^Working from Lisbon:/);

    await pressButton(/^Leave out of this limit/);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});
