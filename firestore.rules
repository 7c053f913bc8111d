rules_version = '2';

// A path that no rule matches is denied, users/{uid} included. Every document has an exact field
// list, so no client can write a role or a paid feature anywhere.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isBeingDeleted(uid) {
      return exists(/databases/$(database)/documents/users/$(uid)/account/deletion);
    }

    // A write must be merged with the stored version, and no device clock can win by over 5 minutes.
    function isNextVersion(data) {
      return data.formatVersion == 2
        && data.syncedAt == request.time
        && isTimestamp(data.baseUpdatedAt)
        && isTimestamp(data.updatedAt)
        && data.updatedAt <= request.time.toMillis() + 300000
        && (resource == null
          || (data.baseUpdatedAt == resource.data.updatedAt && data.updatedAt > data.baseUpdatedAt));
    }

    function isTimestamp(value) {
      return value is int && value >= 0;
    }

    // size() counts UTF-16 units and the app counts code points, so maxSize is twice its limit.
    function isText(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }

    function isUuid(value) {
      return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isPin(lat, lng) {
      return (lat == null && lng == null) || (math.abs(lat) <= 90 && math.abs(lng) <= 180);
    }

    function isHighlight(items, index) {
      return items.size() <= index || (items[index] is string && items[index].size() <= 240);
    }

    // The rules language has no loops.
    function isHighlightList(items) {
      return items is list && items.size() <= 20
        && isHighlight(items, 0) && isHighlight(items, 1) && isHighlight(items, 2)
        && isHighlight(items, 3) && isHighlight(items, 4) && isHighlight(items, 5)
        && isHighlight(items, 6) && isHighlight(items, 7) && isHighlight(items, 8)
        && isHighlight(items, 9) && isHighlight(items, 10) && isHighlight(items, 11)
        && isHighlight(items, 12) && isHighlight(items, 13) && isHighlight(items, 14)
        && isHighlight(items, 15) && isHighlight(items, 16) && isHighlight(items, 17)
        && isHighlight(items, 18) && isHighlight(items, 19);
    }

    // A request may evaluate 1,000 expressions, which is too few to check each stop.
    function isTrip(data, uid, tripId) {
      return hasExactFields(data, [
          'id', 'ownerId', 'title', 'countryCode', 'location', 'lat', 'lng', 'emoji', 'color',
          'startDate', 'endDate', 'departureTime', 'additionalStops', 'notes', 'highlights',
          'createdAt', 'updatedAt', 'fieldUpdatedAt', 'deletedAt', 'formatVersion', 'baseUpdatedAt',
          'syncedAt'
        ])
        && data.id == tripId
        && data.ownerId == uid
        && isText(data.title, 120) && data.title != ''
        && data.countryCode.matches('[A-Z]{2}')
        && isText(data.location, 160)
        && isPin(data.lat, data.lng)
        && isText(data.emoji, 32) && data.emoji != ''
        && data.color.matches('#[0-9a-fA-F]{6}')
        && isDate(data.startDate) && isDate(data.endDate) && data.startDate <= data.endDate
        && (data.departureTime == null || data.departureTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
        && data.additionalStops is list && data.additionalStops.size() <= 49
        && isText(data.notes, 4000)
        && isHighlightList(data.highlights)
        && isTimestamp(data.createdAt)
        && data.fieldUpdatedAt.keys().hasOnly([
          'title', 'country', 'location', 'emoji', 'color', 'dates', 'departureTime',
          'additionalStops', 'notes', 'highlights'
        ]);
    }

    function isTombstone(data) {
      return hasExactFields(data, [
          'updatedAt', 'deletedAt', 'formatVersion', 'baseUpdatedAt', 'syncedAt'
        ])
        && isTimestamp(data.deletedAt);
    }

    function isTripOrTombstone(data, uid, tripId) {
      return data.deletedAt == null ? isTrip(data, uid, tripId) : isTombstone(data);
    }

    function isSettings(data) {
      return hasExactFields(data, [
          'theme', 'sort', 'widgetTripId', 'weekStart', 'hemisphere', 'visitedCountries',
          'stayLimits', 'updatedAt', 'fieldUpdatedAt', 'formatVersion', 'baseUpdatedAt', 'syncedAt'
        ])
        && data.theme in ['system', 'light', 'dark']
        && data.sort in ['nearest', 'dateAsc', 'dateDesc', 'country']
        && (data.widgetTripId == null || isUuid(data.widgetTripId))
        && data.weekStart in ['mon', 'sun']
        && data.hemisphere in ['north', 'south']
        && data.visitedCountries.keys().join(',').matches('([A-Z]{2}(,[A-Z]{2})*)?')
        && data.stayLimits is map && data.stayLimits.size() <= 20
        && data.fieldUpdatedAt is map;
    }

    match /users/{uid}/trips/{tripId} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && isUuid(tripId)
        && !isBeingDeleted(uid)
        && isNextVersion(request.resource.data)
        && isTripOrTombstone(request.resource.data, uid, tripId);
    }

    match /users/{uid}/settings/main {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && !isBeingDeleted(uid)
        && isNextVersion(request.resource.data)
        && isSettings(request.resource.data);
    }

    match /users/{uid}/account/deletion {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && request.resource.data == {'requestedAt': request.time};
    }
  }
}
