import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/form';
import { MAX_PROFILE_NAME_LENGTH, TimeZonePicker } from '@/components/profile';
import { sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { ProfileFormValues } from './ProfileEditor';

const LABEL = 'Profile name';
/** A longer name is set in smaller type, on a line of its own. */
const MAX_SHORT_NAME_LENGTH = 10;

/** The name as an editable title, beside the time zone. */
export function ProfileNameField({ control }: { control: Control<ProfileFormValues> }) {
  const { colors, tones } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const { field: timeZoneField } = useController({ control, name: 'timeZone' });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? tones.error.text : validBorderColor;

  return (
    <Field label={LABEL} isLabelHidden error={error?.message}>
      <View style={styles.row}>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          placeholder="Name it"
          placeholderTextColor={colors.textMuted}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_PROFILE_NAME_LENGTH}
          maxFontSizeMultiplier={1.5}
          autoCapitalize="words"
          enterKeyHint="done"
          style={[
            styles.input,
            value.length > MAX_SHORT_NAME_LENGTH && styles.longInput,
            { color: colors.text, borderColor },
          ]}
        />
        <TimeZonePicker value={timeZoneField.value} onChange={timeZoneField.onChange} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  input: {
    flexGrow: 1,
    width: 140,
    minHeight: sizes.touchTarget,
    padding: 0,
    borderBottomWidth: 1,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: typography.title.letterSpacing,
    // The bottom border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longInput: { width: '100%', fontSize: typography.heading.fontSize },
});
