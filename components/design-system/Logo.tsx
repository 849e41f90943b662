import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

export function Logo({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={16} fill={`url(#${gradientId})`} />
        <Path
          d="M32 12a19 19 0 1 1-9.5 35.45L13 51l3.2-9.45A19 19 0 0 1 32 12z"
          fill={colors.onPrimary}
        />
        <Path
          d="M32 21v11l7 4.5"
          fill="none"
          stroke={colors.logoHands}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
