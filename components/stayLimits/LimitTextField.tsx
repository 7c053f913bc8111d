import type { ReactNode } from 'react';

import { AnchoredTextField } from '@/components/ui/AnchoredTextField';
import type { TextFieldProps } from '@/components/ui/TextField';

import { useLimitField } from './useLimitField';

interface LimitTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: 'name' | 'quota.maxDayCount' | 'quota.window.dayCount';
}

export function LimitTextField({ name, ...textFieldProps }: LimitTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useLimitField(name);
  return (
    <AnchoredTextField
      anchorRef={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
