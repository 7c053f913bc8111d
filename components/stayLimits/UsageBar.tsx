import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/components/ui/theme';

interface UsageBarProps {
  usedDayCount: number;
  maxDayCount: number;
}

/** Screen readers skip it, because the adjacent text has both values. */
export function UsageBar({ usedDayCount, maxDayCount }: UsageBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ProgressBar
        label="Days used"
        progress={usedDayCount / maxDayCount}
        fillColor={usedDayCount > maxDayCount ? colors.error : undefined}
      />
    </View>
  );
}
