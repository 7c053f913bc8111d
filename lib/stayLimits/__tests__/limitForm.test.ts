import { omit } from 'es-toolkit';

import { createYearlyLimit } from '@/tests/support/stayLimits';

import { limitFormSchema, toLimitFormValues } from '../limitForm';
import { SCHENGEN_LIMIT } from '../presets';

const VALID_VALUES = toLimitFormValues(SCHENGEN_LIMIT);

function listErrors(changes) {
  const { error } = limitFormSchema.safeParse({ ...VALID_VALUES, ...changes });
  return error?.issues.map(({ path, message }) => `${path.at(-1)}: ${message}`) ?? [];
}

function listQuotaErrors(changes) {
  return listErrors({ quota: { ...VALID_VALUES.quota, ...changes } });
}

describe('limitFormSchema', () => {
  it.each([SCHENGEN_LIMIT, createYearlyLimit(182, '04-06')])(
    'returns an unedited $window.type limit unchanged',
    (limit) => {
      expect(limitFormSchema.parse(toLimitFormValues(limit))).toEqual(
        omit(limit, ['excludedTripIds']),
      );
    },
  );

  it.each(['', '0', '-5', '1.5', '1e2', '0x10', 'ninety', '3651'])(
    'rejects the maxDayCount "%s"',
    (maxDayCount) => {
      expect(listQuotaErrors({ maxDayCount })).toEqual([
        'maxDayCount: Enter a whole number from 1 to 3,650',
      ]);
    },
  );

  it.each([
    [{ type: 'rolling', dayCount: '0' }, 'dayCount: Enter a whole number from 1 to 3,650'],
    [
      { type: 'rolling', dayCount: '90' },
      'maxDayCount: Enter fewer than 90, or you could never go over',
    ],
    [{ type: 'yearly', startMonthDay: '02-29' }, 'startMonthDay: Choose a day that every year has'],
  ])('rejects the window %j', (window, expectedError) => {
    expect(listQuotaErrors({ window })).toEqual([expectedError]);
  });

  it('ignores an invalid dayCount while the window is yearly', () => {
    expect(
      listQuotaErrors({ window: { type: 'yearly', startMonthDay: '01-01', dayCount: '' } }),
    ).toEqual([]);
  });

  it.each([
    [{ name: ' \u200B' }, 'name: Enter a name'],
    [{ name: 'a'.repeat(61) }, 'name: Use 60 characters or fewer'],
    [{ countries: {} }, 'countries: Choose at least one country'],
  ])('rejects %j', (changes, expectedError) => {
    expect(listErrors(changes)).toEqual([expectedError]);
  });
});
