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
import { COUNTRY_LIST_TITLE, CountryList } from './CountryPicker';
import { DestinationField } from './DestinationField';
import { METHOD_TEXTS } from './methods';
import { useDestinationForm } from './useDestinationForm';

interface VerificationStepsProps {
  title: string;
  method: SignInMethod;
  onClose: () => void;
  /** Called after `onClose`, with the updated account. */
  onVerified: (account: Account) => void;
}

function VerificationSteps({ title, method, onClose, onVerified }: VerificationStepsProps) {
  const verification = useVerifyAccountCode();
  const [target, setTarget] = useState<CodeRequest | null>(null);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const sendCode = (body: CodeRequest) => sendAccountCode({ body });
  const form = useDestinationForm({ method, sendCode, onSent: setTarget });

  async function verifyCode(verifiedTarget: CodeRequest, code: string) {
    const account = await verification.mutateAsync({ ...verifiedTarget, code });
    onClose();
    onVerified(account);
  }

  // Every step returns a Sheet at the root, so React keeps the same one open.
  if (isChoosingCountry) {
    const closeList = () => setIsChoosingCountry(false);
    return (
      <Sheet isOpen hasList title={COUNTRY_LIST_TITLE} onClose={closeList}>
        <CountryList form={form} onSelected={closeList} />
      </Sheet>
    );
  }
  if (target) {
    return (
      <Sheet isOpen title={title} onClose={onClose}>
        <CodeEntry
          target={target}
          verifyCode={(code) => verifyCode(target, code)}
          resendCode={() => sendCode(target)}
          onChangeDestination={() => setTarget(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text color="secondary">{METHOD_TEXTS[method].hint} You can then sign in this way too.</Text>
      <DestinationField autoFocus form={form} onCountryPress={() => setIsChoosingCountry(true)} />
      <Button label="Send me a code" isLoading={form.isSending} onPress={form.submit} />
    </Sheet>
  );
}

/** Adds or replaces the account's phone number or email address, verified by a code. */
export function VerifyDestinationSheet({
  isOpen,
  ...stepProps
}: VerificationStepsProps & { isOpen: boolean }) {
  return isOpen ? <VerificationSteps {...stepProps} /> : null;
}
