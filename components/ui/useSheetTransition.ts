import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS } from '@/lib/theme/metrics';

interface SheetTransition {
  /** Stays true until the closing animation has ended. */
  isModalVisible: boolean;
  /** 0 when closed and 1 when open. Reanimated skips the animation under reduced motion. */
  openFraction: SharedValue<number>;
}

export function useSheetTransition(isVisible: boolean): SheetTransition {
  const [isModalVisible, setIsModalVisible] = useState(isVisible);
  const openFraction = useSharedValue(0);
  if (isVisible && !isModalVisible) setIsModalVisible(true);

  useEffect(() => {
    if (!isModalVisible) return;
    const duration = isVisible ? DURATION_MS.long : DURATION_MS.medium;
    openFraction.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
    if (isVisible) return;
    const timer = setTimeout(() => setIsModalVisible(false), duration);
    return () => clearTimeout(timer);
  }, [isModalVisible, isVisible, openFraction]);

  return { isModalVisible, openFraction };
}

/** Calls `onHidden` after the render in which `isModalVisible` turns false. */
export function useModalHiddenEffect(isModalVisible: boolean, onHidden: () => void): void {
  const wasModalVisible = useRef(isModalVisible);
  const notifyHidden = useEffectEvent(onHidden);

  useEffect(() => {
    if (wasModalVisible.current && !isModalVisible) notifyHidden();
    wasModalVisible.current = isModalVisible;
  }, [isModalVisible]);
}
