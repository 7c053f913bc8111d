import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '@/lib/dates/calendarDate';
import { WEEK_STARTS } from '@/lib/dates/calendarMonth';
import { groupTimestampsSchema } from '@/lib/storage/localRecord';
import { SORT_ORDERS } from '@/lib/trips/sortTrips';
import { countryCodeSchema, timestampSchema } from '@/lib/trips/trip';

import { stayLimitSchema } from './stayLimit';

export const HEMISPHERES = ['north', 'south'] as const;

/** The preferences and the travel history that follow an account across devices. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  sort: z.enum(SORT_ORDERS),
  widgetTripId: z.guid().nullable(),
  weekStart: z.enum(WEEK_STARTS),
  hemisphere: z.enum(HEMISPHERES),
  /** By country code, the year of the visit, or null if the user gave none. */
  visitedCountries: z.record(countryCodeSchema, z.int().min(MIN_YEAR).max(MAX_YEAR).nullable()),
  /** By id. The count is not validated, because a merge can combine the limits of two devices. */
  stayLimits: z.record(z.string().regex(/^[A-Za-z0-9-]{1,36}$/), stayLimitSchema),
  updatedAt: timestampSchema,
  fieldUpdatedAt: groupTimestampsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsContent = Omit<Settings, 'updatedAt' | 'fieldUpdatedAt'>;
export type Hemisphere = Settings['hemisphere'];
export type VisitedCountries = Settings['visitedCountries'];

/** Every timestamp is 0, so the defaults of a new device never replace an account's settings. */
export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  sort: 'nearest',
  widgetTripId: null,
  weekStart: 'mon',
  hemisphere: 'north',
  visitedCountries: {},
  stayLimits: {},
  updatedAt: 0,
  fieldUpdatedAt: {},
};
