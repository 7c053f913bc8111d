import { z } from 'zod';

import {
  monthDaySchema,
  STAY_LIMIT_BOUNDS,
  stayLimitSchema,
  type StayLimit,
} from '@/lib/settings/stayLimit';
import { formatNumber } from '@/lib/text/formatCount';
import { formatTextLimitError, hasVisibleText } from '@/lib/text/textValidation';
import { replaceLoneSurrogates } from '@/lib/text/unicode';

const COMMON_YEAR_DAY_COUNT = 365;
const DAY_COUNT_ERROR = `Enter a whole number from 1 to ${formatNumber(STAY_LIMIT_BOUNDS.dayCount)}`;

const nameSchema = z
  .string()
  .overwrite(replaceLoneSurrogates)
  .trim()
  .max(STAY_LIMIT_BOUNDS.nameLength, formatTextLimitError(STAY_LIMIT_BOUNDS.nameLength))
  .refine(hasVisibleText, 'Enter a name');

const dayCountTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, DAY_COUNT_ERROR)
  .transform(Number)
  .pipe(z.int(DAY_COUNT_ERROR).min(1).max(STAY_LIMIT_BOUNDS.dayCount));

const windowSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rolling'), dayCount: dayCountTextSchema }),
  z.object({
    type: z.literal('yearly'),
    startMonthDay: z
      .string()
      .refine((text) => monthDaySchema.safeParse(text).success, 'Choose a day that every year has'),
  }),
]);

/** Stricter than `stayLimitSchema`: a limit that no stay can exceed would never warn. */
export const quotaFormSchema = z
  .object({ maxDayCount: dayCountTextSchema, window: windowSchema })
  .superRefine(({ maxDayCount, window }, context) => {
    const windowLength = window.type === 'rolling' ? window.dayCount : COMMON_YEAR_DAY_COUNT;
    if (context.issues.length > 0 || maxDayCount < windowLength) return;
    context.addIssue({
      code: 'custom',
      path: ['maxDayCount'],
      message: `Enter fewer than ${formatNumber(windowLength)}, or you could never go over`,
    });
  });

export const limitFormSchema = z
  .object({
    name: nameSchema,
    countries: stayLimitSchema.shape.countries.refine(
      (countries) => Object.keys(countries).length > 0,
      'Choose at least one country',
    ),
    quota: quotaFormSchema,
  })
  .transform(({ name, countries, quota }) => ({ name, countries, ...quota }));

export type LimitFormValues = z.input<typeof limitFormSchema>;

export function toLimitFormValues({
  name,
  countries,
  maxDayCount,
  window,
}: StayLimit): LimitFormValues {
  // The fields of both window types have a value, so that the user can switch between the types.
  const windowValues = {
    type: window.type,
    dayCount: String(window.type === 'rolling' ? window.dayCount : COMMON_YEAR_DAY_COUNT),
    startMonthDay: window.type === 'yearly' ? window.startMonthDay : '01-01',
  };
  return { name, countries, quota: { maxDayCount: String(maxDayCount), window: windowValues } };
}
