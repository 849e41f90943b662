import { Row, type RowProps, Text } from '@/components/design-system';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { CalendarConnectionResponse } from '@/lib/api/generated';
import { summarizeConnection } from '@/lib/calendars';

const CLOCK_INTERVAL_MS = 30_000;

interface ConnectionStatusRowProps extends Pick<RowProps, 'onPress' | 'hasChevron'> {
  connection: CalendarConnectionResponse;
}

/** The account's label and its sync status. */
export function ConnectionStatusRow({ connection, ...rowProps }: ConnectionStatusRowProps) {
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const isCompact = useIsCompactWidth();
  const { icon, tone, problem, detail } = summarizeConnection(connection, currentTime);
  return (
    <Row
      title={connection.accountLabel}
      icon={isCompact ? undefined : icon}
      iconTone={tone}
      subtitle={
        problem ? (
          <>
            <Text variant="captionStrong" color={tone}>
              {problem}
            </Text>
            {` · ${detail}`}
          </>
        ) : (
          detail
        )
      }
      {...rowProps}
    />
  );
}
