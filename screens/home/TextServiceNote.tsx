import { useQuery } from '@tanstack/react-query';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getServiceInfoOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatPhoneNumber } from '@/lib/phone';

const EXAMPLE_TEXT = 'dinner with Sam this week 2h';

/** Shows how to start a request by SMS. Renders nothing if the service has no number. */
export function TextServiceNote() {
  const { colors } = useTheme();
  const { showToast } = useFeedback();
  const phoneNumber = useQuery(getServiceInfoOptions()).data?.phoneNumber;
  if (!phoneNumber) return null;

  function openMessages() {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(EXAMPLE_TEXT)}`).catch(
      () => showToast({ message: 'This device can’t send text messages.', tone: 'warning' }),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="secondary" selectable>
          Or text {formatPhoneNumber(phoneNumber)}
        </Text>
        <Button variant="link" label="Open Messages" onPress={openMessages} />
      </View>
      <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
        <Text color="onPrimary">{EXAMPLE_TEXT}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.hero,
    borderBottomRightRadius: spacing.xs,
  },
});
