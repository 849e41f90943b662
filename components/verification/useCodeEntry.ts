import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getErrorMessage, toApiError } from '@/lib/api/errors';
import { playSuccessHaptic } from '@/lib/haptics';

const RESEND_DELAY_SECONDS = 30;

export interface CodeActions {
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
}

/** The state of the step that asks for the code, which was sent just before it mounts. */
export function useCodeEntry({ verifyCode, resendCode }: CodeActions) {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => Date.now());
  const currentTime = useCurrentTime(500);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(enteredCode),
    onSuccess: () => playSuccessHaptic(),
    onError(error) {
      if (!toApiError(error).isTransient) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: () => resendCode(),
    onSuccess() {
      setSentAt(Date.now());
      setCode('');
      verification.reset();
    },
  });

  const error = verification.error && toApiError(verification.error);
  const elapsedSeconds = Math.floor(Math.max(currentTime - sentAt, 0) / 1000);
  const isVerifying = verification.isPending || verification.isSuccess;

  return {
    code,
    isVerifying,
    error: error ? getErrorMessage(error) : undefined,
    /** Whether `code` was not checked, and can be submitted again. */
    canRetry: error?.isTransient ?? false,
    secondsUntilResend:
      error?.code === 'code_expired' ? 0 : Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0),
    isResending: resending.isPending,
    isResent: resending.isSuccess && verification.isIdle,
    resendError: resending.error ? getErrorMessage(resending.error) : undefined,
    resendCode: () => resending.mutate(),
    changeCode(editedCode: string) {
      if (isVerifying) return;
      setCode(editedCode);
      verification.reset();
    },
    submitCode(completeCode: string) {
      if (!isVerifying) verification.mutate(completeCode);
    },
  };
}
