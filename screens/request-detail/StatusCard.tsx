import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Card, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';

interface StatusCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The next steps. The first is the main one. */
  buttons?: (ButtonProps | false)[];
}

/** Explains a state of the request in which there are no options to show. */
export function StatusCard({ illustration, title, message, buttons = [] }: StatusCardProps) {
  const visibleButtons = buttons.filter((button) => button !== false);
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <View style={styles.illustration}>{illustration}</View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {visibleButtons.map((button, index) => (
        <Button key={button.label} variant={index === 0 ? 'primary' : 'tinted'} {...button} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  illustration: { marginBottom: spacing.md },
});
