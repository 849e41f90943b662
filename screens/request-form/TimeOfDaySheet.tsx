import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, type IconName, Text } from '@/components/design-system';
import { DateTimeRangeCard, FieldError } from '@/components/form';
import type { TimeOfDayChoice } from '@/lib/api/generated';
import { zTimeOfDayChoice } from '@/lib/api/generated/zod.gen';
import { formatClockRange } from '@/lib/format';

import { FieldSheet, type FormSheetProps } from './FieldSheet';
import type { TimeSelection } from './formValues';
import { FIELD_LABELS, TIME_OF_DAY_LABELS } from './labels';

const DEFAULT_CUSTOM_TIMES = { earliestStartTime: '09:00', latestStartTime: '20:00' };
const FIRST_START_TIME = '00:00';
const LAST_START_TIME = '23:45';

const ICONS: Record<TimeOfDayChoice, IconName> = {
  automatic: 'zap',
  any: 'clock',
  morning: 'sunrise',
  midday: 'sun',
  afternoon: 'cloud',
  evening: 'sunset',
  custom: 'sliders',
};

function describeChoice(choice: TimeOfDayChoice): string {
  const describeStarts = (earliest: string, latest: string) =>
    `Times that start ${formatClockRange(earliest, latest)}.`;
  const descriptions: Record<TimeOfDayChoice, string> = {
    automatic: 'Breakfast means morning, lunch means midday, and dinner or drinks means evening.',
    any: 'Any time that fits your profile.',
    morning: describeStarts('06:00', '11:45'),
    midday: describeStarts('11:00', '13:30'),
    afternoon: describeStarts('12:00', '16:45'),
    evening: describeStarts('17:00', '22:00'),
    custom: 'For one exact start, set both to the same time.',
  };
  return descriptions[choice];
}

export function TimeOfDaySheet({ form, onClose }: FormSheetProps) {
  const { time } = form.values;

  function changeTime(changes: Partial<TimeSelection>) {
    form.setValues({ time: { ...time, ...changes } });
  }

  function selectChoice(timeOfDay: TimeOfDayChoice) {
    if (timeOfDay !== 'custom') {
      changeTime({ timeOfDay, earliestStartTime: null, latestStartTime: null });
    } else if (time.timeOfDay !== 'custom') {
      changeTime({ timeOfDay, ...DEFAULT_CUSTOM_TIMES });
    }
  }

  return (
    <FieldSheet title="What time of day?" onClose={onClose} onDone={() => changeTime({})}>
      <ChipGroup role="radiogroup" aria-label={FIELD_LABELS.time}>
        {zTimeOfDayChoice.options.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            icon={ICONS[choice]}
            label={TIME_OF_DAY_LABELS[choice]}
            isSelected={time.timeOfDay === choice}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ChipGroup>
      {time.timeOfDay === 'custom' && (
        <DateTimeRangeCard
          mode="time"
          start={{
            label: 'Earliest start',
            value: time.earliestStartTime ?? FIRST_START_TIME,
            onChange: (earliestStartTime) => changeTime({ earliestStartTime }),
          }}
          end={{
            label: 'Latest start',
            value: time.latestStartTime ?? LAST_START_TIME,
            onChange: (latestStartTime) => changeTime({ latestStartTime }),
          }}
        />
      )}
      <FieldError message={form.errors.time} />
      <Text variant="caption" color="muted" aria-live="polite" style={styles.description}>
        {describeChoice(time.timeOfDay)}
      </Text>
    </FieldSheet>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the chips stay in place when the description changes.
  description: { minHeight: 36 },
});
