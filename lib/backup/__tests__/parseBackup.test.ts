import fc from 'fast-check';

import { generateTrips } from '@/dev/generateTrips';
import { pickTextFile } from '@/lib/files/pickTextFile';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';
import { createBackupText } from '@/tests/support/backups';
import { createFakeFileService } from '@/tests/support/fakeFileService';
import { createTestTrip, TODAY } from '@/tests/support/trips';

import { parseBackup } from '../parseBackup';

const trip = createTestTrip({ title: 'Sakura', emoji: '🌸' });

async function parseContent(content, onProgress) {
  const files = createFakeFileService();
  files.selectFile(content);
  return parseBackup(await pickTextFile(files), onProgress);
}

function createEnvelope(fields) {
  return JSON.stringify({ format: 'daybound-backup', formatVersion: 1, trips: [], ...fields });
}

describe('a bad file', () => {
  it.each([
    ['an empty file', 'empty', ''],
    ['CSV', 'wrongFormat', 'Title,Country\nSakura,Japan'],
    ['other JSON', 'wrongFormat', '{"trips":[]}'],
    ['a million entries', 'tooManyTrips', createEnvelope({ trips: Array(1e6).fill({}) })],
    ['JSON null', 'wrongFormat', 'null'],
    ['an image', 'wrongFormat', [0xff, 0xd8, 0xff, 0xe0]],
    ['a newer version', 'newerFormat', createEnvelope({ formatVersion: 99, trips: {} })],
    ['a backup without a trip list', 'corrupt', createEnvelope({ trips: null })],
  ])('refuses %s as %s', async (_, reason, content) => {
    expect(await parseContent(content)).toEqual({ success: false, reason });
  });

  it('refuses a backup truncated at any byte after its signature as corrupt', async () => {
    const bytes = Buffer.from((await createBackupText([trip])).trim());

    for (let length = bytes.indexOf(','); length < bytes.length; length++) {
      expect((await parseContent(bytes.subarray(0, length))).reason).toBe('corrupt');
    }
  });
});

describe('a bad entry', () => {
  it.each([
    [{ title: '  ' }, 'Title: Missing or not recognised'],
    [{ notes: 'a'.repeat(2001) }, 'Notes: Use 2,000 characters or fewer'],
    [{ countryCode: 'ZZ' }, 'Country: Missing or not recognised'],
    [{ startDate: '2027-02-30' }, 'Start date: Missing or not recognised'],
    [{ endDate: '2020-01-01' }, 'End date must be on or after start date'],
    [{ lat: 10 }, 'Latitude: A pin needs both a latitude and a longitude'],
    [{ highlights: 'Nara' }, 'Highlights: Missing or not recognised'],
    [{ id: 'settings' }, 'Trip ID: Missing or not recognised'],
    [{ updatedAt: Number.MAX_SAFE_INTEGER }, 'Date changed: Too far in the future'],
  ])('is rejected with its reason, case %#', async (fields, reason) => {
    const result = await parseContent(createEnvelope({ trips: [{ ...trip, ...fields }] }));

    expect(result.rejectedEntries).toMatchObject([{ reason }]);
  });

  it('is labelled with its position and any title', async () => {
    const result = await parseContent(createEnvelope({ trips: [trip, null, { title: 'Rome' }] }));

    expect(result.rejectedEntries.map(({ label }) => label)).toEqual(['Trip 2', 'Trip 3: Rome']);
  });

  it('does not affect the valid trips', async () => {
    const { backup } = await parseContent(createEnvelope({ settings: 7, trips: [42, trip] }));

    expect(backup.trips).toMatchObject([{ id: trip.id }]);
  });
});

it('keeps the newest of several entries with one id', async () => {
  const trips = [1, 3, 2].map((updatedAt) => ({ ...trip, updatedAt }));

  const { backup } = await parseContent(createEnvelope({ trips }));

  expect(backup.trips).toMatchObject([{ updatedAt: 3 }]);
});

it('drops an ownerId', async () => {
  const { backup } = await parseContent(createEnvelope({ trips: [{ ...trip, ownerId: 'other' }] }));

  expect(backup.trips[0]).not.toHaveProperty('ownerId');
});

it('replaces a lone surrogate', async () => {
  const { backup } = await parseContent(createEnvelope({ trips: [{ ...trip, notes: 'a\uD83C' }] }));

  expect(backup.trips[0].notes).toBe('a\uFFFD');
});

it('returns any text that createBackupFile wrote', async () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 50 }).map((text) => `"${text}\\`);

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const fields = { title: text, location: text, notes: text, highlights: [text] };
      const { backup } = await parseContent(await createBackupText([{ ...trip, ...fields }]));
      expect(backup.trips).toMatchObject([fields]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await parseContent(await createBackupText(generateTrips(600, { today: TODAY })), onProgress);

  expect(onProgress.mock.calls).toEqual([
    [500, 600],
    [600, 600],
  ]);
});
