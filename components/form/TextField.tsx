import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName } from '@/components/design-system';
import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? tones.error.text : validBorderColor;
  return (
    <Field {...{ label, isLabelHidden, hint, error }}>
      <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
        {leading ?? (icon && <Icon name={icon} size={18} color="muted" />)}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
