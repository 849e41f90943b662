import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = radii.badge }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shapeStyle = { width, height, borderRadius: radius, backgroundColor: colors.subtle };
  return <Animated.View style={[shapeStyle, pulseStyle]} />;
}

/** The default loading state: `count` cards, each with a tile and two lines. */
export function SkeletonCards({ count = 3 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={48} height={52} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="80%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
