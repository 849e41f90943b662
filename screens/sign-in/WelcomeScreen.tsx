import { StyleSheet, View } from 'react-native';

import { Logo, Screen, Skeleton, Text } from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { radii, sizes, spacing } from '@/constants/theme';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { zSignInMethod } from '@/lib/api/generated/zod.gen';

import { SignInForm } from './SignInForm';
import { WelcomeIllustration } from './WelcomeIllustration';

const NO_BREAK_SPACE = '\u00A0';
/** Keeps the field's error and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 116;

function FormSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.form}>
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <Skeleton height={52} radius={radii.control} />
      <Skeleton height={sizes.button} radius={radii.control} />
      <View style={styles.hintPlaceholder} />
    </View>
  );
}

export function WelcomeScreen() {
  const serviceQuery = useServiceInfo();
  const isFirstFetch = serviceQuery.isLoading && serviceQuery.failureCount === 0;
  // Without the server's list, both are offered: it refuses one that it lacks, with a message.
  const methods = serviceQuery.data?.signInMethods ?? zSignInMethod.options;

  return (
    <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
      <View style={styles.brand}>
        <Logo />
        <Text variant="heading">Whenabouts</Text>
      </View>
      <OfflineBanner message="You need a connection to sign in." />
      <View style={styles.introduction}>
        <WelcomeIllustration />
        <View style={styles.headline}>
          <Text role="heading" variant="display">
            Find a time that works{NO_BREAK_SPACE}for everyone
          </Text>
          <Text color="secondary">
            One text, and your friends don’t even need the app. Always free.
          </Text>
        </View>
      </View>
      <View style={styles.form}>
        {isFirstFetch ? <FormSkeleton /> : <SignInForm methods={methods} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.md,
  },
  headline: { gap: 10 },
  form: { gap: spacing.md },
  hintPlaceholder: { height: 18 },
});
