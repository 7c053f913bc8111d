import type { ReactNode } from 'react';

import { formatNumber } from '@/lib/text/formatCount';
import { formatTextLimitError } from '@/lib/text/textValidation';
import { countCodePoints } from '@/lib/text/unicode';

import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

/** The fraction of `lengthLimit` from which the counter is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends InputBoxProps {
  isLabelHidden?: boolean;
  error?: string;
  /** In code points. Longer text is kept and shows an error. */
  lengthLimit?: number;
}

export function TextField({
  isLabelHidden,
  error,
  lengthLimit = Infinity,
  ...inputProps
}: TextFieldProps): ReactNode {
  const length = countCodePoints(inputProps.value.trim());
  const visibleError = length > lengthLimit ? formatTextLimitError(lengthLimit) : error;
  const isNearLimit = length >= lengthLimit * COUNTER_THRESHOLD;
  return (
    <Field
      label={isLabelHidden ? undefined : inputProps.label}
      error={visibleError}
      counter={isNearLimit ? `${formatNumber(length)}/${formatNumber(lengthLimit)}` : undefined}
    >
      <InputBox isInvalid={visibleError !== undefined} {...inputProps} />
    </Field>
  );
}
