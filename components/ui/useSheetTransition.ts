import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS } from '@/lib/theme/metrics';

interface SheetTransition {
  /** Stays true until the closing animation has ended. */
  isMounted: boolean;
  /** 0 when closed and 1 when open. Reanimated skips the animation under reduced motion. */
  openFraction: SharedValue<number>;
}

export function useSheetTransition(isVisible: boolean, onClosed?: () => void): SheetTransition {
  const [isMounted, setIsMounted] = useState(isVisible);
  const openFraction = useSharedValue(0);
  const wasMounted = useRef(isMounted);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    const duration = isVisible ? DURATION_MS.long : DURATION_MS.medium;
    openFraction.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
    if (isVisible) return;
    const timer = setTimeout(() => setIsMounted(false), duration);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible, openFraction]);

  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyClosed();
    wasMounted.current = isMounted;
  }, [isMounted]);

  return { isMounted, openFraction };
}
