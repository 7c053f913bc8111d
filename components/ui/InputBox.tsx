import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

import { useFieldBoxStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { useFocusScope } from './KeyboardScope';
import { createThemedStyles, useAppColorScheme, useColors } from './theme';
import { useAutoFocus } from './windowFocus';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailingControl?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
  onFocus?: () => void;
}

/** The base of every text input: themed text in a box that shows focus. */
export function InputBox({
  label,
  icon,
  isInvalid,
  trailingControl,
  autoFocus = false,
  style,
  ref,
  onFocus,
  ...inputProps
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const focusScope = useFocusScope();
  const inputRef = useRef<TextInput>(null);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function handleFocus(): void {
    setIsFocused(true);
    focusScope?.setFocusedControl({ restoreFocus: () => inputRef.current?.focus() });
    onFocus?.();
  }

  return (
    <View
      style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid, style]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="tertiaryLabel" />
        </View>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={isFocusedOnMount}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.tertiaryLabel}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailingControl}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { marginLeft: 14, marginRight: -6 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.label,
  },
  multilineInput: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
