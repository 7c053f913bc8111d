import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LimitNotFoundScreen } from '@/components/root/NotFoundScreen';
import { findLimit } from '@/lib/stayLimits/limitEdits';
import { useSettings } from '@/store/hooks';

import { LimitEditor } from './LimitEditor';

export function EditLimitScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: a later change or deletion of the stored limit must not replace the typed text.
  const [limit] = useState(findLimit(useSettings(), id));
  if (!limit) return <LimitNotFoundScreen />;
  return <LimitEditor limitId={id} initialLimit={limit} isNewLimit={false} />;
}
