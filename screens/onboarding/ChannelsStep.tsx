import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectLabel } from '@/components/ConnectLabel';
import { Card, SelectableCard } from '@/components/design-system';
import { PrivacyNote } from '@/components/PrivacyNote';
import { ProviderSummary } from '@/components/ProviderSummary';
import { QueryContent } from '@/components/QueryContent';
import { VerifyDestinationSheet } from '@/components/verification';
import { useAccount } from '@/hooks/useAccount';
import { useChannelOAuth, useChannels } from '@/hooks/useChannels';
import type { ChannelState, ChannelType } from '@/lib/api/generated';
import { CHANNEL_DETAILS, CHANNEL_PRIVACY_NOTE, describeChannel } from '@/lib/channels';
import { formatPhoneNumber } from '@/lib/phone';

import { StepScreen } from './StepScreen';
import { useChannelSelection } from './useChannelSelection';
import type { StepNavigation } from './useOnboardingStep';

interface ChannelOptionProps {
  channel: ChannelState;
  isSelected: boolean;
  isConnecting: boolean;
  onToggle: () => void;
  onConnect: () => void;
}

/** A checkbox once the channel's handle is verified, and until then a button that connects it. */
function ChannelOption(props: ChannelOptionProps) {
  const { channel, isSelected, isConnecting, onToggle, onConnect } = props;
  const accountPhone = useAccount().data?.phone;
  const verifiedPhone = channel.type === 'sms' ? accountPhone : null;
  const details = CHANNEL_DETAILS[channel.type];
  const detail = describeChannel(channel);

  if (!channel.isAvailable) {
    return (
      <Card>
        <ProviderSummary {...details} detail={detail} isAvailable={false} />
      </Card>
    );
  }
  if (verifiedPhone || channel.isConnected) {
    return (
      <SelectableCard isSelected={isSelected} onPress={onToggle}>
        <ProviderSummary
          {...details}
          detail={
            verifiedPhone
              ? `${formatPhoneNumber(verifiedPhone)} · Verified`
              : `${detail} · Connected`
          }
          style={styles.selectableSummary}
        />
      </SelectableCard>
    );
  }
  return (
    <Card aria-label={`Connect ${details.name}`} onPress={onConnect}>
      <ProviderSummary
        {...details}
        detail={detail}
        trailing={<ConnectLabel isPending={isConnecting} />}
      />
    </Card>
  );
}

export function ChannelsStep({ navigation }: { navigation: StepNavigation }) {
  const channelsQuery = useChannels();
  const selection = useChannelSelection(navigation.showNextStep);
  const { connectProvider, pendingProvider } = useChannelOAuth();
  const [isVerifyingPhone, setIsVerifyingPhone] = useState(false);

  async function connectChannel(type: ChannelType) {
    if (type === 'sms') setIsVerifyingPhone(true);
    else if (await connectProvider(type)) selection.setSelected(type, true);
  }

  return (
    <StepScreen
      navigation={navigation}
      title="Where do you make plans?"
      subtitle="Message Whenabouts from any of these. Pick one, or all three."
      error={selection.error}
      primary={{
        label: 'Next',
        disabled: !channelsQuery.data || pendingProvider !== null,
        isLoading: selection.isSaving,
        onPress: selection.saveSelection,
      }}
    >
      <QueryContent query={channelsQuery}>
        {(channels) =>
          channels.map((channel) => (
            <ChannelOption
              key={channel.type}
              channel={channel}
              isSelected={selection.isSelected(channel)}
              isConnecting={pendingProvider === channel.type}
              onToggle={() => selection.setSelected(channel.type, !selection.isSelected(channel))}
              onConnect={() => connectChannel(channel.type)}
            />
          ))
        }
      </QueryContent>
      <PrivacyNote text={CHANNEL_PRIVACY_NOTE} />
      <VerifyDestinationSheet
        method="phone"
        title="Add your number"
        isOpen={isVerifyingPhone}
        onClose={() => setIsVerifyingPhone(false)}
        onVerified={() => selection.setSelected('sms', true)}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  // A SelectableCard has less vertical padding than a Card.
  selectableSummary: { paddingVertical: 4 },
});
