import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useChannels, useConnectSms, useDisconnectChannel } from '@/hooks/useChannels';
import { getErrorMessage } from '@/lib/api/errors';
import type { ChannelState, ChannelType } from '@/lib/api/generated';

/** The channels that the user has picked. A connected channel starts as selected. */
export function useChannelSelection(onSaved: () => void) {
  const { data: channels = [] } = useChannels();
  const connectSms = useConnectSms();
  const disconnectChannel = useDisconnectChannel();
  const [choices, setChoices] = useState<Partial<Record<ChannelType, boolean>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isSelected = ({ type, isConnected }: ChannelState) => choices[type] ?? isConnected;
  const availableChannels = channels.filter(({ isAvailable }) => isAvailable);
  // On a server with no channel at all, requiring one would lock every new user out.
  const isChoiceMissing = availableChannels.length > 0 && !availableChannels.some(isSelected);

  const saving = useMutation({
    // Connects first, because the server refuses to disconnect the last channel.
    async mutationFn() {
      const smsChannel = channels.find(({ type }) => type === 'sms');
      if (smsChannel && isSelected(smsChannel) && !smsChannel.isConnected) {
        await connectSms.mutateAsync();
      }
      for (const channel of channels) {
        if (channel.isConnected && !isSelected(channel)) {
          await disconnectChannel.mutateAsync(channel.type);
        }
      }
    },
    onSuccess: () => onSaved(),
  });
  const saveError = saving.error ? getErrorMessage(saving.error) : undefined;

  return {
    isSelected,
    isSaving: saving.isPending,
    error: isSubmitted && isChoiceMissing ? 'Pick at least one channel' : saveError,
    setSelected(type: ChannelType, isChosen: boolean) {
      setChoices((previous) => ({ ...previous, [type]: isChosen }));
      setIsSubmitted(false);
    },
    saveSelection() {
      setIsSubmitted(true);
      if (!isChoiceMissing) saving.mutate();
    },
  };
}
