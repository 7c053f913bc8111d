import { generateTrips } from '@/dev/generateTrips';
import { createInMemoryStorage } from '@/dev/inMemoryStorage';
import { seedStorage } from '@/dev/seedStorage';
import { StorageError } from '@/lib/errors/storageError';
import { TODAY } from '@/tests/support/trips';

import { readTripRecords } from '../tripStorage';

describe('readTripRecords with 250 trips', () => {
  let storage;
  let multiGet;

  beforeEach(async () => {
    storage = createInMemoryStorage();
    await seedStorage(storage, generateTrips(250, { today: TODAY }));
    multiGet = jest.spyOn(storage, 'multiGet');
  });

  it('returns every record', async () => {
    const { records } = await readTripRecords(storage);

    expect(records.size).toBe(250);
  });

  it('requests at most 100 keys in one call', async () => {
    await readTripRecords(storage);

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([100, 100, 50]);
  });

  it('requests no further batch while one is pending', async () => {
    multiGet.mockReturnValue(Promise.withResolvers().promise);

    void readTripRecords(storage);
    await new Promise(setImmediate);

    expect(multiGet).toHaveBeenCalledTimes(1);
  });

  it('rejects if a later batch fails', async () => {
    multiGet.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('I/O error'));

    await expect(readTripRecords(storage)).rejects.toThrow(StorageError);
  });
});
