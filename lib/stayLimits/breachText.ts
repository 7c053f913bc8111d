import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatCount } from '@/lib/text/formatCount';

import type { Breach } from './breaches';
import type { LaterBreach } from './laterBreach';
import { formatShortDate, type LimitMessage } from './limitText';
import type { TripBreaches } from './tripBreaches';

function describeBreach(
  subject: string,
  { firstDate, lastDate, dayCount, lastPermittedDate }: Breach,
  today: CalendarDate,
): LimitMessage {
  const hasStarted = firstDate <= today;
  const title = `${subject} ${lastDate < today ? 'went' : 'goes'} over by ${formatCount(dayCount, 'day')}`;
  if (lastPermittedDate === null) {
    const arrivalText = formatShortDate(firstDate, today);
    return {
      title,
      description: `No days ${hasStarted ? 'were' : 'are'} left on arrival, ${arrivalText}.`,
    };
  }
  const dateText = formatShortDate(lastPermittedDate, today);
  return {
    title,
    description: hasStarted
      ? `The last permitted day was ${dateText}.`
      : `Leave by ${dateText} to stay within the limit.`,
  };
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
    description: describeRemedy(breach, today),
  };
}

function describeRemedy(breach: LaterBreach, today: CalendarDate): string {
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
  { ownBreach, laterBreach }: TripBreaches,
  today: CalendarDate,
): LimitMessage | null {
  if (!ownBreach) return laterBreach && describeLaterBreach(subject, laterBreach, today);
  const { title, description } = describeBreach(subject, ownBreach, today);
  if (!laterBreach) return { title, description };
  return { title, description: `${description} ${describeLaterEffect(laterBreach, today)}` };
}
