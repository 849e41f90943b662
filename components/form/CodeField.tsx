import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Field } from './Field';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit completes the code. */
  onComplete?: (code: string) => void;
  label?: string;
  error?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Six boxes over one invisible input, so that paste and one-time-code autofill work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  label = '6-digit code',
  error,
  ...inputProps
}: CodeFieldProps) {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  function getBorderColor(index: number): string {
    if (error) return tones.error.text;
    const isActive = isFocused && index === Math.min(value.length, CODE_LENGTH - 1);
    return isActive ? colors.primary : colors.border;
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.card, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  // iOS stops delivering touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, fontSize: 16 },
});
