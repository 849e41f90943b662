import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Field, type FieldProps } from './Field';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel on iOS, so it belongs in a Sheet, and a dropdown on Android. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, color: colors.text };
  return (
    <Field {...fieldProps}>
      <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Picker
          aria-label={fieldProps.label}
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_value, index) => {
            const option = options[index];
            if (option) onChange(option.value);
          }}
          dropdownIconColor={colors.textMuted}
          itemStyle={[styles.wheelItem, colorStyle]}
          style={Platform.OS !== 'ios' && [styles.dropdown, colorStyle]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} style={colorStyle} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.sm, borderWidth: 1, borderRadius: radii.control },
  wheelItem: { fontFamily: fonts.medium, fontSize: 18 },
  dropdown: { minHeight: 52, borderWidth: 0, fontFamily: fonts.medium, fontSize: 16 },
});
