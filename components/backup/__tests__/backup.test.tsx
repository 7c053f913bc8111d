import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pressButton } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestTrip, NOW } from '@/tests/support/trips';

const trips = range(5).map(() => createTestTrip({ updatedAt: Date.parse(NOW) }));
const AFTER_30_DAYS = '2027-04-19T12:00Z';

function queryReminder() {
  return screen.queryByText('Keep a copy');
}

describe('Back up to a file', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp({ trips, initialUrl: '/settings' }));
    await pressButton('Back up to a file, No backup yet');
  });

  it('shares one JSON file named by its date', () => {
    expect(services.files.exportedFiles).toMatchObject([
      { name: 'daybound-backup-2027-03-20.json', mimeType: 'application/json' },
    ]);
  });

  it('records no backup while the question is unanswered', async () => {
    await launchApp(services, { initialUrl: '/settings' });

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('records no backup if the file was not saved', async () => {
    await pressButton('Not yet');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('reports a failure to record the backup', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Yes, saved');

    expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen();
  });

  it('shows the date of a confirmed backup after a restart', async () => {
    await pressButton('Yes, saved');

    await launchApp(services, { now: '2027-05-01T12:00Z', initialUrl: '/settings' });

    expect(screen.getByText('Last backup on 20 Mar 2027')).toBeOnTheScreen();
  });

  it.each([
    [9, 1],
    [11, 0],
  ])('on foreground %i minutes later, leaves %i exported files', async (minutes, fileCount) => {
    jest.setSystemTime(Date.now() + minutes * 60_000);

    await act(async () => services.lifecycle.enterForeground());

    expect(services.files.exportedFiles).toHaveLength(fileCount);
  });

  it('deletes an expired export at launch', async () => {
    await launchApp(services, { now: '2027-03-21T12:00Z' });

    expect(services.files.exportedFiles).toEqual([]);
  });

  it('reports a failure to share the file', async () => {
    jest.spyOn(services.files, 'shareTextFile').mockRejectedValue(new Error('disk full'));

    await pressButton(/^Back up to a file/);

    expect(screen.getByText(/^The backup didn’t finish/)).toBeOnTheScreen();
  });
});

it('backs up visited countries when there is no trip', async () => {
  const { services, stores } = await renderApp({ initialUrl: '/settings' });
  await act(() => stores.settingsStore.updateSettings({ visitedCountries: { PT: 2019 } }));

  await pressButton('Back up to a file, No backup yet');

  const [{ text }] = services.files.exportedFiles;
  expect(JSON.parse(text).settings.visitedCountries).toEqual({ PT: 2019 });
});

describe('the backup reminder', () => {
  it('appears once a single change is 30 days old', async () => {
    await renderApp({ trips: [trips[0]], now: AFTER_30_DAYS });

    expect(queryReminder()).toBeOnTheScreen();
  });

  it('can be dismissed after changes to visited countries', async () => {
    const { services, stores } = await renderApp({ trips: [createTestTrip()] });
    await act(() => stores.settingsStore.updateSettings({ visitedCountries: { PT: 2019 } }));
    await launchApp(services, { now: AFTER_30_DAYS });

    await pressButton('Dismiss backup reminder');

    expect(queryReminder()).toBeNull();
  });

  it('is absent with four changed trips', async () => {
    await renderApp({ trips: trips.slice(1) });

    expect(queryReminder()).toBeNull();
  });

  it('shares a backup with five changed trips', async () => {
    const { services } = await renderApp({ trips });

    await pressButton('Back up');

    expect(services.files.exportedFiles).toHaveLength(1);
  });

  it('stays if the file was not saved', async () => {
    await renderApp({ trips });

    await pressButton('Back up');
    await pressButton('Not yet');

    expect(queryReminder()).toBeOnTheScreen();
  });

  describe.each([
    ['a confirmed backup', ['Back up', 'Yes, saved']],
    ['a dismissal', ['Dismiss backup reminder']],
  ])('after %s', (_, buttonNames) => {
    let app;

    beforeEach(async () => {
      app = await renderApp({ trips });
      for (const buttonName of buttonNames) await pressButton(buttonName);
    });

    it('is absent after a restart', async () => {
      await launchApp(app.services);

      expect(queryReminder()).toBeNull();
    });

    it('returns 30 days after the first of several edits to one field', async () => {
      const [trip] = trips;
      const saveNotes = ({ stores }, notes) =>
        act(() => stores.tripStore.saveTrip(trip.id, { ...trip, notes }));
      await saveNotes(app, 'Day 1');
      await saveNotes(await launchApp(app.services, { now: '2027-04-18T12:00Z' }), 'Day 30');

      await launchApp(app.services, { now: AFTER_30_DAYS });

      expect(queryReminder()).toBeOnTheScreen();
    });

    it('returns once five trips have changed again', async () => {
      await act(() =>
        Promise.all(trips.map((trip) => app.stores.tripStore.saveTrip(trip.id, trip))),
      );

      expect(queryReminder()).toBeOnTheScreen();
    });
  });
});
