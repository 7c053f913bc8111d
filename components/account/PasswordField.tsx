import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailingControl={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
