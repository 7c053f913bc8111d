import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Credentials } from '@/lib/sync/credentials';
import { getCloudErrorMessage } from '@/lib/sync/syncText';
import type { AccountActions, SignInRequest } from '@/store/accountActions';

import { AccountHero } from './AccountHero';
import { CredentialFields } from './CredentialFields';
import { FORM_MODES, type FormMode } from './formModes';
import { SignInSheet } from './SignInSheet';

interface FormSetup {
  mode: FormMode;
  defaultValues: Credentials;
}

interface SignInFormProps {
  actions: AccountActions;
  defaultEmail: string;
}

/** A change of mode remounts the form, which clears its messages and keeps the typed text. */
export function SignInForm({ actions, defaultEmail }: SignInFormProps): ReactNode {
  const [setup, setSetup] = useState<FormSetup>({
    mode: 'signIn',
    defaultValues: { email: defaultEmail, password: '' },
  });
  return <CredentialsForm key={setup.mode} actions={actions} onModeChange={setSetup} {...setup} />;
}

interface CredentialsFormProps extends FormSetup {
  actions: AccountActions;
  onModeChange: (setup: FormSetup) => void;
}

function CredentialsForm({
  actions,
  mode,
  defaultValues,
  onModeChange,
}: CredentialsFormProps): ReactNode {
  const { icon, title, description, submitLabel, schema, alternative } = FORM_MODES[mode];
  const colors = useColors();
  const form = useForm<Credentials>({ defaultValues, resolver: zodResolver(schema) });
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const [signInRequest, setSignInRequest] = useState<SignInRequest | null>(null);

  const submitAction = useAsyncAction(async (credentials: Credentials) => {
    Keyboard.dismiss();
    setResetEmail(null);
    if (mode === 'resetPassword') {
      await actions.sendPasswordReset(credentials.email);
      setResetEmail(credentials.email);
    } else {
      setSignInRequest(await actions[mode](credentials));
    }
  });

  function submitForm(): void {
    if (submitAction.isRunning) return;
    void form.handleSubmit((credentials) => submitAction.runAction(credentials))();
  }

  function changeMode(nextMode: FormMode): void {
    onModeChange({ mode: nextMode, defaultValues: form.getValues() });
  }

  return (
    <>
      <AccountHero color={colors.primary} icon={icon} title={title}>
        <AppText color="onPrimary">{description}</AppText>
      </AccountHero>
      <CredentialFields form={form} mode={mode} onSubmit={submitForm} />
      {submitAction.error && <Banner message={getCloudErrorMessage(submitAction.error)} />}
      {resetEmail !== null && (
        <Banner
          tone="info"
          icon="mail-outline"
          message={`If ${resetEmail} has an account, a reset link is on its way. Check your spam folder too.`}
        />
      )}
      <Button label={submitLabel} isBusy={submitAction.isRunning} onPress={submitForm} />
      {mode === 'signIn' && (
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          isDisabled={submitAction.isRunning}
          onPress={() => changeMode('resetPassword')}
        />
      )}
      <View style={styles.spacer} />
      <Button
        label={alternative.label}
        variant="secondary"
        isDisabled={submitAction.isRunning}
        onPress={() => changeMode(alternative.mode)}
      />
      <AppText variant="caption" color="tertiaryLabel" style={styles.footnote}>
        Without an account, trips stay on this phone.
      </AppText>
      {signInRequest && (
        <SignInSheet
          actions={actions}
          request={signInRequest}
          onClosed={() => setSignInRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, maxHeight: 160 },
  footnote: { textAlign: 'center' },
});
