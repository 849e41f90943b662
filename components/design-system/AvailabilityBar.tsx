import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Disjoint participant counts: `free` excludes those who confirmed. */
interface AvailabilityBarProps {
  confirmed: number;
  free: number;
  pending: number;
  unavailable: number;
}

export function AvailabilityBar({ confirmed, free, pending, unavailable }: AvailabilityBarProps) {
  const { colors, tones } = useTheme();
  const repeatStyle = (length: number, style: ViewStyle) => Array.from({ length }, () => style);
  const segmentStyles = [
    ...repeatStyle(confirmed, { backgroundColor: tones.success.text }),
    ...repeatStyle(free, { backgroundColor: colors.successPale }),
    ...repeatStyle(pending, { backgroundColor: colors.border }),
    ...repeatStyle(unavailable, { borderColor: tones.error.text, borderWidth: 1.5 }),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`${confirmed} confirmed, ${free} free, ${pending} waiting, ${unavailable} can’t make it`}
      style={styles.bar}
    >
      {segmentStyles.map((segmentStyle, index) => (
        <View key={index} style={[styles.segment, segmentStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
