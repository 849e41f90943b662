import { useState } from 'react';

import {
  Row,
  RowGroup,
  SectionLabel,
  SelectionIndicator,
  Touchable,
} from '@/components/design-system';
import { FieldError } from '@/components/form';
import { useUpdateCalendarConnection } from '@/hooks/useCalendars';
import { getErrorMessage } from '@/lib/api/errors';
import type { CalendarConnectionResponse } from '@/lib/api/generated';
import { playSelectionHaptic } from '@/lib/haptics';
import { toggleItem } from '@/lib/lists';

const LAST_CALENDAR_MESSAGE =
  'Keep at least one calendar. To ignore them all, switch this account off in the list.';

/** The account's calendars, of which the selected ones count as conflicts. */
export function CalendarChoices({ connection }: { connection: CalendarConnectionResponse }) {
  const update = useUpdateCalendarConnection(connection);
  const [error, setError] = useState<string>();

  function toggleCalendar(calendarId: string) {
    const calendarIds = toggleItem(connection.calendarIds, calendarId);
    if (calendarIds.length === 0) return setError(LAST_CALENDAR_MESSAGE);
    playSelectionHaptic();
    setError(undefined);
    update.mutate({ calendarIds }, { onError: (cause) => setError(getErrorMessage(cause)) });
  }

  return (
    <>
      <SectionLabel label="Check for conflicts" />
      <FieldError message={error} />
      <RowGroup>
        {connection.calendars.map(({ id, name }) => {
          const isSelected = connection.calendarIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => toggleCalendar(id)}
            >
              <Row title={name} trailing={<SelectionIndicator isSelected={isSelected} />} />
            </Touchable>
          );
        })}
      </RowGroup>
    </>
  );
}
