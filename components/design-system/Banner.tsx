import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  /** Bold text before `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'primary', icon, action }: BannerProps) {
  const { tones } = useTheme();
  const isAlert = tone === 'error' || tone === 'warning';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? (isAlert ? 'alert-circle' : 'info')} size={19} color={tone} />
      <View style={styles.content}>
        <Text color={tone} style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={tone} style={styles.text}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
