rules_version = '2';

// A path that no rule matches is denied, users/{uid} included. Every document and nested map has
// known keys, so no client can write a role or a paid feature. Reading a missing field also denies.
//
// The language has no loops, and one write may evaluate 1,000 expressions. Lists are therefore padded
// to a fixed size and unrolled, and checked with join(), which fails on an item that is a map or list.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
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

    function isUuid(value) {
      return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isPin(lat, lng) {
      return (lat == null && lng == null) || (math.abs(lat) <= 90 && math.abs(lng) <= 180);
    }

    function isTimestampMap(timestamps) {
      return timestamps.values().join('').matches('[0-9]*');
    }

    function isHighlightList(items) {
      let text = items.join('\n');
      return items.size() <= 20 && text.size() < 4820
        && text.matches('[^\n]{0,240}(\n[^\n]{0,240})*');
    }

    function areFirst25Stops(stops) {
      let keys = stops[0].keys().concat(stops[1].keys()).concat(stops[2].keys())
        .concat(stops[3].keys()).concat(stops[4].keys()).concat(stops[5].keys())
        .concat(stops[6].keys()).concat(stops[7].keys()).concat(stops[8].keys())
        .concat(stops[9].keys()).concat(stops[10].keys()).concat(stops[11].keys())
        .concat(stops[12].keys()).concat(stops[13].keys()).concat(stops[14].keys())
        .concat(stops[15].keys()).concat(stops[16].keys()).concat(stops[17].keys())
        .concat(stops[18].keys()).concat(stops[19].keys()).concat(stops[20].keys())
        .concat(stops[21].keys()).concat(stops[22].keys()).concat(stops[23].keys())
        .concat(stops[24].keys());
      let values = stops[0].values().concat(stops[1].values()).concat(stops[2].values())
        .concat(stops[3].values()).concat(stops[4].values()).concat(stops[5].values())
        .concat(stops[6].values()).concat(stops[7].values()).concat(stops[8].values())
        .concat(stops[9].values()).concat(stops[10].values()).concat(stops[11].values())
        .concat(stops[12].values()).concat(stops[13].values()).concat(stops[14].values())
        .concat(stops[15].values()).concat(stops[16].values()).concat(stops[17].values())
        .concat(stops[18].values()).concat(stops[19].values()).concat(stops[20].values())
        .concat(stops[21].values()).concat(stops[22].values()).concat(stops[23].values())
        .concat(stops[24].values());
      return keys.hasOnly(['countryCode', 'location', 'lat', 'lng', 'arrivalDate'])
        && values.join('').size() <= 6000;
    }

    function isStopList(stops) {
      let padding = [{}, {}, {}, {}, {}];
      let paddedStops = stops.concat(padding).concat(padding).concat(padding).concat(padding)
        .concat(padding);
      return areFirst25Stops(paddedStops)
        && (stops.size() <= 25 || (stops.size() <= 49 && areFirst25Stops(paddedStops[25:50])));
    }

    // size() counts UTF-16 units and the app counts code points, so text limits are twice the app's.
    function isTrip(data, uid, tripId) {
      return data.keys().hasOnly([
          'id', 'ownerId', 'title', 'countryCode', 'location', 'lat', 'lng', 'emoji', 'color',
          'startDate', 'endDate', 'departureTime', 'additionalStops', 'notes', 'highlights',
          'createdAt', 'updatedAt', 'fieldUpdatedAt', 'deletedAt', 'formatVersion', 'baseUpdatedAt',
          'syncedAt'
        ])
        && data.id == tripId
        && data.ownerId == uid
        && data.title.matches('(?s).{1,120}')
        && data.countryCode.matches('[A-Z]{2}')
        && data.location.matches('(?s).{0,160}')
        && isPin(data.lat, data.lng)
        && data.emoji.matches('.{1,32}')
        && data.color.matches('#[0-9a-fA-F]{6}')
        && isDate(data.startDate) && isDate(data.endDate) && data.startDate <= data.endDate
        && (data.departureTime == null || data.departureTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
        && isStopList(data.additionalStops)
        && data.notes is string && data.notes.size() <= 4000
        && isHighlightList(data.highlights)
        && isTimestamp(data.createdAt)
        && isTimestampMap(data.fieldUpdatedAt)
        && data.fieldUpdatedAt.keys().hasOnly([
          'title', 'country', 'location', 'emoji', 'color', 'dates', 'departureTime',
          'additionalStops', 'notes', 'highlights'
        ]);
    }

    function isTombstone(data) {
      return data.keys().hasOnly([
          'updatedAt', 'deletedAt', 'formatVersion', 'baseUpdatedAt', 'syncedAt'
        ])
        && isTimestamp(data.deletedAt);
    }

    function isTripOrTombstone(data, uid, tripId) {
      return data.deletedAt == null ? isTrip(data, uid, tripId) : isTombstone(data);
    }

    function listLimitKeys(limit) {
      return limit.keys().concat(limit.window.keys()).concat(limit.countries.keys());
    }

    function listLimitValues(limit) {
      return [limit.name, limit.maxDayCount].concat(limit.window.values())
        .concat(limit.countries.values()).concat(limit.excludedTripIds);
    }

    function areFirst10Limits(limits) {
      let keys = listLimitKeys(limits[0]).concat(listLimitKeys(limits[1]))
        .concat(listLimitKeys(limits[2])).concat(listLimitKeys(limits[3]))
        .concat(listLimitKeys(limits[4])).concat(listLimitKeys(limits[5]))
        .concat(listLimitKeys(limits[6])).concat(listLimitKeys(limits[7]))
        .concat(listLimitKeys(limits[8])).concat(listLimitKeys(limits[9]));
      let values = listLimitValues(limits[0]).concat(listLimitValues(limits[1]))
        .concat(listLimitValues(limits[2])).concat(listLimitValues(limits[3]))
        .concat(listLimitValues(limits[4])).concat(listLimitValues(limits[5]))
        .concat(listLimitValues(limits[6])).concat(listLimitValues(limits[7]))
        .concat(listLimitValues(limits[8])).concat(listLimitValues(limits[9]));
      return values.join('') is string && keys.join(',').matches(
        '((name|countries|maxDayCount|window|excludedTripIds|type|dayCount|startMonthDay|[A-Z]{2})(,|$))*'
      );
    }

    function isLimitMap(limits) {
      let empty = {'name': '', 'countries': {}, 'maxDayCount': 0, 'window': {}, 'excludedTripIds': []};
      let padding = [empty, empty, empty, empty, empty];
      let paddedLimits = limits.values().concat(padding).concat(padding);
      return areFirst10Limits(paddedLimits)
        && (limits.size() <= 10 || (limits.size() <= 20 && areFirst10Limits(paddedLimits[10:20])));
    }

    function isSettings(data) {
      return data.keys().hasOnly([
          'theme', 'sort', 'widgetTripId', 'weekStart', 'hemisphere', 'visitedCountries',
          'stayLimits', 'updatedAt', 'fieldUpdatedAt', 'formatVersion', 'baseUpdatedAt', 'syncedAt'
        ])
        && data.theme.matches('system|light|dark')
        && data.sort.matches('nearest|dateAsc|dateDesc|country')
        && (data.widgetTripId == null || isUuid(data.widgetTripId))
        && data.weekStart.matches('mon|sun')
        && data.hemisphere.matches('north|south')
        && data.visitedCountries.keys().join(',').matches('([A-Z]{2}(,[A-Z]{2})*)?')
        && data.visitedCountries.values().join('').matches('(null|[0-9]{4})*')
        && isLimitMap(data.stayLimits)
        && isTimestampMap(data.fieldUpdatedAt)
        && data.fieldUpdatedAt.keys().join(',').matches(
          '((theme|sort|widgetTripId|weekStart|hemisphere|clearedAt|visitedCountries:[A-Z]{2}|stayLimits:[^,]+)(,|$))*'
        );
    }

    match /users/{uid}/trips/{tripId} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && isUuid(tripId)
        && !isBeingDeleted(uid)
        && isNextVersion(request.resource.data)
        && isTripOrTombstone(request.resource.data, uid, tripId);
    }

    // The app's listeners watch these two collections, which hold one document each.
    match /users/{uid}/settings/{documentId} {
      allow list: if isOwner(uid);
    }

    match /users/{uid}/account/{documentId} {
      allow list: if isOwner(uid);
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
