import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  IconButton,
  RowGroup,
  SectionLabel,
  Sheet,
  Text,
} from '@/components/design-system';
import { DateTimeField, ToggleRow } from '@/components/form';
import { spacing } from '@/constants/theme';
import type { AvailabilityWindow } from '@/lib/api/generated';
import {
  createNextRange,
  endsAfterMidnight,
  formatRange,
  formatWeekday,
  getDayRanges,
  replaceDayRanges,
  type TimeRange,
  WEEKDAYS,
} from '@/lib/availability';
import { formatClockTime } from '@/lib/format';
import { toggleItem } from '@/lib/lists';

import { DayTrack } from './DayTrack';

const AXIS_TIMES = ['06:00', '12:00', '18:00'];

interface RangeRowProps {
  range: TimeRange;
  rangeNumber: number;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
}

function RangeRow({ range, rangeNumber, onChange, onRemove }: RangeRowProps) {
  return (
    <View style={styles.range}>
      <View style={styles.rangeFields}>
        <View style={styles.pickers}>
          <DateTimeField
            mode="time"
            label={`Start of range ${rangeNumber}`}
            isLabelHidden
            value={range.start}
            onChange={(start) => onChange({ ...range, start })}
          />
          <Text color="muted">to</Text>
          <DateTimeField
            mode="time"
            label={`End of range ${rangeNumber}`}
            isLabelHidden
            value={range.end}
            onChange={(end) => onChange({ ...range, end })}
          />
        </View>
        {endsAfterMidnight(range) && (
          <Text variant="caption" color="accent" aria-live="polite">
            Ends the next day
          </Text>
        )}
      </View>
      <IconButton
        icon="x"
        color="muted"
        label={`Remove ${formatRange(range)}`}
        onPress={onRemove}
      />
    </View>
  );
}

interface DayRangesSheetProps {
  windows: AvailabilityWindow[];
  weekday: number;
  /** Receives the edited week, however the sheet is closed. */
  onClose: (windows: AvailabilityWindow[]) => void;
}

export function DayRangesSheet({ windows, weekday, onClose }: DayRangesSheetProps) {
  const [ranges, setRanges] = useState(() => getDayRanges(windows, weekday));
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);
  const editedWindows = replaceDayRanges(windows, [weekday, ...copyWeekdays], ranges);
  const dayName = formatWeekday(weekday);
  const closeSheet = () => onClose(editedWindows);
  const addRange = () => setRanges([...ranges, createNextRange(ranges)]);

  return (
    <Sheet
      isOpen
      title={dayName}
      onClose={closeSheet}
      primary={{ label: 'Done', onPress: closeSheet }}
    >
      <Card aria-hidden style={styles.preview}>
        <DayTrack windows={editedWindows} weekday={weekday} />
        <View style={styles.axis}>
          {AXIS_TIMES.map((time) => (
            <Text
              key={time}
              variant="badge"
              color="muted"
              allowFontScaling={false}
              style={styles.axisLabel}
            >
              {formatClockTime(time).replace(':00 ', ' ')}
            </Text>
          ))}
        </View>
      </Card>
      <RowGroup>
        <ToggleRow
          label={`Meet on ${dayName}s`}
          value={ranges.length > 0}
          onChange={(isEnabled) => (isEnabled ? addRange() : setRanges([]))}
        />
        {ranges.map((range, index) => (
          <RangeRow
            key={index}
            range={range}
            rangeNumber={index + 1}
            onChange={(edited) => setRanges(ranges.map((old, i) => (i === index ? edited : old)))}
            onRemove={() => setRanges(ranges.filter((_, i) => i !== index))}
          />
        ))}
        {ranges.length > 0 && (
          <Button variant="link" icon="plus" label="Add a time range" onPress={addRange} />
        )}
      </RowGroup>
      <SectionLabel label="Copy to other days" />
      <ChipGroup>
        {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
          <View key={day} style={styles.copyChip}>
            <Chip
              role="checkbox"
              label={formatWeekday(day, 'ddd')}
              aria-label={`Copy to ${formatWeekday(day)}`}
              isSelected={copyWeekdays.includes(day)}
              onPress={() => setCopyWeekdays(toggleItem(copyWeekdays, day))}
            />
          </View>
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingBottom: spacing.md },
  axis: { flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: '25%', textAlign: 'center' },
  range: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  copyChip: { flexGrow: 1, flexBasis: '30%' },
  rangeFields: { flex: 1, gap: spacing.xs },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
