import { StyleSheet, View } from 'react-native';

import { ConnectLabel } from '@/components/ConnectLabel';
import { Button, Card, Divider, IconCircle, Text } from '@/components/design-system';
import { MessageBubble } from '@/components/MessageBubble';
import { ProviderSummary } from '@/components/ProviderSummary';
import { spacing } from '@/constants/theme';
import { useOpenMessages } from '@/hooks/useOpenMessages';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import type { ChannelState, ChannelType } from '@/lib/api/generated';
import { CHANNEL_DETAILS, describeChannel, EXAMPLE_REQUEST_TEXT } from '@/lib/channels';
import { formatPhoneNumber } from '@/lib/phone';

function getInstruction(type: ChannelType, serviceNumber: string | null | undefined): string {
  switch (type) {
    case 'sms':
      return `To start a plan, text ${serviceNumber ? formatPhoneNumber(serviceNumber) : 'us'}:`;
    case 'slack':
      return 'To start a plan, message Whenabouts under Apps in Slack:';
    case 'discord':
      return 'To start a plan, send the Whenabouts bot a direct message:';
  }
}

interface ChannelCardProps {
  channel: ChannelState;
  isPending: boolean;
}

export function ConnectedChannelCard(props: ChannelCardProps & { onDisconnect: () => void }) {
  const { channel, isPending, onDisconnect } = props;
  const serviceNumber = useServiceInfo().data?.phoneNumber;
  const openMessages = useOpenMessages();
  const details = CHANNEL_DETAILS[channel.type];
  return (
    <Card style={styles.card}>
      <ProviderSummary
        {...details}
        detail={describeChannel(channel)}
        isAvailable={channel.isAvailable}
        trailing={channel.isAvailable && <IconCircle name="check" tone="success" size={28} />}
      />
      {channel.isAvailable && (
        <>
          <Divider />
          <Text variant="caption" color="secondary" selectable>
            {getInstruction(channel.type, serviceNumber)}
          </Text>
          <MessageBubble text={EXAMPLE_REQUEST_TEXT} />
        </>
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          label="Disconnect"
          aria-label={`Disconnect ${details.name}`}
          isLoading={isPending}
          onPress={onDisconnect}
          style={styles.action}
        />
        {channel.type === 'sms' && serviceNumber ? (
          <Button
            variant="tinted"
            size="small"
            label="Open Messages"
            onPress={() => openMessages(serviceNumber, EXAMPLE_REQUEST_TEXT)}
            style={styles.action}
          />
        ) : null}
      </View>
    </Card>
  );
}

export function DisconnectedChannelCard(props: ChannelCardProps & { onConnect: () => void }) {
  const { channel, isPending, onConnect } = props;
  const { isAvailable } = channel;
  const details = CHANNEL_DETAILS[channel.type];
  return (
    <Card {...(isAvailable && { 'aria-label': `Connect ${details.name}`, onPress: onConnect })}>
      <ProviderSummary
        {...details}
        detail={describeChannel(channel)}
        isAvailable={isAvailable}
        trailing={isAvailable && <ConnectLabel isPending={isPending} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
});
