import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';
import type { FocusHandle } from '@/lib/keyboard/keyboardService';

import { FieldAnchor } from './FieldAnchor';

interface AnchoredTextFieldProps extends TextFieldProps {
  anchorRef: Ref<FocusHandle> | undefined;
}

export function AnchoredTextField({
  anchorRef,
  ref,
  ...textFieldProps
}: AnchoredTextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <FieldAnchor ref={anchorRef} controlRef={inputRef}>
      <TextField ref={inputRef} {...textFieldProps} />
    </FieldAnchor>
  );
}
