import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  ConfirmDialog,
  type ConfirmOptions,
  Toast,
  type ToastOptions,
} from '@/components/design-system';
import { getErrorMessage } from '@/lib/api/errors';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;

interface Feedback {
  showToast(options: ToastOptions): void;
  /** Shows the user-facing message of `error` as a toast. */
  showError(error: unknown): void;
  /** Resolves to true if the user confirms. Concurrent dialogs are shown in turn. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}

interface PendingDialog extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor');
  return feedback;
}

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [dialogs, setDialogs] = useState<PendingDialog[]>([]);
  const [dialog] = dialogs;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action || toast.tone === 'error';
    const duration = isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'error' }),
      confirm: (options) =>
        new Promise((resolve) => setDialogs((pending) => [...pending, { ...options, resolve }])),
    }),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setDialogs((pending) => pending.filter((candidate) => candidate !== dialog));
    dialog?.resolve(isConfirmed);
  }

  function runToastAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog && <ConfirmDialog {...dialog} onResult={closeDialog} />}
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          action={toast.action && { ...toast.action, onPress: runToastAction }}
        />
      )}
    </FeedbackContext>
  );
}
