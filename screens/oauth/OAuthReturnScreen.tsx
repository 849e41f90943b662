import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { Screen, SkeletonCards } from '@/components/design-system';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarOAuth } from '@/hooks/useCalendars';
import { useChannelOAuth } from '@/hooks/useChannels';
import { zCalendarProviderType, zChannelType } from '@/lib/api/generated/zod.gen';
import { clearPendingProvider, loadPendingProvider, OAUTH_MUTATION_KEY } from '@/lib/oauth';

/**
 * Android also delivers the auth browser's return URL as a deep link. This screen completes the
 * authorization if no `useOAuth` is waiting for it, which is the case after the process was ended.
 */
export function OAuthReturnScreen() {
  const queryClient = useQueryClient();
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>());
  const isOnboarded = useAccount().data?.isOnboarded;
  const calendarOAuth = useCalendarOAuth();
  const channelOAuth = useChannelOAuth();
  const { showError, showToast } = useFeedback();

  async function completeInterruptedAuthorization() {
    if (queryClient.isMutating({ mutationKey: OAUTH_MUTATION_KEY }) > 0) return;
    const provider = await loadPendingProvider();
    if (!provider) return;
    await clearPendingProvider();

    const { data: channel } = zChannelType.safeParse(provider);
    if (channel) await channelOAuth.completeAuthorization(channel, query);
    else await calendarOAuth.completeAuthorization(zCalendarProviderType.parse(provider), query);
    showToast({ message: 'Your account is connected' });
  }

  const handleReturn = useEffectEvent(async () => {
    await completeInterruptedAuthorization().catch(showError);
    if (router.canGoBack()) router.back();
    else router.replace(isOnboarded ? '/' : '/onboarding');
  });
  useEffect(() => void handleReturn(), []);

  return (
    <Screen>
      <SkeletonCards />
    </Screen>
  );
}
