import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { AvailabilityWindow } from '@/lib/api/generated';
import { getDaySegments, MINUTES_PER_DAY } from '@/lib/availability';

interface DayTrackProps {
  windows: AvailabilityWindow[];
  weekday: number;
  /** Runs from top to bottom, and not from left to right. */
  isVertical?: boolean;
}

function toPercentage(minutes: number) {
  return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

/** One day from midnight to midnight, with its windows filled. Decorative. */
export function DayTrack({ windows, weekday, isVertical }: DayTrackProps) {
  const { colors } = useTheme();
  const trackStyle = isVertical ? styles.verticalTrack : styles.horizontalTrack;
  return (
    <View aria-hidden style={[trackStyle, { backgroundColor: colors.subtle }]}>
      {getDaySegments(windows, weekday).map(({ start, end }, index) => {
        const offset = toPercentage(start);
        const length = toPercentage(end - start);
        const frameStyle = isVertical
          ? [styles.verticalSegment, { top: offset, height: length }]
          : [styles.horizontalSegment, { left: offset, width: length }];
        return <View key={index} style={[frameStyle, { backgroundColor: colors.primary }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontalTrack: { height: 14, borderRadius: radii.pill, overflow: 'hidden' },
  horizontalSegment: { position: 'absolute', height: '100%', minWidth: 4, borderRadius: 7 },
  verticalTrack: { height: 72, borderRadius: radii.badge, overflow: 'hidden' },
  verticalSegment: { position: 'absolute', width: '100%', minHeight: 3, borderRadius: 5 },
});
