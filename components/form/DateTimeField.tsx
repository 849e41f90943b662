import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { DateTimePickerProps } from '@/services/types';

import { Field } from './Field';

interface DateTimeFieldProps extends DateTimePickerProps {
  /** Shows the picker alone, and keeps `label` as its accessible name. */
  isLabelHidden?: boolean;
  error?: string;
}

/** A label beside the system's date or time picker. */
export function DateTimeField({ isLabelHidden, error, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  return (
    <Field label={pickerProps.label} isLabelHidden error={error}>
      <View style={styles.row}>
        {!isLabelHidden && (
          <Text aria-hidden variant="bodyStrong">
            {pickerProps.label}
          </Text>
        )}
        <DateTimePicker {...pickerProps} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
