import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Chip, ChipGroup, SectionLabel, Text, Touchable } from '@/components/design-system';
import { FieldError } from '@/components/form';
import { sizes, spacing } from '@/constants/theme';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { AvailabilityWindow } from '@/lib/api/generated';
import {
  areWindowsEqual,
  formatRange,
  formatWeekday,
  getDayRanges,
  summarizeRanges,
  WEEKDAYS,
  WINDOW_PRESETS,
} from '@/lib/availability';
import { formatList } from '@/lib/format';

import { DayRangesSheet } from './DayRangesSheet';
import { DayTrack } from './DayTrack';

const DAY_LABEL_WIDTH = 36;
const SUMMARY_WIDTH = 98;
const MAX_FONT_SCALE = 1.4;

interface DayRowProps {
  windows: AvailabilityWindow[];
  weekday: number;
  onPress: () => void;
}

function DayRow({ windows, weekday, onPress }: DayRowProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const ranges = getDayRanges(windows, weekday);
  const summary = summarizeRanges(ranges);
  return (
    <Touchable
      aria-label={`${formatWeekday(weekday)}: ${formatList(ranges.map(formatRange)) || summary}`}
      onPress={onPress}
      style={styles.day}
    >
      <Text
        variant="bodyStrong"
        color={ranges.length > 0 ? 'default' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ width: DAY_LABEL_WIDTH * fontScale }}
      >
        {formatWeekday(weekday, 'ddd')}
      </Text>
      <View style={styles.track}>
        <DayTrack windows={windows} weekday={weekday} />
      </View>
      <Text
        variant="caption"
        color="muted"
        align="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ width: SUMMARY_WIDTH * fontScale }}
      >
        {summary}
      </Text>
    </Touchable>
  );
}

interface WeekEditorProps {
  value: AvailabilityWindow[];
  onChange: (windows: AvailabilityWindow[]) => void;
  error?: string;
}

/** The preset chips and the seven days. A day opens the sheet that edits its ranges. */
export function WeekEditor({ value, onChange, error }: WeekEditorProps) {
  const { showToast } = useFeedback();
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const selectedPreset = WINDOW_PRESETS.find(({ windows }) => areWindowsEqual(windows, value));

  function applyPreset({ label, windows }: (typeof WINDOW_PRESETS)[number]) {
    onChange(windows);
    if (selectedPreset || value.length === 0) return;
    showToast({
      message: `Your times were replaced with “${label}”.`,
      tone: 'primary',
      action: { label: 'Undo', onPress: () => onChange(value) },
    });
  }

  return (
    <View style={styles.editor}>
      <SectionLabel
        label="When you like to meet"
        trailing={
          <Text variant="caption" color="muted">
            Tap a day
          </Text>
        }
      />
      <ChipGroup role="radiogroup" aria-label="Presets">
        {WINDOW_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
      <Card style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <DayRow
            key={weekday}
            windows={value}
            weekday={weekday}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </Card>
      {editedWeekday !== null && (
        <DayRangesSheet
          windows={value}
          weekday={editedWeekday}
          onClose={(windows) => {
            if (!areWindowsEqual(windows, value)) onChange(windows);
            setEditedWeekday(null);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  week: { paddingHorizontal: 0, paddingVertical: 6 },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  track: { flex: 1 },
});
