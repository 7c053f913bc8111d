import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH, type Credentials } from '@/lib/sync/credentials';

import type { FormMode } from './formModes';
import { PasswordField } from './PasswordField';

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  mode: FormMode;
  onSubmit: () => void;
}

export function CredentialFields({ form, mode, onSubmit }: CredentialFieldsProps): ReactNode {
  const hasPassword = mode !== 'resetPassword';
  return (
    <>
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label="Email"
            icon="mail-outline"
            placeholder="name@example.com"
            value={value}
            error={fieldState.error?.message}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            textContentType="username"
            enterKeyHint={hasPassword ? 'next' : 'send'}
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={hasPassword ? () => form.setFocus('password') : onSubmit}
          />
        )}
      />
      {hasPassword && (
        <Controller
          control={form.control}
          name="password"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <PasswordField
              ref={ref}
              value={value}
              error={fieldState.error?.message}
              enterKeyHint="go"
              onChangeText={onChange}
              onSubmitEditing={onSubmit}
              {...(mode === 'createAccount' && NEW_PASSWORD_PROPS)}
            />
          )}
        />
      )}
    </>
  );
}
