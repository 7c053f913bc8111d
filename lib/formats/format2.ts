import { isJsonObject, type JsonObject, type Migration } from './migration';

// These lists describe format 1, so they must not follow the current table of fields.
const TRIP_GROUPS = [
  'title',
  'country',
  'location',
  'emoji',
  'color',
  'dates',
  'notes',
  'highlights',
];
const SETTINGS_GROUPS = ['theme', 'sort', 'widgetTripId', 'weekStart'];

function createTimestamps(groups: readonly string[], { updatedAt }: JsonObject): JsonObject {
  return Object.fromEntries(groups.map((group) => [group, updatedAt]));
}

function migrateTrip(trip: JsonObject): JsonObject {
  return {
    ...trip,
    departureTime: null,
    additionalStops: [],
    fieldUpdatedAt: createTimestamps(TRIP_GROUPS, trip),
  };
}

function migrateSettings(settings: JsonObject): JsonObject {
  return {
    ...settings,
    hemisphere: 'north',
    visitedCountries: {},
    stayLimits: {},
    fieldUpdatedAt: createTimestamps(SETTINGS_GROUPS, settings),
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

export const MIGRATION_TO_FORMAT_2: Migration = {
  trip: migrateTrip,
  settings: migrateSettings,
  tripRecord: (record) => migrateLocalRecord(record, migrateTrip),
  settingsRecord: (record) => ({ ...migrateLocalRecord(record, migrateSettings), ownerId: null }),
  // Version 1.0 drops the fields that it does not know, so every document must be pulled again.
  session: (session) => ({ ...session, cursor: 0, resumePoint: null, isUserDeletionSent: false }),
};
