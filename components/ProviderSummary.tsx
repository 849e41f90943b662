import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconCircle, type IconName, Text } from '@/components/design-system';
import { spacing, type Tone } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

interface ProviderSummaryProps {
  name: string;
  icon: IconName;
  tone?: Tone;
  detail: string;
  isAvailable?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The icon, name and state of a channel or calendar provider, in a row. */
export function ProviderSummary(props: ProviderSummaryProps) {
  const { name, icon, tone, detail, isAvailable = true, trailing, style } = props;
  const iconSize = useIsCompactWidth() ? 36 : 48;
  return (
    <View style={[styles.row, style]}>
      <IconCircle name={icon} tone={isAvailable ? tone : 'neutral'} size={iconSize} />
      <View style={styles.text}>
        <Text variant="cardTitle" color={isAvailable ? 'default' : 'muted'}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {isAvailable ? detail : 'Unavailable right now'}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
