import { mergeRecord, clampFutureTimestamp } from '../merge';

function createPendingRecord(updatedAt, serverUpdatedAt = 0) {
  return { value: { title: 'Local', updatedAt }, pending: { serverUpdatedAt } };
}

describe('mergeRecord', () => {
  const serverValue = { title: 'Server', updatedAt: 20 };

  it.each([
    ['missing', undefined],
    ['pending and older', createPendingRecord(19)],
    ['pending with an equal updatedAt', createPendingRecord(20)],
    ['newer but not pending', { ...createPendingRecord(21), pending: null }],
  ])('takes the server value when the local record is %s', (_, local) => {
    expect(mergeRecord(local, serverValue)).toEqual({ value: serverValue, pending: null });
  });

  it('keeps a newer pending value, and records the server version', () => {
    expect(mergeRecord(createPendingRecord(21), serverValue)).toEqual(createPendingRecord(21, 20));
  });

  it('returns the same record for a value that is already merged', () => {
    const local = { value: { ...serverValue }, pending: null };

    expect(mergeRecord(local, serverValue)).toBe(local);
  });
});

describe('clampFutureTimestamp', () => {
  const now = 1000;

  it.each([
    ['keeps a timestamp 60 s ahead', createPendingRecord(61_000), 61_000],
    ['moves a later timestamp to now', createPendingRecord(61_001), now],
    ['stays above the server version', createPendingRecord(900_000, 5000), 5001],
    ['keeps a synced timestamp', { value: { updatedAt: 900_000 }, pending: null }, 900_000],
  ])('%s', (_, record, expected) => {
    expect(clampFutureTimestamp(record, now).value.updatedAt).toBe(expected);
  });
});
