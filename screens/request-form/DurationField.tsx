import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, SectionLabel } from '@/components/design-system';
import { createSteps, FieldError, Select } from '@/components/form';
import { spacing } from '@/constants/theme';
import { formatDuration, formatShortDuration } from '@/lib/format';
import {
  DURATION_STEP_MINUTES,
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
} from '@/lib/requestLimits';

import { FieldSheet, type FormSheetProps } from './FieldSheet';
import { FIELD_LABELS } from './labels';
import type { RequestFormModel } from './useRequestForm';

const PRESET_DURATIONS = [30, 60, 90, 120];
const DEFAULT_DURATION = 60;
const DURATION_OPTIONS = createSteps(
  MIN_DURATION_MINUTES,
  MAX_DURATION_MINUTES,
  DURATION_STEP_MINUTES,
).map((minutes) => ({ value: minutes, label: formatDuration(minutes) }));

interface DurationFieldProps {
  form: RequestFormModel;
  onOpenSheet: () => void;
}

export function DurationField({ form, onOpenSheet }: DurationFieldProps) {
  const { duration } = form.values;
  const isOther = duration !== null && !PRESET_DURATIONS.includes(duration);
  return (
    <View style={styles.field}>
      <SectionLabel label={FIELD_LABELS.duration} />
      <ChipGroup role="radiogroup" aria-label={FIELD_LABELS.duration}>
        {PRESET_DURATIONS.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatShortDuration(minutes)}
            isSelected={duration === minutes}
            onPress={() => form.setValues({ duration: minutes })}
          />
        ))}
        <Chip
          role="radio"
          label={isOther ? formatShortDuration(duration) : 'Other'}
          isSelected={isOther}
          onPress={onOpenSheet}
        />
      </ChipGroup>
      <FieldError message={form.errors.duration} />
    </View>
  );
}

export function DurationSheet({ form, onClose }: FormSheetProps) {
  const duration = form.values.duration ?? DEFAULT_DURATION;
  return (
    <FieldSheet title="How long?" onClose={onClose} onDone={() => form.setValues({ duration })}>
      <Select
        label="Length"
        isLabelHidden
        hint={`From ${formatDuration(MIN_DURATION_MINUTES)} to ${formatDuration(MAX_DURATION_MINUTES)}.`}
        options={DURATION_OPTIONS}
        value={duration}
        onChange={(minutes) => form.setValues({ duration: minutes })}
      />
    </FieldSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
