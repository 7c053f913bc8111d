import { compact, sortBy } from 'es-toolkit';

import { addDays, getDayDifference, isDateInRange, type DateRange } from '@/lib/dates/calendarDate';

import type { AdditionalStop } from './trip';

/**
 * Replaces the stop at `index`, appends at `stops.length`, or removes it if `stop` is null. Stops of
 * one day keep their order.
 */
export function setStop(
  stops: readonly AdditionalStop[],
  index: number,
  stop: AdditionalStop | null,
): AdditionalStop[] {
  const nextStops = compact([...stops.slice(0, index), stop, ...stops.slice(index + 1)]);
  return sortBy(nextStops, ['arrivalDate']);
}

/**
 * Moves the stops inside `previousRange` with the start date, if both dates moved in one direction.
 * A trip that is only lengthened or shortened keeps its arrival dates.
 */
export function moveStops(
  stops: readonly AdditionalStop[],
  previousRange: DateRange,
  nextRange: DateRange,
): AdditionalStop[] {
  const startOffset = getDayDifference(previousRange.startDate, nextRange.startDate);
  const endOffset = getDayDifference(previousRange.endDate, nextRange.endDate);
  const offset = Math.sign(startOffset) === Math.sign(endOffset) ? startOffset : 0;
  const movedStops = stops.map((stop) =>
    isDateInRange(stop.arrivalDate, previousRange)
      ? { ...stop, arrivalDate: addDays(stop.arrivalDate, offset) }
      : stop,
  );
  return sortBy(movedStops, ['arrivalDate']);
}
