import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Screen } from '@/components/design-system';
import { useSession } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import type { Account } from '@/lib/api/generated';

import { AccountEffects } from './AccountEffects';
import { QueryPlaceholder } from './QueryContent';

const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const;

function getStage(account: Account | undefined) {
  if (!account) return 'signedOut';
  if (account.erasureDate) return 'deletionPending';
  return account.isOnboarded ? 'active' : 'onboarding';
}

/** A route outside the current stage redirects to the first route of that stage. */
export function RootNavigator() {
  const { status } = useSession();
  const accountQuery = useAccount();
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'signedIn' && !accountQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={accountQuery} />
      </Screen>
    );
  }

  const stage = getStage(status === 'signedIn' ? accountQuery.data : undefined);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === 'active'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="requests/[id]/index" />
          <Stack.Screen name="requests/[id]/edit" options={MODAL_OPTIONS} />
          <Stack.Screen name="requests/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="profiles/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="profiles/[id]" options={MODAL_OPTIONS} />
          <Stack.Screen name="goals/edit" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'deletionPending'}>
          <Stack.Screen name="deletion-pending" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="verify" />
        </Stack.Protected>
        <Stack.Protected guard={stage !== 'signedOut'}>
          <Stack.Screen name="oauth" options={{ animation: 'none' }} />
        </Stack.Protected>
      </Stack>
      {stage === 'active' && <AccountEffects />}
    </>
  );
}
