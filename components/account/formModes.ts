import type { IconName } from '@/components/ui/Icon';
import { newAccountSchema, passwordResetSchema, signInSchema } from '@/lib/sync/credentials';

export type FormMode = 'signIn' | 'createAccount' | 'resetPassword';

interface FormModeDefinition {
  icon: IconName;
  title: string;
  description: string;
  submitLabel: string;
  schema: typeof signInSchema;
  /** The button below the form. */
  alternative: { label: string; mode: FormMode };
}

export const FORM_MODES: Record<FormMode, FormModeDefinition> = {
  signIn: {
    icon: 'cloud-outline',
    title: 'Your trips, everywhere',
    description: 'Sign in to keep your trips and settings the same on all your devices.',
    submitLabel: 'Sign in',
    schema: signInSchema,
    alternative: { label: 'Create an account', mode: 'createAccount' },
  },
  createAccount: {
    icon: 'person-add-outline',
    title: 'Create your account',
    description: 'It’s free. Your travels on this phone are uploaded, and nothing is shared.',
    submitLabel: 'Create account',
    schema: newAccountSchema,
    alternative: { label: 'I already have an account', mode: 'signIn' },
  },
  resetPassword: {
    icon: 'key-outline',
    title: 'Reset your password',
    description: 'Enter your address and we’ll email you a link to choose a new one.',
    submitLabel: 'Send reset link',
    schema: passwordResetSchema,
    alternative: { label: 'Back to sign in', mode: 'signIn' },
  },
};
