import { clampFutureTimestamp } from '../futureTimestamps';

const now = 1000;

function createRecord(updatedAt, serverUpdatedAt = 0) {
  return {
    value: { updatedAt, fieldUpdatedAt: { title: 5, notes: updatedAt } },
    pending: { serverUpdatedAt },
  };
}

it.each([
  ['keeps a timestamp 60 s ahead', createRecord(61_000), 61_000],
  ['moves a later timestamp to now', createRecord(61_001), now],
  ['stays above the server version', createRecord(900_000, 5000), 5001],
  ['keeps a synced timestamp', { ...createRecord(900_000), pending: null }, 900_000],
])('%s', (_, record, expected) => {
  expect(clampFutureTimestamp(record, now).value.updatedAt).toBe(expected);
});

it('clamps only the group timestamps that are in the future', () => {
  expect(clampFutureTimestamp(createRecord(900_000), now).value.fieldUpdatedAt).toEqual({
    title: 5,
    notes: now,
  });
});
