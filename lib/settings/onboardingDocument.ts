import { z } from 'zod';

import type { StoredDocument } from '@/lib/storage/storedDocument';

export interface OnboardingState {
  isCompleted: boolean;
}

export const ONBOARDING_DOCUMENT: StoredDocument<OnboardingState> = {
  name: 'onboarding',
  schema: z.object({ isCompleted: z.boolean() }),
  defaultValue: { isCompleted: false },
};
