import type { ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { FocusHandle } from '@/lib/keyboard/keyboardService';
import { SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Field, useFieldBoxStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layout';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  onPress: () => void;
  emoji?: string;
  icon?: IconName;
  error?: string;
  ref?: Ref<FocusHandle>;
}

/** A form field that opens a picker. */
export function SelectField({
  label,
  value,
  onPress,
  emoji,
  icon = 'chevron-down',
  error,
  ref,
}: SelectFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${value ?? 'not chosen'}`}
        onPress={openPicker}
        style={[boxStyles.box, error !== undefined && boxStyles.invalid, styles.content]}
      >
        {emoji !== undefined && <Emoji emoji={emoji} size={16} />}
        <AppText color={value ? 'label' : 'tertiaryLabel'} style={layoutStyles.fill}>
          {value ?? 'Choose'}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingLeft: 14, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
});
