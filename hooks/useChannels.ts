import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type ChannelState,
  type ChannelType,
  completeChannelAuthorization,
  connectSmsChannel,
  disconnectChannel,
  startChannelAuthorization,
} from '@/lib/api/generated';
import {
  listChannelsOptions,
  listChannelsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { CHANNEL_DETAILS } from '@/lib/channels';

import { useOAuth } from './useOAuth';

/** The state of every channel, connected or not. */
export function useChannels() {
  return useQuery(listChannelsOptions());
}

/** Every channel write responds with the state of all channels. */
function useCacheChannels() {
  const queryClient = useQueryClient();
  return ({ data }: { data: ChannelState[] }) => {
    queryClient.setQueryData(listChannelsQueryKey(), data);
  };
}

/** Connects the account's verified phone number. */
export function useConnectSms() {
  return useMutation({ mutationFn: () => connectSmsChannel(), onSuccess: useCacheChannels() });
}

export function useDisconnectChannel() {
  return useMutation({
    mutationFn: (channel: ChannelType) => disconnectChannel({ path: { channel } }),
    onSuccess: useCacheChannels(),
  });
}

/** Connects Slack or Discord. */
export function useChannelOAuth() {
  const cacheChannels = useCacheChannels();
  return useOAuth<ChannelType>({
    getName: (channel) => CHANNEL_DETAILS[channel].name,
    start: (channel, body) => startChannelAuthorization({ path: { channel }, body }),
    complete: async (channel, body) =>
      cacheChannels(await completeChannelAuthorization({ path: { channel }, body })),
  });
}
