import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { listDailyTrips, type DatedTrip } from '@/lib/trips/featuredTrip';
import { getTripStatus } from '@/lib/trips/tripStatus';

import { MAX_ROW_COUNT } from './widgetMetrics';
import type { WidgetName } from './widgetName';

/** UTC offsets span 26 hours, so a time zone change moves the date back by at most two days. */
const LOOKBACK_DAY_COUNT = 2;
const PUBLISHED_DAY_COUNT = 420;

export interface DaySpan {
  firstDate: CalendarDate;
  dayCount: number;
}

export interface WidgetDay<Item extends DatedTrip> {
  date: CalendarDate;
  tripsByWidget: Record<WidgetName, Item[]>;
}

/** Returns the dates that a publish on `today` covers. */
export function getPublishedSpan(today: CalendarDate): DaySpan {
  return {
    firstDate: addDays(today, -LOOKBACK_DAY_COUNT),
    dayCount: LOOKBACK_DAY_COUNT + PUBLISHED_DAY_COUNT,
  };
}

/** Returns the trips that each widget shows on each date of `span`. */
export function listWidgetDays<Item extends DatedTrip>(
  trips: readonly Item[],
  pinnedTrip: Item | undefined,
  span: DaySpan,
): WidgetDay<Item>[] {
  const days = listDailyTrips(trips, { ...span, maxActiveCount: MAX_ROW_COUNT });
  return days.map(({ date, activeTrips, lastTrip }) => {
    const isPinActive = pinnedTrip && getTripStatus(pinnedTrip, date) !== 'completed';
    return {
      date,
      tripsByWidget: {
        TripCountdown: isPinActive ? [pinnedTrip] : activeTrips.slice(0, 1),
        ComingUp: activeTrips,
        LastTrip: lastTrip ? [lastTrip] : [],
      },
    };
  });
}
