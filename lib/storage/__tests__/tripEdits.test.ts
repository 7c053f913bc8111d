import { TRIP_LIMITS } from '@/lib/trips/trip';
import { createTestTrip } from '@/tests/support/trips';

import { combineConflict } from '../tripConflicts';
import { planConflictResolution, planUpdate } from '../tripEdits';

const trip = createTestTrip({ notes: 'Original', highlights: ['Tea'], updatedAt: 10 });
const context = { ownerId: null, now: 20 };
const conflict = { group: 'notes', fields: { notes: 'Other' } };

function createRecords(changes, conflicts) {
  return new Map([[trip.id, { value: { ...trip, ...changes }, pending: null, conflicts }]]);
}

describe('planUpdate', () => {
  function planWrites(changes, records = createRecords({})) {
    return planUpdate(
      records,
      trip.id,
      { initialContent: trip, content: { ...trip, ...changes } },
      context,
    ).writes;
  }

  it('writes nothing for equal content', () => {
    expect(planWrites({ highlights: ['Tea'] })).toEqual([]);
  });

  it('sets the timestamp of the edited group only', () => {
    const [{ value }] = planWrites({ departureTime: '06:40' });

    expect(value.fieldUpdatedAt).toEqual({ ...trip.fieldUpdatedAt, departureTime: 20 });
  });

  it('saves the country together with an edited pin', () => {
    const [{ value }] = planWrites({ lat: 35, lng: 135 }, createRecords({ countryCode: 'PE' }));

    expect(value).toMatchObject({ countryCode: trip.countryCode, lat: 35, lng: 135 });
  });

  it('keeps a concurrent change to the edited group as a conflict', () => {
    const [{ conflicts }] = planWrites({ notes: 'Typed' }, createRecords({ notes: 'Other' }));

    expect(conflicts).toEqual([conflict]);
  });

  it('keeps an earlier conflict', () => {
    const [{ conflicts }] = planWrites({ title: 'Renamed' }, createRecords({}, [conflict]));

    expect(conflicts).toEqual([conflict]);
  });

  it('drops a conflict that equals the saved value', () => {
    const [{ conflicts }] = planWrites({ notes: 'Other' }, createRecords({}, [conflict]));

    expect(conflicts).toEqual([]);
  });
});

it('queues no upload for a dismissed conflict', () => {
  const { writes } = planConflictResolution(
    createRecords({}, [conflict]),
    trip.id,
    { conflict, fields: null },
    context,
  );

  expect(writes).toEqual([{ value: trip, pending: null, conflicts: [] }]);
});

it.each([
  ['notes', { notes: 'Other' }, { notes: 'Original\n\nOther' }],
  ['highlights', { highlights: ['Tea', 'Nara'] }, { highlights: ['Tea', 'Nara'] }],
  ['notes that would exceed the limit', { notes: 'x'.repeat(TRIP_LIMITS.notesLength) }, null],
  ['a title', { title: 'Other' }, null],
])('combineConflict handles %s', (_, fields, expected) => {
  expect(combineConflict(trip, { fields })).toEqual(expected);
});
