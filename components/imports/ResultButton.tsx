import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

/** Opens the screen that shows what an import or a restore added. */
export function ResultButton({ hasOnlyCountries }: { hasOnlyCountries?: boolean }): ReactNode {
  return hasOnlyCountries ? (
    <Button label="See where you’ve been" onPress={() => router.replace('/visited')} />
  ) : (
    <Button label="See your trips" onPress={() => router.dismissTo('/')} />
  );
}
