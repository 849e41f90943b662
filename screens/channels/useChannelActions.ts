import { useState } from 'react';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useAccount } from '@/hooks/useAccount';
import {
  useChannelOAuth,
  useChannels,
  useConnectSms,
  useDisconnectChannel,
} from '@/hooks/useChannels';
import { useRequireConnection } from '@/hooks/useConnection';
import type { ChannelType } from '@/lib/api/generated';
import { CHANNEL_DETAILS } from '@/lib/channels';

export function useChannelActions() {
  const { confirm, showError, showToast } = useFeedback();
  const requireConnection = useRequireConnection();
  const accountPhone = useAccount().data?.phone;
  const { data: channels = [] } = useChannels();
  const oauth = useChannelOAuth();
  const smsConnection = useConnectSms();
  const disconnection = useDisconnectChannel();
  const [isVerifyingPhone, setIsVerifyingPhone] = useState(false);

  function announceConnection(type: ChannelType) {
    showToast({ message: `${CHANNEL_DETAILS[type].name} connected` });
  }

  function connectVerifiedPhone() {
    smsConnection.mutate(undefined, {
      onSuccess: () => announceConnection('sms'),
      onError: (error) => showError(error),
    });
  }

  async function connectChannel(type: ChannelType) {
    if (type !== 'sms') {
      if (await oauth.connectProvider(type)) announceConnection(type);
    } else if (requireConnection('connect your number')) {
      if (accountPhone) connectVerifiedPhone();
      else setIsVerifyingPhone(true);
    }
  }

  async function disconnectChannel(type: ChannelType) {
    const { name } = CHANNEL_DETAILS[type];
    const hasOtherChannel = channels.some(
      (channel) => channel.type !== type && channel.isConnected && channel.isAvailable,
    );
    if (!hasOtherChannel) {
      await confirm({
        title: 'Keep at least one channel',
        message: 'It’s how we reach you about your plans. Connect another one first.',
        confirmLabel: 'Got it',
        cancelLabel: null,
      });
      return;
    }
    if (!requireConnection('disconnect a channel')) return;
    const isConfirmed = await confirm({
      title: `Disconnect ${name}?`,
      message: 'We’ll send your invitations and updates to another connected channel instead.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    disconnection.mutate(type, {
      onSuccess: () => showToast({ message: `${name} disconnected` }),
      onError: (error) => showError(error),
    });
  }

  return {
    connectChannel,
    connectVerifiedPhone,
    disconnectChannel,
    isVerifyingPhone,
    closePhoneSheet: () => setIsVerifyingPhone(false),
    isPending: (type: ChannelType) =>
      oauth.pendingProvider === type ||
      (smsConnection.isPending && type === 'sms') ||
      (disconnection.isPending && disconnection.variables === type),
  };
}
