import { compact } from 'es-toolkit';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCount } from '@/lib/text/formatCount';

import type { LaterBreach } from './laterBreach';
import { formatShortDate, type LimitMessage } from './limitText';
import type { OwnBreach, TripBreaches } from './tripBreaches';

/** Returns sentences that do not name the trip of `laterBreach`, which has its own sentence. */
function describeOwnRemedy(
  { firstDate, lastPermittedDate, nextEntryDate, overlappingTrip, reentryBreachDate }: OwnBreach,
  laterBreach: LaterBreach | null,
  today: CalendarDate,
): string[] {
  if (lastPermittedDate === null) {
    const arrivalText = formatShortDate(firstDate, today);
    if (firstDate < today) return [`No days were left on arrival, ${arrivalText}.`];
    return compact([
      `No days are left on arrival, ${arrivalText}.`,
      nextEntryDate && `The earliest you can enter is ${formatShortDate(nextEntryDate, today)}.`,
    ]);
  }
  const dateText = formatShortDate(lastPermittedDate, today);
  if (lastPermittedDate < today) return [`The last permitted day was ${dateText}.`];
  return compact([
    `Leave by ${dateText} to stay within the limit.`,
    overlappingTrip &&
      overlappingTrip !== laterBreach?.trip &&
      `${overlappingTrip.title} also runs past that date.`,
    reentryBreachDate &&
      `Coming back as planned still goes over on ${formatShortDate(reentryBreachDate, today)}.`,
  ]);
}

/** `subject` names the stay that causes the breach, at the start of a sentence. */
export function describeLaterBreach(
  subject: string,
  breach: LaterBreach,
  today: CalendarDate,
): LimitMessage {
  const { trip, dayCount, isPreexisting } = breach;
  const extentText = isPreexisting ? 'further over' : `over by ${formatCount(dayCount, 'day')}`;
  return {
    title: `${subject} pushes ${trip.title} ${extentText}`,
    description: describeLaterRemedy(breach, today),
  };
}

function describeLaterRemedy(breach: LaterBreach, today: CalendarDate): string {
  const { safeEndDate, firstDate, lastPermittedDate } = breach;
  if (safeEndDate) return `Leave by ${formatShortDate(safeEndDate, today)} to avoid that.`;
  return lastPermittedDate
    ? `That trip’s last permitted day becomes ${formatShortDate(lastPermittedDate, today)}.`
    : `That trip has no days left on arrival, ${formatShortDate(firstDate, today)}.`;
}

/** Returns a sentence to follow the one that gives a stay's own last permitted day. */
export function describeLaterEffect(
  { trip, safeEndDate }: LaterBreach,
  today: CalendarDate,
): string {
  return safeEndDate
    ? `To save days for ${trip.title}, leave by ${formatShortDate(safeEndDate, today)}.`
    : `That leaves too few days for ${trip.title}.`;
}

/** `subject` names the trip at the start of a sentence. */
export function describeTripBreaches(
  subject: string,
  { ownBreach, laterBreach, hasReentryAfterSafeEnd }: TripBreaches,
  today: CalendarDate,
): LimitMessage | null {
  const reentryNote = hasReentryAfterSafeEnd
    ? ' That assumes you don’t come back on this trip.'
    : '';
  if (ownBreach) {
    const verb = ownBreach.lastDate < today ? 'went' : 'goes';
    const sentences = describeOwnRemedy(ownBreach, laterBreach, today);
    if (laterBreach) sentences.push(describeLaterEffect(laterBreach, today));
    return {
      title: `${subject} ${verb} over by ${formatCount(ownBreach.dayCount, 'day')}`,
      description: sentences.join(' ') + reentryNote,
    };
  }
  if (!laterBreach) return null;
  const { title, description } = describeLaterBreach(subject, laterBreach, today);
  return { title, description: description + reentryNote };
}
