import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design-system';

import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Lays out a label, a control, and its hint or error. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, isLabelHidden, hint, error, children } = props;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="secondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
