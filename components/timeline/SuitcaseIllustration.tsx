import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';
import { COLORS, OVERLAY_COLORS } from '@/lib/theme/colors';

export function SuitcaseIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={240} height={180} viewBox="0 0 240 180">
        <Circle cx={120} cy={92} r={80} fill={colors.primaryContainer} />
        <Path
          d="M14 132C-2 84 46 76 44 98 42 118 4 92 44 54 78 22 140 18 190 32"
          fill="none"
          stroke={colors.primaryLabel}
          strokeWidth={2.5}
          strokeDasharray={[0.5, 7]}
          strokeLinecap="round"
        />
        <Path d="M196 22 234 40 194 52 202 37Z" fill={colors.primaryLabel} />
        <Ellipse cx={120} cy={153} rx={58} ry={5} fill={OVERLAY_COLORS.darken} opacity={0.5} />
        <Path
          d="M103 76V66a7 7 0 0 1 7-7h20a7 7 0 0 1 7 7v10"
          fill="none"
          stroke={colors.label}
          strokeWidth={5}
        />
        <Rect x={64} y={74} width={112} height={76} rx={14} fill={colors.primary} />
        <Path d="M80 74h8v76h-8zM152 74h8v76h-8z" fill={OVERLAY_COLORS.darken} />
        <Circle cx={108} cy={101} r={13} fill={COLORS.light.background} />
        <Path d="M99 106l6-10 4 6 3-4 5 8z" fill={colors.primary} />
        <G transform="rotate(-10 130 126)">
          <Rect x={114} y={116} width={32} height={20} rx={4} fill={COLORS.dark.primaryLabel} />
          <Path
            d="M121 123h18M121 129h11"
            stroke={COLORS.dark.primaryContainer}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
