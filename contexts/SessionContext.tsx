import createContextHook from '@nkzw/create-context-hook';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createSessionStore } from '@/lib/sessionStore';

import { useDeviceServices } from './DeviceServicesContext';
import { useFeedback } from './FeedbackContext';

export const [SessionProvider, useSession] = createContextHook(() => {
  const queryClient = useQueryClient();
  const services = useDeviceServices();
  const { showToast } = useFeedback();
  const [store] = useState(() =>
    createSessionStore({
      queryClient,
      services,
      onExpired: () => showToast({ message: 'Please sign in again.', tone: 'primary' }),
    }),
  );
  useEffect(() => store.start(), [store]);

  const state = useSyncExternalStore(store.subscribe, store.getState);
  const { signIn, signOut, endSession, expireSession } = store;
  return { ...state, signIn, signOut, endSession, expireSession };
});
