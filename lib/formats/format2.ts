import { uniqBy } from 'es-toolkit';

import { isJsonObject, type JsonObject, type Migration } from './migration';

// `fieldUpdatedAt` names the groups of format 1, so it must not follow the current table of fields.

function migrateTrip(trip: JsonObject): JsonObject {
  const { updatedAt } = trip;
  return {
    ...trip,
    departureTime: null,
    additionalStops: [],
    fieldUpdatedAt: {
      title: updatedAt,
      country: updatedAt,
      location: updatedAt,
      emoji: updatedAt,
      color: updatedAt,
      dates: updatedAt,
      notes: updatedAt,
      highlights: updatedAt,
    },
  };
}

function migrateSettings(settings: JsonObject): JsonObject {
  const { updatedAt } = settings;
  return {
    ...settings,
    hemisphere: 'north',
    visitedCountries: {},
    stayLimits: {},
    fieldUpdatedAt: {
      theme: updatedAt,
      sort: updatedAt,
      widgetTripId: updatedAt,
      weekStart: updatedAt,
    },
  };
}

function migrateLocalRecord(
  { value, pending }: JsonObject,
  migrateValue: (value: JsonObject) => JsonObject,
): JsonObject {
  return {
    value: isJsonObject(value) ? migrateValue(value) : value,
    pending: isJsonObject(pending) ? { ...pending, serverFieldUpdatedAt: null } : pending,
  };
}

/**
 * Format 1 repeats a trip for each period in which it is shown, and lists a pinned trip first. A
 * first trip that no other replaces before it ends is shown exactly as a pinned trip is.
 */
function migrateWidgetSnapshots({ snapshots }: JsonObject): JsonObject {
  if (!Array.isArray(snapshots) || !snapshots.every(isJsonObject)) return { snapshots };

  const [first, second] = snapshots;
  const isFirstPinned = !second || String(second.showFrom) > String(first?.endDate);
  return {
    snapshots: uniqBy(snapshots, ({ tripId }) => tripId).map((snapshot) => ({
      ...snapshot,
      departureTime: null,
      additionalStops: [],
      isPinned: isFirstPinned && snapshot === first,
    })),
  };
}

export const MIGRATION_TO_FORMAT_2: Migration = {
  addedFields: ['departureTime', 'additionalStops', 'hemisphere', 'visitedCountries', 'stayLimits'],
  trip: migrateTrip,
  settings: migrateSettings,
  tripRecord: (record) => migrateLocalRecord(record, migrateTrip),
  settingsRecord: (record) => ({ ...migrateLocalRecord(record, migrateSettings), ownerId: null }),
  // Version 1.0 drops the fields that it does not know, so every document must be pulled again.
  session: (session) => ({ ...session, cursor: 0, resumePoint: null, isUserDeletionSent: false }),
  widgetSnapshots: migrateWidgetSnapshots,
};
