import { screen } from '@testing-library/react-native';

import { getEditTripPath } from '@/lib/routes';
import { pressButton, typeText } from '@/tests/support/actions';
import { advanceTime } from '@/tests/support/renderApp';
import { renderSignedIn, writeRemoteTrip } from '@/tests/support/sync/renderAccount';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Kyoto', notes: 'Rail pass' });
let app;

function listTrips() {
  return app.stores.tripStore.getState().trips;
}

beforeEach(async () => {
  app = await renderSignedIn({ trips: [trip], initialUrl: getEditTripPath(trip.id) });
});

it('keeps the typed text when a remote change arrives', async () => {
  await typeText('Title', 'Half-typed');

  await writeRemoteTrip(app, { ...trip, title: 'Remote' });

  expect(listTrips()).toMatchObject([{ title: 'Remote' }]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-typed');
});

describe('Save', () => {
  it('keeps a remote change to a field that was not edited', async () => {
    await typeText('Title', 'Osaka');
    await writeRemoteTrip(app, { ...trip, notes: 'Remote' });

    await pressButton('Save');

    expect(listTrips()).toMatchObject([{ title: 'Osaka', notes: 'Remote' }]);
  });

  it('restores an edited trip that was deleted remotely', async () => {
    await typeText('Title', 'Osaka');
    await writeRemoteTrip(app, { id: trip.id, deletedAt: Date.now() });
    await advanceTime(1000);
    expect(listTrips()).toEqual([]);

    await pressButton('Save');

    expect(listTrips()).toMatchObject([{ title: 'Osaka', notes: 'Rail pass' }]);
  });

  it('keeps updatedAt when no field was edited', async () => {
    await pressButton('Save');

    expect(listTrips()).toMatchObject([{ updatedAt: trip.updatedAt }]);
  });
});
