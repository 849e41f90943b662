import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DateTile } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { addDays } from '@/lib/format';

import { StatusCard } from './StatusCard';

const TILE_COUNT = 4;
const WAVE_DURATION_MS = 600;
const WAVE_STAGGER_MS = 150;
const WAVE_HEIGHT = 10;

function WaveTile({ date, index }: { date: string; index: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const wave = withRepeat(withTiming(1, { duration: WAVE_DURATION_MS }), -1, true);
    progress.set(withDelay(index * WAVE_STAGGER_MS, wave));
  }, [progress, index]);
  const waveStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -WAVE_HEIGHT * progress.get() }],
  }));
  return (
    <Animated.View style={waveStyle}>
      <DateTile date={date} />
    </Animated.View>
  );
}

interface SearchingCardProps {
  rangeStart: string;
  rangeEnd: string;
  isStillWorking?: boolean;
}

export function SearchingCard({ rangeStart, rangeEnd, isStillWorking }: SearchingCardProps) {
  const dates = Array.from({ length: TILE_COUNT }, (_, index) => addDays(rangeStart, index));
  return (
    <StatusCard
      illustration={
        <View aria-hidden style={styles.tiles}>
          {dates
            .filter((date) => date <= rangeEnd)
            .map((date, index) => (
              <WaveTile key={date} date={date} index={index} />
            ))}
        </View>
      }
      title={isStillWorking ? 'Still working' : 'Finding times…'}
      message={
        isStillWorking
          ? 'This one is taking longer than usual. You can leave this screen while we keep looking.'
          : 'We’re checking when everyone is free and likes to meet.'
      }
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm, paddingTop: WAVE_HEIGHT },
});
