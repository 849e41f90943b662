import { useState } from 'react';

import { Button, Sheet, Text } from '@/components/design-system';
import { useVerifyAccountCode } from '@/hooks/useAccountChanges';
import {
  type Account,
  type CodeRequest,
  sendAccountCode,
  type SignInMethod,
} from '@/lib/api/generated';

import { CodeEntry } from './CodeEntry';
import { DestinationField } from './DestinationField';
import { METHOD_TEXTS } from './methods';
import { useDestinationForm } from './useDestinationForm';

interface VerificationStepsProps {
  method: SignInMethod;
  onClose: () => void;
  /** Called after `onClose`, with the updated account. */
  onVerified: (account: Account) => void;
}

function VerificationSteps({ method, onClose, onVerified }: VerificationStepsProps) {
  const verification = useVerifyAccountCode();
  const [target, setTarget] = useState<CodeRequest | null>(null);
  const sendCode = (body: CodeRequest) => sendAccountCode({ body });
  const form = useDestinationForm({ method, sendCode, onSent: setTarget });

  async function verifyCode(verifiedTarget: CodeRequest, code: string) {
    const account = await verification.mutateAsync({ ...verifiedTarget, code });
    onClose();
    onVerified(account);
  }

  if (target) {
    return (
      <CodeEntry
        target={target}
        verifyCode={(code) => verifyCode(target, code)}
        resendCode={() => sendCode(target)}
        onChangeDestination={() => setTarget(null)}
      />
    );
  }
  return (
    <>
      <Text color="secondary">{METHOD_TEXTS[method].hint} You can then sign in this way too.</Text>
      <DestinationField autoFocus form={form} />
      <Button label="Send me a code" isLoading={form.isSending} onPress={form.submit} />
    </>
  );
}

/** Adds or replaces the account's phone number or email address, verified by a code. */
export function VerifyDestinationSheet({
  title,
  isOpen,
  ...stepProps
}: VerificationStepsProps & { title: string; isOpen: boolean }) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={stepProps.onClose}>
      <VerificationSteps {...stepProps} />
    </Sheet>
  );
}
