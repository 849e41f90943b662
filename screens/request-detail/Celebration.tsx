import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { darkTheme } from '@/constants/theme';
import { playSuccessHaptic } from '@/lib/haptics';

const PIECE_COUNT = 24;
const BURST_DURATION_MS = 1100;
const FALL_DISTANCE = 50;
/** The hero's gradient is dark in both color schemes. */
const PIECE_COLORS = Object.values(darkTheme.tones).map(({ text }) => text);

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 70 + (index % 5) * 20;
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  const burstStyle = useAnimatedStyle(() => {
    const value = progress.get();
    return {
      opacity: 1 - value ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance * value },
        { translateY: Math.sin(angle) * distance * value * 0.6 + FALL_DISTANCE * value ** 2 },
        { rotate: `${angle + value * 6}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor }, burstStyle]} />;
}

/** One burst of confetti from the center of its parent. Reduced motion leaves only the haptic. */
export function Celebration() {
  const progress = useSharedValue(0);
  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 5, borderRadius: 2 },
});
