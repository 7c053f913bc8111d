import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateSheet } from '@/components/calendar/DateSheet';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { layoutStyles } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { getYear } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { formatLimitRule, formatMonthDay } from '@/lib/settings/settingsText';
import { quotaFormSchema, type LimitFormValues } from '@/lib/stayLimits/limitForm';
import { formatNumber } from '@/lib/text/formatCount';
import { useToday } from '@/store/hooks';

import { LimitTextField } from './LimitTextField';
import { useLimitField } from './useLimitField';

function YearStartField(): ReactNode {
  const { field, fieldState } = useLimitField('quota.window.startMonthDay');
  const year = getYear(useToday());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label="Year starts on"
        value={formatMonthDay(field.value)}
        icon="calendar-outline"
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        title="Year starts on"
        date={`${year}-${field.value}`}
        isVisible={isSheetVisible}
        onSelect={(date) => field.onChange(formatDate(date, 'MM-DD'))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function QuotaSummary(): ReactNode {
  const quota = quotaFormSchema.safeParse(useWatch<LimitFormValues>({ name: 'quota' })).data;
  if (!quota) return null;
  return (
    <Card accessible>
      <AppText variant="cardTitle">Up to {formatLimitRule(quota)}</AppText>
      <AppText variant="caption" color="tertiaryLabel">
        Day {formatNumber(quota.maxDayCount + 1)} goes over. The days you arrive and leave both
        count.
      </AppText>
    </Card>
  );
}

export function QuotaFields(): ReactNode {
  const { value: windowType, onChange: setWindowType } = useLimitField('quota.window.type').field;
  return (
    <>
      <Field label="Count over">
        <View role="radiogroup" aria-label="Count over" style={layoutStyles.wrappingRow}>
          <Chip
            label="A rolling period"
            isSelected={windowType === 'rolling'}
            onPress={() => setWindowType('rolling')}
          />
          <Chip
            label="A fixed year"
            isSelected={windowType === 'yearly'}
            onPress={() => setWindowType('yearly')}
          />
        </View>
      </Field>
      <FieldRow>
        <LimitTextField name="quota.maxDayCount" label="Days allowed" inputMode="numeric" />
        {windowType === 'rolling' ? (
          <LimitTextField name="quota.window.dayCount" label="Period in days" inputMode="numeric" />
        ) : (
          <YearStartField />
        )}
      </FieldRow>
      <QuotaSummary />
    </>
  );
}
