import { useFeedback } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { formatCount } from '@/lib/format';

import { useQueueLength } from './useQueuedMutation';

/** Returns a function that signs out after a confirmation, which warns of unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { confirm } = useFeedback();
  const queueLength = useQueueLength();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        queueLength > 0
          ? `You’ll lose ${formatCount(queueLength, 'change')} that we couldn’t send yet.`
          : 'You can sign back in with a code at any time.',
      confirmLabel: 'Sign out',
      isDestructive: queueLength > 0,
    });
    if (isConfirmed) await signOut();
  };
}
