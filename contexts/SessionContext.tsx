import createContextHook from '@nkzw/create-context-hook';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { formatCount } from '@/lib/format';
import { createSessionStore } from '@/lib/sessionStore';

import { useDeviceServices } from './DeviceServicesContext';
import { useFeedback } from './FeedbackContext';

function describeExpiry(unsentWriteCount: number): string {
  return unsentWriteCount > 0
    ? `Please sign in again to send your ${formatCount(unsentWriteCount, 'change')}.`
    : 'Please sign in again.';
}

export const [SessionProvider, useSession] = createContextHook(() => {
  const queryClient = useQueryClient();
  const services = useDeviceServices();
  const { showToast } = useFeedback();
  const [store] = useState(() =>
    createSessionStore({
      queryClient,
      services,
      onExpired: (unsentWriteCount) =>
        showToast({ message: describeExpiry(unsentWriteCount), tone: 'primary' }),
    }),
  );
  useEffect(() => store.start(), [store]);

  const state = useSyncExternalStore(store.subscribe, store.getState);
  const { signIn, signOut, endSession, expireSession } = store;
  return { ...state, signIn, signOut, endSession, expireSession };
});
