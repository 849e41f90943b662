import { Chip, ChipGroup, SectionLabel, Text } from '@/components/design-system';
import { DateTimeRangeCard, FieldError } from '@/components/form';
import { formatWeekday, WEEKDAYS } from '@/lib/availability';
import { addDays, formatCount } from '@/lib/format';
import { toggleItem } from '@/lib/lists';
import { MAX_RANGE_DAYS } from '@/lib/requestLimits';

import { FieldSheet, type FormSheetProps } from './FieldSheet';
import type { DateSelection } from './formValues';
import { listQuickRanges } from './quickRanges';
import { countDays } from './validation';

const DEFAULT_DAY_COUNT = 7;

function toggleWeekday(weekdays: number[] | null, weekday: number): number[] | null {
  const selection = toggleItem(weekdays ?? [], weekday).sort();
  return selection.length > 0 ? selection : null;
}

export function DatesSheet({ form, onClose }: FormSheetProps) {
  const { today, values, errors } = form;
  const dates = values.dates ?? {
    rangeStart: today,
    rangeEnd: addDays(today, DEFAULT_DAY_COUNT - 1),
    weekdays: null,
  };
  const { rangeStart, rangeEnd, weekdays } = dates;
  const error = values.dates ? errors.dates : undefined;

  function changeDates(changes: Partial<DateSelection>) {
    form.setValues({ dates: { ...dates, ...changes } });
  }

  /** A start after the end moves the whole range. */
  function changeStart(start: string) {
    const end = start > rangeEnd ? addDays(start, Math.max(countDays(dates) - 1, 0)) : rangeEnd;
    changeDates({ rangeStart: start, rangeEnd: end });
  }

  return (
    <FieldSheet title="When could it be?" onClose={onClose} onDone={() => changeDates({})}>
      <ChipGroup role="radiogroup" aria-label="Quick ranges">
        {listQuickRanges(today).map(({ label, ...range }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={range.rangeStart === rangeStart && range.rangeEnd === rangeEnd}
            onPress={() => changeDates(range)}
          />
        ))}
      </ChipGroup>
      <DateTimeRangeCard
        mode="date"
        start={{
          label: 'From',
          value: rangeStart,
          minimumDate: rangeStart < today ? rangeStart : today,
          onChange: changeStart,
        }}
        end={{
          label: 'To',
          value: rangeEnd,
          minimumDate: rangeStart,
          onChange: (end) => changeDates({ rangeEnd: end }),
        }}
      />
      <FieldError message={error} />
      {!error && (
        <Text variant="caption" color="muted">
          {formatCount(countDays(dates), 'day')}. We can look at up to {MAX_RANGE_DAYS}.
        </Text>
      )}
      <SectionLabel label="Which days" />
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Any day"
          isSelected={weekdays === null}
          onPress={() => changeDates({ weekdays: null })}
        />
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'ddd')}
            aria-label={formatWeekday(weekday)}
            isSelected={weekdays?.includes(weekday)}
            onPress={() => changeDates({ weekdays: toggleWeekday(weekdays, weekday) })}
          />
        ))}
      </ChipGroup>
    </FieldSheet>
  );
}
