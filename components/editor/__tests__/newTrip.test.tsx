import { act, screen } from '@testing-library/react-native';
import { pick } from 'es-toolkit';

import { openDuplicateTrip, openPastTrip } from '@/components/ui/navigation';
import { TRIP_FIELD_NAMES } from '@/lib/trips/tripFields';
import { getTripStatus } from '@/lib/trips/tripStatus';
import { chooseCountry, pressButton, typeText, waitForTransitions } from '@/tests/support/actions';
import { saveTrip } from '@/tests/support/editor';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip, TODAY } from '@/tests/support/trips';

it('opens a past trip on dates that have passed', async () => {
  const app = await renderApp();
  act(() => openPastTrip());
  await waitForTransitions();

  await chooseCountry('Peru');

  expect(getTripStatus(await saveTrip(app), TODAY)).toBe('completed');
});

it('saves a duplicate as a second trip', async () => {
  const trip = createTestTrip({ lat: 35, lng: 135, departureTime: '06:40', highlights: ['Nara'] });
  const { stores } = await renderApp({ trips: [trip] });
  act(() => openDuplicateTrip(trip.id));
  await waitForTransitions();

  await typeText('Title', 'Again');
  await pressButton('Save');

  expect(stores.tripStore.getState().trips).toMatchObject([
    trip,
    { ...pick(trip, TRIP_FIELD_NAMES), title: 'Again' },
  ]);
});

it('opens the copy after a duplicate is saved', async () => {
  const trip = createTestTrip();
  const app = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Duplicate trip');
  await typeText('Title', 'Again');

  const copy = await saveTrip(app);

  expect(app.getPathname()).toBe(`/trip/${copy.id}`);
});

it('opens no editor for a duplicate of a missing trip', async () => {
  await renderApp({ initialUrl: '/new-trip?copyOf=unknown' });

  expect(screen.queryByLabelText('Title')).toBeNull();
});
