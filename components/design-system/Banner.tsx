import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  /** Bold text before `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: BannerAction;
  /** Shown beside `action`. */
  secondaryAction?: BannerAction;
}

export function Banner(props: BannerProps) {
  const { message, title, tone = 'primary', icon, action, secondaryAction } = props;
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
        {action && (
          <View style={styles.actions}>
            <Button variant="link" {...action} />
            {secondaryAction && <Button variant="link" {...secondaryAction} />}
          </View>
        )}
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
