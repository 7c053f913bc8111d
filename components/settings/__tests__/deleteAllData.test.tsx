import { screen } from '@testing-library/react-native';

import { getTripKey } from '@/lib/storage/tripStorage';
import { pressButton, pressControl, typeText } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

let services;

async function confirmDeletion() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

beforeEach(async () => {
  const trips = [createTestTrip(), createTestTrip({ ownerId: 'signed-out-account' })];
  ({ services } = await renderApp({ trips }));
  services.storage.values.set(getTripKey('corrupt'), '{');
  services.storage.values.set(getTripKey('newer'), '{"formatVersion":99}');
  await launchApp(services, { initialUrl: '/settings' });
});

it.each(['', 'DELET', 'delete'])('keeps the button disabled for "%s"', async (text) => {
  await pressButton('Delete all data');

  await typeText('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('requires the word again after the sheet was closed', async () => {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Close');

  await pressButton('Delete all data');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

describe('after the deletion', () => {
  beforeEach(async () => {
    await pressButton(/^Theme/);
    await pressControl('radio', 'Dark');
    await pressButton(/^Back up to a file/);
    await confirmDeletion();
  });

  it('leaves only the onboarding flag in storage', () => {
    expect([...services.storage.values.keys()]).toEqual(['daybound:onboarding']);
  });

  it('leaves no widget snapshot', () => {
    expect(services.widgetPublisher.getSnapshots()).toEqual([]);
  });

  it('leaves no exported file', () => {
    expect(services.files.exportedFiles).toEqual([]);
  });

  it('shows the empty Trips screen', () => {
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('shows no warning about unreadable trips', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('no longer asks whether the backup was saved', async () => {
    await pressControl('tab', 'Settings');

    expect(screen.queryByText('Did you save the backup?')).toBeNull();
  });

  it('shows the default settings', async () => {
    await pressControl('tab', 'Settings');

    expect(screen.getByRole('button', { name: 'Theme, System' })).toBeOnTheScreen();
  });
});

it.each([
  ['storage', 'multiRemove'],
  ['files', 'deleteExportedFiles'],
])('reports a failure of %s.%s', async (serviceName, methodName) => {
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('I/O error'));

  await confirmDeletion();

  expect(screen.getByText(/^Some data couldn’t be deleted/)).toBeOnTheScreen();
});
