import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

import { Button } from '@/components/design-system';
import { useTheme } from '@/contexts/ThemeContext';
import {
  DATE_FORMAT,
  formatClockTime,
  formatDate,
  TIME_FORMAT,
  uses24HourClock,
} from '@/lib/format';

import type { DateTimePickerProps } from './types';

/** The system's compact picker on iOS, and a button that opens the system dialog on Android. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, onChange, minimumDate, maximumDate } = props;
  const { colors } = useTheme();
  const format = mode === 'date' ? DATE_FORMAT : TIME_FORMAT;
  const pickerProps = {
    mode,
    value: moment(value, format).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
    minuteInterval: 15 as const,
    onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format(format)),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={label}
      />
    );
  }

  const valueText = mode === 'date' ? formatDate(value) : formatClockTime(value);
  return (
    <Button
      variant="secondary"
      size="small"
      label={valueText}
      aria-label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() })}
    />
  );
}
