import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import uuid from 'react-native-uuid';

import { isPresetName, LIMIT_PRESETS } from '@/lib/stayLimits/presets';

import { LimitEditor } from './LimitEditor';

export function NewLimitScreen(): ReactNode {
  const { preset = '' } = useLocalSearchParams<{ preset?: string }>();
  // One id per editor, so that a repeated save writes one limit.
  const [limitId] = useState(() => uuid.v4());
  const initialLimit = LIMIT_PRESETS[isPresetName(preset) ? preset : 'custom'];
  return <LimitEditor limitId={limitId} initialLimit={initialLimit} isNewLimit />;
}
