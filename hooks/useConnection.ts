import { onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useFeedback } from '@/contexts/FeedbackContext';

const subscribeToOnline = (listener: () => void) => onlineManager.subscribe(listener);

/** Whether the server is reachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

/**
 * Returns a check for actions that cannot be queued. While offline, the check returns false and
 * shows "You need a connection to <purpose>."
 */
export function useRequireConnection(): (purpose: string) => boolean {
  const { showToast } = useFeedback();
  return useCallback(
    (purpose) => {
      const isOnline = onlineManager.isOnline();
      if (!isOnline)
        showToast({ message: `You need a connection to ${purpose}.`, tone: 'warning' });
      return isOnline;
    },
    [showToast],
  );
}
