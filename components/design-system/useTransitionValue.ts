import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

/** A shared value that eases to `target`, or jumps to it under the reduced-motion setting. */
export function useTransitionValue(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durations.normal, easing: Easing.out(Easing.cubic) }));
  }, [value, target]);
  return value;
}
