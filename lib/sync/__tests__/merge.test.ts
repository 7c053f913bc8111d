import { migrateRecord } from '@/lib/formats/migrations';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { SETTINGS_GROUPING } from '@/lib/settings/settingsGroups';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import { createPendingMarker, createPendingRecord } from '@/lib/storage/localRecord';
import { createTestTrip } from '@/tests/support/trips';

import { mergeSettingsRecord, mergeTripRecord } from '../merge';

function editRecord(grouping, record, changes, now) {
  const value = { ...record.value, ...changes };
  return createPendingRecord(value, grouping.listDifferentGroups(record.value, value), record, now);
}

describe('mergeTripRecord', () => {
  const base = { value: createTestTrip({ notes: 'Base', updatedAt: 10 }), pending: null };
  const editTrip = (changes, now) => editRecord(TRIP_GROUPING, base, changes, now);
  const serverTrip = editTrip({ notes: 'Server' }, 20).value;

  it.each([
    ['missing', undefined],
    ['newer but not pending', { ...editTrip({ notes: 'Local' }, 30), pending: null }],
  ])('takes the server value when the local record is %s', (_, local) => {
    expect(mergeTripRecord(local, serverTrip)).toEqual({ value: serverTrip, pending: null });
  });

  describe('with edits of different groups', () => {
    const merged = mergeTripRecord(editTrip({ title: 'Local' }, 15), serverTrip);

    it('keeps both edits', () => {
      expect(merged.value).toMatchObject({ title: 'Local', notes: 'Server' });
    });

    it('raises updatedAt above that of the server', () => {
      expect(merged.value.updatedAt).toBe(21);
    });

    it('stays pending on the server version', () => {
      expect(merged.pending).toEqual(createPendingMarker(serverTrip));
    });

    it('keeps no conflict', () => {
      expect(merged.conflicts).toBeUndefined();
    });
  });

  describe.each([
    ['older', 19, 'Server', 'Local'],
    ['simultaneous', 20, 'Server', 'Local'],
    ['newer', 21, 'Local', 'Server'],
  ])('with a %s local edit of the same group', (_, editedAt, expectedNotes, expectedConflict) => {
    const merged = mergeTripRecord(editTrip({ notes: 'Local' }, editedAt), serverTrip);

    it(`takes the notes "${expectedNotes}"`, () => {
      expect(merged.value.notes).toBe(expectedNotes);
    });

    it(`keeps "${expectedConflict}" as a conflict`, () => {
      expect(merged.conflicts).toEqual([{ group: 'notes', fields: { notes: expectedConflict } }]);
    });

    it('changes nothing when the same server value is merged again', () => {
      expect(mergeTripRecord(merged, serverTrip)).toEqual(merged);
    });
  });

  it('takes both dates from one side', () => {
    const local = editTrip({ endDate: '2027-04-05' }, 30);
    const { value } = editTrip({ startDate: '2027-09-01', endDate: '2027-09-09' }, 20);

    expect(mergeTripRecord(local, value).value).toMatchObject({
      startDate: '2027-04-02',
      endDate: '2027-04-05',
    });
  });

  it('keeps no conflict for the colour', () => {
    const { value } = editTrip({ color: '#FFFFFF' }, 20);

    expect(mergeTripRecord(editTrip({ color: '#000000' }, 15), value).conflicts).toBeUndefined();
  });

  it.each([
    ['nothing', base.value, []],
    ['the title', editTrip({ title: 'Server' }, 12).value, ['title']],
    ['the notes', editTrip({ notes: 'Server' }, 12).value, ['notes']],
    ['the departure time', editTrip({ departureTime: '06:40' }, 12).value, []],
  ])(
    'merges a format 1 edit of the title with a server that changed %s',
    (_, serverValue, expectedGroups) => {
      const value = { ...base.value, title: 'Local', updatedAt: 15 };
      const local = migrateRecord('tripRecord', { value, pending: { serverUpdatedAt: 10 } }, 1);

      const { conflicts = [] } = mergeTripRecord(local, serverValue);

      expect(conflicts.map(({ group }) => group)).toEqual(expectedGroups);
    },
  );

  it('drops a conflict once the server holds its value', () => {
    const local = { ...base, conflicts: [{ group: 'notes', fields: { notes: 'Server' } }] };

    expect(mergeTripRecord(local, serverTrip).conflicts).toEqual([]);
  });

  it.each([
    [19, 20],
    [21, null],
  ])('merges an edit at %i with a tombstone at 20 to deletedAt %p', (editedAt, expected) => {
    const tombstone = { id: base.value.id, ownerId: null, updatedAt: 20, deletedAt: 20 };

    expect(mergeTripRecord(editTrip({ notes: 'Local' }, editedAt), tombstone).value.deletedAt).toBe(
      expected,
    );
  });
});

describe('mergeSettingsRecord', () => {
  const { value } = editRecord(
    SETTINGS_GROUPING,
    { value: DEFAULT_SETTINGS },
    { visitedCountries: { GR: 2009 } },
    10,
  );
  const editCountries = (visitedCountries, now) =>
    editRecord(SETTINGS_GROUPING, { value, pending: null }, { visitedCountries }, now);
  const clearedSettings = { ...DEFAULT_SETTINGS, updatedAt: 20, fieldUpdatedAt: { clearedAt: 20 } };

  it.each([
    [
      'two added countries',
      { GR: 2009, PE: null },
      { GR: 2009, KE: null },
      { GR: 2009, KE: null, PE: null },
    ],
    ['a local removal', {}, { GR: 2009, KE: null }, { KE: null }],
    ['a removal on the server', { GR: 2009, PE: null }, {}, { PE: null }],
  ])('merges %s', (_, localCountries, serverCountries, expected) => {
    const merged = mergeSettingsRecord(
      editCountries(localCountries, 15),
      editCountries(serverCountries, 20).value,
    );

    expect(merged.value.visitedCountries).toEqual(expected);
  });

  it('drops every group of a record that was edited before Delete all data', () => {
    const local = editCountries({ GR: 2009, PE: null }, 19);

    expect(mergeSettingsRecord(local, clearedSettings)).toEqual({
      value: clearedSettings,
      pending: null,
    });
  });

  it('keeps only the unsynced groups of a record that was edited after Delete all data', () => {
    const local = editCountries({ GR: 2009, PE: null }, 21);

    expect(mergeSettingsRecord(local, clearedSettings).value.fieldUpdatedAt).toEqual({
      clearedAt: 20,
      'visitedCountries:PE': 21,
    });
  });
});
