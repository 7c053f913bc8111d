import { seedStorage } from '@/dev/seedStorage';
import { createEditedRecord } from '@/lib/storage/tripEdits';
import { createTestServices } from '@/tests/support/services';
import { launchStores } from '@/tests/support/stores';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

import { startBackgroundTasks } from '../appStores';
import { PUBLISH_DEBOUNCE_MS } from '../widgetPublishing';

const NEXT_TRIP = createTestTrip({ title: 'Next', ...createRelativeDates(1, 5) });
const LATER_TRIP = createTestTrip({ title: 'Later', ...createRelativeDates(30, 35) });

let services;
let stores;
let stopTasks;

function waitForPublish() {
  return jest.advanceTimersByTimeAsync(PUBLISH_DEBOUNCE_MS);
}

function listPublishedTitles() {
  return services.widgetPublisher.getSnapshots().map(({ title }) => title);
}

function renameNextTrip(title) {
  return stores.tripStore.saveTrip(NEXT_TRIP.id, { ...NEXT_TRIP, title });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-20T23:58:00Z') });
  services = createTestServices();
  await seedStorage(services.storage, [NEXT_TRIP, LATER_TRIP]);
  stores = await launchStores(services);
  stopTasks = startBackgroundTasks(stores, services);
  await waitForPublish();
});

afterEach(() => {
  stopTasks();
  jest.restoreAllMocks();
});

describe('widget publishing', () => {
  it('publishes at launch', () => {
    expect(listPublishedTitles()).toEqual(['Next', 'Later']);
  });

  it('publishes on foreground', async () => {
    services.lifecycle.enterForeground();
    await waitForPublish();

    expect(services.widgetPublisher.publications).toHaveLength(2);
  });

  it('publishes at midnight', async () => {
    await jest.advanceTimersByTimeAsync(3 * 60_000);

    expect(services.widgetPublisher.getSnapshots()[0].status).toBe('ongoing');
  });

  it('publishes after a trip is pinned', async () => {
    await stores.settingsStore.updateSettings({ widgetTripId: LATER_TRIP.id });
    await waitForPublish();

    expect(services.widgetPublisher.getSnapshots()).toContainEqual(
      expect.objectContaining({ title: 'Later', isPinned: true }),
    );
  });

  it('publishes after a batch of changes, as from sync or a restore', async () => {
    await stores.tripStore.applyChanges((records, context) => ({
      writes: [
        createEditedRecord(records, NEXT_TRIP.id, { ...NEXT_TRIP, title: 'Restored' }, context),
      ],
      purgedIds: [LATER_TRIP.id],
    }));
    await waitForPublish();

    expect(listPublishedTitles()).toEqual(['Restored']);
  });

  it('publishes only the final state of a burst of saves', async () => {
    for (const title of ['First', 'Second', 'Third']) await renameNextTrip(title);
    await waitForPublish();

    expect(services.widgetPublisher.publications.map(([{ title }]) => title)).toEqual([
      'Next',
      'Third',
    ]);
  });

  it('cancels a pending publish when stopped', async () => {
    await renameNextTrip('Renamed');

    stopTasks();
    await waitForPublish();

    expect(services.widgetPublisher.publications).toHaveLength(1);
  });
});

describe('a failed publish', () => {
  const error = new Error('app group is unavailable');

  beforeEach(async () => {
    jest.spyOn(services.widgetPublisher, 'publishSnapshots').mockRejectedValueOnce(error);
    await renameNextTrip('Renamed');
    await waitForPublish();
  });

  it('does not fail the save', async () => {
    const { tripStore } = await launchStores(services);

    expect(tripStore.getState().trips.map(({ title }) => title)).toContain('Renamed');
  });

  it('is logged', () => {
    expect(services.logger.logError).toHaveBeenCalledWith('publishSnapshots', error);
  });

  it('is retried on the next foreground', async () => {
    services.lifecycle.enterForeground();
    await waitForPublish();

    expect(listPublishedTitles()).toEqual(['Renamed', 'Later']);
  });
});
