import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/design-system';
import { MessageBubble } from '@/components/MessageBubble';
import { spacing } from '@/constants/theme';
import { useOpenMessages } from '@/hooks/useOpenMessages';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { EXAMPLE_REQUEST_TEXT } from '@/lib/channels';
import { formatPhoneNumber } from '@/lib/phone';

/** Shows how to start a request by SMS. Renders nothing if the service has no number. */
export function TextServiceNote() {
  const openMessages = useOpenMessages();
  const phoneNumber = useServiceInfo().data?.phoneNumber;
  if (!phoneNumber) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="secondary" selectable>
          Or text {formatPhoneNumber(phoneNumber)}
        </Text>
        <Button
          variant="link"
          label="Open Messages"
          onPress={() => openMessages(phoneNumber, EXAMPLE_REQUEST_TEXT)}
        />
      </View>
      <MessageBubble text={EXAMPLE_REQUEST_TEXT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
