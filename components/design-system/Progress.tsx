import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { useTransitionValue } from './useTransitionValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressProps {
  /** From 0 to 1; larger values are drawn as 1. */
  progress: number;
  /** The text equivalent. */
  label: string;
  tone?: 'primary' | 'success';
}

function useProgress({ progress, label, tone }: ProgressProps) {
  const { colors, tones } = useTheme();
  const clampedProgress = Math.min(Math.max(progress || 0, 0), 1);
  return {
    fraction: useTransitionValue(clampedProgress, 0),
    fillColor: tone === 'success' ? tones.success.text : colors.progress,
    trackColor: colors.subtle,
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(clampedProgress * 100),
    } as const,
  };
}

interface ProgressRingProps extends ProgressProps {
  /** Shown in the center. */
  text: string;
  size?: number;
}

export function ProgressRing({ text, size = 52, ...props }: ProgressRingProps) {
  const { fraction, fillColor, trackColor, accessibilityProps } = useProgress(props);
  const strokeWidth = Math.round(size * 0.115);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  const fontSize = Math.min(20, size * 0.28, (size * 0.92) / text.length);
  return (
    <View style={[styles.ring, { width: size, height: size }]} {...accessibilityProps}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {props.progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={fillColor}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize }}>
        {text}
      </Text>
    </View>
  );
}

export function ProgressBar(props: ProgressProps) {
  const { fraction, fillColor, trackColor, accessibilityProps } = useProgress(props);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View style={[styles.bar, { backgroundColor: trackColor }]} {...accessibilityProps}>
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 8, borderRadius: radii.pill },
});
