import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .pipe(z.email('Enter an address like name@example.com'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const newAccountSchema = signInSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});

/** A password reset ignores `password`. */
export const passwordResetSchema = signInSchema.extend({ password: z.string() });

export const reauthenticationSchema = signInSchema.pick({ password: true });

export type Credentials = z.infer<typeof signInSchema>;
