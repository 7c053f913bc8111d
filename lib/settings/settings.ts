import { z } from 'zod';

import { WEEK_STARTS } from '@/lib/dates/calendarMonth';
import { SORT_ORDERS } from '@/lib/trips/sortTrips';
import { timestampSchema } from '@/lib/trips/trip';

/** The preferences that follow an account across devices. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  sort: z.enum(SORT_ORDERS),
  widgetTripId: z.guid().nullable(),
  weekStart: z.enum(WEEK_STARTS),
  updatedAt: timestampSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

/** `updatedAt` is 0 so that the defaults of a new device never replace an account's settings. */
export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  sort: 'dateDesc',
  widgetTripId: null,
  weekStart: 'mon',
  updatedAt: 0,
};
