import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppBar, IconCircle, Screen, ScreenTitle, Text } from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { CodeEntry, METHOD_TEXTS } from '@/components/verification';
import { useSession } from '@/contexts/SessionContext';
import { type CodeRequest, sendSignInCode, verifySignInCode } from '@/lib/api/generated';
import { zCodeRequest } from '@/lib/api/generated/zod.gen';

/** Keeps the error and the resend action above the keyboard. */
const KEYBOARD_CLEARANCE = 100;

const returnToWelcome = () => router.dismissTo('/welcome');

export function VerifyScreen() {
  const { signIn } = useSession();
  // Lets the server accept the same code again when its response was lost.
  const [idempotencyKey] = useState(randomUUID);
  const { data: target } = zCodeRequest.safeParse(useLocalSearchParams());
  if (!target) return <Redirect href="/welcome" />;

  async function verifyCode(verifiedTarget: CodeRequest, code: string) {
    const body = { ...verifiedTarget, code, idempotencyKey };
    const { data: session } = await verifySignInCode({ body });
    await signIn(session);
  }

  const isEmail = target.method === 'email';
  return (
    <Screen
      header={<AppBar onLeadingPress={returnToWelcome} />}
      keyboardClearance={KEYBOARD_CLEARANCE}
    >
      <OfflineBanner message="You need a connection to sign in." />
      <IconCircle name={isEmail ? 'mail' : 'message-circle'} size={56} />
      <ScreenTitle title={METHOD_TEXTS[target.method].codeTitle} />
      <CodeEntry
        target={target}
        verifyCode={(code) => verifyCode(target, code)}
        resendCode={() => sendSignInCode({ body: target })}
        onChangeDestination={returnToWelcome}
      />
      {isEmail && (
        <Text variant="caption" color="muted">
          Nothing yet? Look in your spam folder.
        </Text>
      )}
    </Screen>
  );
}
