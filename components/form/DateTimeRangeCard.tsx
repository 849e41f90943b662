import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/types';

import { DateTimeField } from './DateTimeField';

interface DateTimeRangeCardProps {
  mode: DateTimePickerProps['mode'];
  start: Omit<DateTimePickerProps, 'mode'>;
  end: Omit<DateTimePickerProps, 'mode'>;
}

/** The two pickers of a range of dates or times. */
export function DateTimeRangeCard({ mode, start, end }: DateTimeRangeCardProps) {
  return (
    <Card style={styles.card}>
      <DateTimeField mode={mode} {...start} />
      <Divider />
      <DateTimeField mode={mode} {...end} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
});
