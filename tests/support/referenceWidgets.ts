import { formatDateRange } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import { findFeaturedTrip, findHeroTrip, findPinnedTrip } from '@/lib/trips/featuredTrip';
import { getStopEmoji } from '@/lib/trips/stopText';
import {
  getCurrentDay,
  getDaysUntil,
  getDurationDays,
  getTripStatus,
} from '@/lib/trips/tripStatus';
import { getCurrentStopIndex, listTripStops } from '@/lib/trips/tripStops';
import { formatTripStatus } from '@/lib/trips/tripText';

const NO_NEXT_TRIP = { text: 'Add a trip', urls: ['daybound:///new-trip'] };
const NO_LAST_TRIP = { text: 'Add a past trip', urls: ['daybound:///new-trip?when=past'] };

/** Returns the trips that would become the hero in turn if each were deleted. */
export function listFeaturedTrips(trips, date, maxCount) {
  const featuredTrip = maxCount > 0 && findFeaturedTrip(trips, date);
  if (!featuredTrip) return [];
  const otherTrips = trips.filter((trip) => trip !== featuredTrip);
  return [featuredTrip, ...listFeaturedTrips(otherTrips, date, maxCount - 1)];
}

function describeWidget(trips, formatTrip) {
  return {
    text: trips.map(formatTrip).join(' '),
    urls: trips.map(({ id }) => `daybound:///trip/${id}`),
  };
}

/** Returns each widget's expected text and links, from the app's rules and without lib/widgets. */
export function getReferenceWidgets(trips, pinnedTripId, localTime) {
  const [date, time] = localTime.split('T');
  const isLeavingToday = (trip) => trip.startDate === date && time < (trip.departureTime ?? '');
  const isUpcoming = (trip) => getTripStatus(trip, date) === 'upcoming';
  const formatDay = (trip) => `Day ${getCurrentDay(trip, date)}/${getDurationDays(trip)}`;

  function getFlag(trip) {
    const stops = listTripStops(trip);
    return getStopEmoji(stops[getCurrentStopIndex(stops, date)]);
  }

  function formatCountdown(trip) {
    const details = `${trip.emoji} ${getFlag(trip)} ${trip.title} ${formatDateRange(trip, date)}`;
    if (isLeavingToday(trip)) return `${details} ${trip.departureTime} Leaving today`;
    return `${details} ${isUpcoming(trip) ? formatTripStatus(trip, date) : formatDay(trip)}`;
  }

  function formatRow(trip) {
    const details = `${trip.emoji} ${trip.title} ${getFlag(trip)}`;
    if (isLeavingToday(trip)) return `${details} Leaving today ${trip.departureTime}`;
    const count = isUpcoming(trip) ? formatCount(getDaysUntil(trip, date), 'day') : formatDay(trip);
    return `${details} ${formatDateRange(trip, date)} ${count}`;
  }

  const formatLastTrip = (trip) => `${trip.emoji} ${formatTripStatus(trip, date)}`;

  const featuredTrips = listFeaturedTrips(trips, date, 7);
  const countdownTrip = findPinnedTrip(trips, pinnedTripId, date) ?? featuredTrips[0];
  const completedTrips = trips.filter((trip) => getTripStatus(trip, date) === 'completed');
  const lastTrip = findHeroTrip(completedTrips, date);
  return {
    countdown: countdownTrip ? describeWidget([countdownTrip], formatCountdown) : NO_NEXT_TRIP,
    comingUp: countdownTrip ? describeWidget(featuredTrips, formatRow) : NO_NEXT_TRIP,
    lastTrip: lastTrip ? describeWidget([lastTrip], formatLastTrip) : NO_LAST_TRIP,
  };
}
