import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { generateTrips } from '@/dev/generateTrips';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { listCardTitles, pressButton, pressControl } from '@/tests/support/actions';
import { createBackupText } from '@/tests/support/backups';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip, TODAY } from '@/tests/support/trips';

const sakura = createTestTrip({ title: 'Sakura' });
const safari = createTestTrip({ title: 'Safari' });
let largeBackupText;

async function openFile(content, { trips = [], fileOverrides } = {}) {
  const app = await renderApp({ trips, initialUrl: '/settings' });
  const initialValues = new Map(app.services.storage.values);
  await pressButton(/^Restore from a file/);
  app.services.files.selectFile(content, fileOverrides);
  await pressButton('Choose a file');
  return { ...app, initialValues };
}

beforeAll(async () => {
  largeBackupText = await createBackupText(generateTrips(1000, { today: TODAY }));
});

it('restores a backup from the empty Trips screen', async () => {
  const { services } = await renderApp();
  services.files.selectFile(await createBackupText([sakura]));

  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await pressButton('Restore 1 trip');
  await pressButton('See your trips');

  expect(listCardTitles()).toEqual(['Sakura']);
});

it('stays on the first step when the picker is cancelled', async () => {
  await renderApp({ initialUrl: '/restore' });

  await pressButton('Choose a file');

  expect(screen.getByText('Bring your trips back')).toBeOnTheScreen();
});

describe.each([
  ['This file is empty', '', {}],
  ['This isn’t a Daybound backup', 'Title,Country', {}],
  ['This backup is incomplete', '{"format":"daybound-backup","formatV', {}],
  ['This backup is from a newer Daybound', '{"format":"daybound-backup","formatVersion":99}', {}],
  ['This file is too large', '{}', { sizeBytes: 100_000_001 }],
  ['This file couldn’t be opened', '{}', { readBytes: () => Promise.reject(new Error('I/O')) }],
])('the refusal "%s"', (expectedTitle, content, fileOverrides) => {
  it('is shown', async () => {
    await openFile(content, { fileOverrides });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('leaves storage unchanged', async () => {
    const { services, initialValues } = await openFile(content, { trips: [sakura], fileOverrides });

    expect(services.storage.values).toEqual(initialValues);
  });
});

it('advises keeping a file that has an invalid trip', async () => {
  await openFile(await createBackupText([sakura, { ...safari, endDate: '2020-01-01' }]));

  await pressButton('Restore 1 trip');

  expect(screen.getByText(/Keep the file/)).toBeOnTheScreen();
});

describe('the preview', () => {
  it('selects a new trip', async () => {
    await openFile(await createBackupText([sakura]));

    expect(screen.getByRole('checkbox', { name: /^Sakura/ })).toBeChecked();
  });

  it('omits a deselected trip', async () => {
    const { stores } = await openFile(await createBackupText([sakura, safari]));

    await pressControl('checkbox', /^Sakura/);
    await pressButton('Restore 1 trip');

    expect(stores.tripStore.getState().trips).toMatchObject([{ title: 'Safari' }]);
  });

  it.each([
    [1, 'Newer in the backup: Notes', true],
    [-1, 'Newer on this phone: Notes', false],
  ])('labels notes that are %i ms newer in the file "%s"', async (offsetMs, text, checked) => {
    const fieldUpdatedAt = { notes: sakura.updatedAt + offsetMs };

    await openFile(await createBackupText([{ ...sakura, notes: 'Saved', fieldUpdatedAt }]), {
      trips: [sakura],
    });

    expect(screen.getByRole('checkbox', { name: new RegExp(text), checked })).toBeOnTheScreen();
  });

  it('restores an older version that is chosen in the comparison', async () => {
    const text = await createBackupText([{ ...sakura, notes: 'Erased since', fieldUpdatedAt: {} }]);
    const { stores } = await openFile(text, { trips: [sakura] });

    await pressButton('Compare: Sakura');
    await pressControl('radio', 'Use the backup’s version');
    await pressButton('Restore 1 trip');

    expect(stores.tripStore.getState().trips).toMatchObject([{ notes: 'Erased since' }]);
  });

  it('lists an invalid trip with its reason', async () => {
    await openFile(await createBackupText([sakura, { ...safari, endDate: '2020-01-01' }]));

    expect(screen.getByText('Trip 2: Safari')).toBeOnTheScreen();
    expect(screen.getByText('End date must be on or after start date')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const { services, initialValues } = await openFile(await createBackupText([sakura]));

    expect(services.storage.values).toEqual(initialValues);
  });

  it('says when the file has nothing new', async () => {
    await openFile(await createBackupText([sakura]), { trips: [sakura] });

    expect(screen.getByText('This backup has nothing new to restore.')).toBeOnTheScreen();
  });

  it('offers newer settings on their own', async () => {
    const settings = { ...DEFAULT_SETTINGS, theme: 'dark', fieldUpdatedAt: { theme: 1 } };

    await openFile(await createBackupText([], { settings }));

    expect(screen.getByRole('button', { name: 'Restore your settings' })).toBeEnabled();
  });

  it('renders only the first rows of a large file', async () => {
    await openFile(largeBackupText);

    expect(screen.getAllByLabelText(/, \d+ days?, /).length).toBeLessThan(30);
  });
});

it('shows progress while the second batch is being written', async () => {
  const { services } = await openFile(largeBackupText);
  jest
    .spyOn(services.storage, 'multiSet')
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise(noop));

  await pressButton('Restore 1,000 trips');

  expect(screen.getByText('500 of 1,000')).toBeOnTheScreen();
});

describe('when a write fails', () => {
  let app;

  beforeEach(async () => {
    app = await openFile(await createBackupText([sakura]));
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Restore 1 trip');
  });

  it('reports the failure', () => {
    expect(screen.getByText(/^The restore didn’t finish/)).toBeOnTheScreen();
  });

  it('completes on a second attempt', async () => {
    await pressButton('Restore 1 trip');

    expect(app.stores.tripStore.getState().trips).toMatchObject([{ title: 'Sakura' }]);
  });
});
