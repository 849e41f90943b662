import { AppBar, Screen, ScreenTitle, SectionLabel } from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PrivacyNote } from '@/components/PrivacyNote';
import { QueryContent } from '@/components/QueryContent';
import { VerifyDestinationSheet } from '@/components/verification';
import { useChannels } from '@/hooks/useChannels';
import type { ChannelState } from '@/lib/api/generated';
import { CHANNEL_PRIVACY_NOTE } from '@/lib/channels';

import { ConnectedChannelCard, DisconnectedChannelCard } from './ChannelCard';
import { useChannelActions } from './useChannelActions';

export function ChannelsScreen() {
  const channelsQuery = useChannels();
  const actions = useChannelActions();

  function renderChannels(channels: ChannelState[]) {
    const connectedChannels = channels.filter(({ isConnected }) => isConnected);
    const otherChannels = channels.filter(({ isConnected }) => !isConnected);
    return (
      <>
        {connectedChannels.length > 0 && <SectionLabel label="Connected" />}
        {connectedChannels.map((channel) => (
          <ConnectedChannelCard
            key={channel.type}
            channel={channel}
            isPending={actions.isPending(channel.type)}
            onDisconnect={() => actions.disconnectChannel(channel.type)}
          />
        ))}
        {otherChannels.length > 0 && <SectionLabel label="Not connected" />}
        {otherChannels.map((channel) => (
          <DisconnectedChannelCard
            key={channel.type}
            channel={channel}
            isPending={actions.isPending(channel.type)}
            onConnect={() => actions.connectChannel(channel.type)}
          />
        ))}
        <PrivacyNote text={CHANNEL_PRIVACY_NOTE} />
      </>
    );
  }

  return (
    <Screen header={<AppBar />} onRefresh={channelsQuery.refetch}>
      <ScreenTitle title="Channels" subtitle="Where you can start plans and hear about them." />
      <OfflineBanner message="You need a connection to change your channels." />
      <QueryContent query={channelsQuery}>{renderChannels}</QueryContent>
      <VerifyDestinationSheet
        method="phone"
        title="Add your number"
        isOpen={actions.isVerifyingPhone}
        onClose={actions.closePhoneSheet}
        onVerified={actions.connectVerifiedPhone}
      />
    </Screen>
  );
}
