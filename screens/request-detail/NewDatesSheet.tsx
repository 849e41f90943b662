import { useState } from 'react';

import { Sheet, Text } from '@/components/design-system';
import { DateTimeRangeCard, FieldError } from '@/components/form';
import { getErrorMessage } from '@/lib/api/errors';
import type { RequestDetail } from '@/lib/api/generated';
import { addDays, getToday } from '@/lib/format';
import { MAX_RANGE_DAYS } from '@/lib/requestLimits';

import type { RequestActions } from './useRequestActions';

const DEFAULT_DAY_COUNT = 7;

interface NewDatesSheetProps {
  request: RequestDetail;
  actions: RequestActions;
  onClose: () => void;
}

const createRange = (rangeStart: string) => ({
  rangeStart,
  rangeEnd: addDays(rangeStart, DEFAULT_DAY_COUNT - 1),
});

/** Reopens a request whose own dates have passed. */
export function NewDatesSheet({ request, actions, onClose }: NewDatesSheetProps) {
  const today = getToday(request.timeZone);
  const [range, setRange] = useState(createRange(today));
  const [errorMessage, setErrorMessage] = useState<string>();
  const { rangeStart, rangeEnd } = range;

  async function reopenRequest() {
    try {
      await actions.submitChange({ type: 'reopen', body: range });
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet
      isOpen
      title="Find a new time"
      onClose={onClose}
      secondary={{ label: 'Cancel', onPress: onClose }}
      primary={{ label: 'Find times', isLoading: actions.isSubmitting, onPress: reopenRequest }}
    >
      <Text color="secondary">
        This plan’s dates have passed. Pick new ones, and we’ll ask everyone again.
      </Text>
      <DateTimeRangeCard
        mode="date"
        start={{
          label: 'From',
          value: rangeStart,
          minimumDate: today,
          onChange: (start) => setRange(createRange(start)),
        }}
        end={{
          label: 'To',
          value: rangeEnd,
          minimumDate: rangeStart,
          maximumDate: addDays(rangeStart, MAX_RANGE_DAYS - 1),
          onChange: (end) => setRange({ rangeStart, rangeEnd: end }),
        }}
      />
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
