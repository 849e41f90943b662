import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SATELLITES = [
  { initial: 'S', colors: avatarColors[1], frame: { left: -22, top: 66, width: 42, height: 42 } },
  { initial: 'A', colors: avatarColors[3], frame: { right: -20, top: 4, width: 38, height: 38 } },
  { initial: 'L', colors: avatarColors[2], frame: { right: -12, top: 98, width: 32, height: 32 } },
];

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Surrounds the icon with three decorative avatars. */
  hasAvatars?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps) {
  const { icon, title, message, tone = 'primary', hasAvatars, action, children } = props;
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'primary' ? colors.illustration : tones[tone].tint;
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.circle, styles.illustration, { backgroundColor }]}>
        <Icon name={icon} size={52} color={tone} />
        {hasAvatars &&
          SATELLITES.map(({ initial, colors: { text, tint }, frame }) => (
            <View
              key={initial}
              style={[styles.circle, styles.satellite, frame, { backgroundColor: tint }]}
            >
              <Text variant="cardTitle" allowFontScaling={false} style={{ color: text }}>
                {initial}
              </Text>
            </View>
          ))}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ message, onRetry, title = 'That didn’t load' }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-triangle"
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingVertical: spacing.xxl },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  illustration: { width: 132, height: 132, marginTop: spacing.sm, marginBottom: spacing.gutter },
  satellite: { position: 'absolute' },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
