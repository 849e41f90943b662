import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Button, Text } from '@/components/design-system';
import { CodeField } from '@/components/form';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { CodeRequest } from '@/lib/api/generated';

import { formatCodeDestination, METHOD_TEXTS } from './methods';
import { type CodeActions, useCodeEntry } from './useCodeEntry';

interface CodeEntryProps extends CodeActions {
  target: CodeRequest;
  onChangeDestination: () => void;
}

function VerifyingStatus() {
  const { tones } = useTheme();
  return (
    <View style={styles.status}>
      <ActivityIndicator aria-hidden color={tones.primary.text} />
      <Text color="secondary" aria-live="polite">
        Checking your code…
      </Text>
    </View>
  );
}

/** Submits the code as soon as it is complete. */
export function CodeEntry({ target, onChangeDestination, ...actions }: CodeEntryProps) {
  const entry = useCodeEntry(actions);
  return (
    <>
      <Text color="secondary" style={styles.instruction}>
        Enter the 6-digit code we sent to{'\n'}
        <Text variant="bodyStrong">{formatCodeDestination(target)}</Text>
      </Text>
      <CodeField
        autoFocus
        value={entry.code}
        error={entry.error}
        onChange={entry.changeCode}
        onComplete={entry.submitCode}
      />
      {entry.canRetry && <Button label="Try again" onPress={() => entry.submitCode(entry.code)} />}
      {entry.isResent && <Banner tone="success" icon="check" message="We sent a new code." />}
      {entry.resendError ? <Banner tone="warning" message={entry.resendError} /> : null}
      {entry.isVerifying ? (
        <VerifyingStatus />
      ) : (
        <View style={styles.actions}>
          {entry.secondsUntilResend > 0 ? (
            <Text color="muted" style={styles.countdown}>
              Resend in 0:{String(entry.secondsUntilResend).padStart(2, '0')}
            </Text>
          ) : (
            <Button
              variant="link"
              label="Send a new code"
              isLoading={entry.isResending}
              onPress={entry.resendCode}
            />
          )}
          <Button
            variant="link"
            label={METHOD_TEXTS[target.method].changeLabel}
            onPress={onChangeDestination}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { marginBottom: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
