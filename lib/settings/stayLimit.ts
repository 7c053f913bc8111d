import { z } from 'zod';

import { calendarDateSchema, countryCodeSchema } from '@/lib/trips/trip';

/** `nameLength` is in code points. */
export const STAY_LIMIT_BOUNDS = { limitCount: 20, nameLength: 60, dayCount: 3650 } as const;

const dayCountSchema = z.int().min(1).max(STAY_LIMIT_BOUNDS.dayCount);

/** `MM-DD`. It is checked against a common year, because a window must start in every year. */
export const monthDaySchema = z
  .string()
  .refine((monthDay) => calendarDateSchema.safeParse(`2001-${monthDay}`).success);

export const stayLimitSchema = z.object({
  name: z.string().min(1).max(STAY_LIMIT_BOUNDS.nameLength),
  /** By country code, the first date on which the country counts, or null if it always counts. */
  countries: z.record(countryCodeSchema, calendarDateSchema.nullable()),
  maxDayCount: dayCountSchema,
  window: z.discriminatedUnion('type', [
    z.object({ type: z.literal('rolling'), dayCount: dayCountSchema }),
    z.object({ type: z.literal('yearly'), startMonthDay: monthDaySchema }),
  ]),
  excludedTripIds: z.array(z.guid()),
});

export type StayLimit = z.infer<typeof stayLimitSchema>;
