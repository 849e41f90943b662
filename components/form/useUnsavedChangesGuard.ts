import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useFeedback } from '@/contexts/FeedbackContext';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks for confirmation before the screen is removed while `hasChanges` is true.
 * Call `allowNavigation` before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): { allowNavigation: () => void } {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isNavigationAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave = isNavigationAllowed.current || (await confirm(DISCARD_DIALOG));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    allowNavigation() {
      isNavigationAllowed.current = true;
    },
  };
}
