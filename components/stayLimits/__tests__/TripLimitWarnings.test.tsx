import { screen } from '@testing-library/react-native';

import * as tripBreaches from '@/lib/stayLimits/tripBreaches';
import {
  chooseDate,
  pickDestination,
  pressButton,
  pressDay,
  typeText,
} from '@/tests/support/actions';
import { renderWithLimits, SCHENGEN_URL } from '@/tests/support/renderLimits';
import { SPAIN_TRIP } from '@/tests/support/stayLimits';

const WARNING =
  'Schengen Area: This trip goes over by 8 days. Leave by 5 May to stay within the limit.';

describe('TripLimitWarnings', () => {
  it('opens the limit from Trip detail', async () => {
    const { getPathname } = await renderWithLimits(`/trip/${SPAIN_TRIP.id}`);

    await pressButton(WARNING);

    expect(getPathname()).toBe(SCHENGEN_URL);
  });

  it('follows the unsaved dates in the editor', async () => {
    await renderWithLimits(`/edit-trip/${SPAIN_TRIP.id}`);
    expect(screen.getByRole('alert', { name: WARNING })).toBeOnTheScreen();

    await chooseDate('End date', '2027-05-05');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('follows an unsaved stop in the editor', async () => {
    await renderWithLimits(`/edit-trip/${SPAIN_TRIP.id}`);

    await pressButton('Add a stop');
    await pickDestination('Morocco');
    await pressDay('2027-04-30');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('recomputes no limit while the user types', async () => {
    await renderWithLimits(`/edit-trip/${SPAIN_TRIP.id}`);
    const findTripBreaches = jest.spyOn(tripBreaches, 'findTripBreaches');

    await typeText('Title', 'Andalusia');
    await typeText('Location', 'Seville');

    expect(findTripBreaches).not.toHaveBeenCalled();
  });

  it('does not prevent a save', async () => {
    const { stores } = await renderWithLimits(`/edit-trip/${SPAIN_TRIP.id}`);
    await typeText('Title', 'Andalusia');

    await pressButton('Save');

    expect(stores.tripStore.getState().trips.map(({ title }) => title)).toContain('Andalusia');
  });
});
