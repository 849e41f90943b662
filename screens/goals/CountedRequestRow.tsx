import { router } from 'expo-router';
import { memo } from 'react';

import { AvatarStack, DateTile, Row } from '@/components/design-system';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { CountedRequest } from '@/lib/api/generated';
import { formatDuration, moment } from '@/lib/format';

interface CountedRequestRowProps {
  request: CountedRequest;
  timeZone?: string;
  showsDuration: boolean;
}

export const CountedRequestRow = memo(function CountedRequestRow(props: CountedRequestRowProps) {
  const { request, timeZone, showsDuration } = props;
  const { id, title, start, end, people, attendeeCount } = request;
  const isLargeText = useIsLargeText();
  const maxAvatarCount = useIsCompactWidth() ? 2 : 4;
  return (
    <Row
      leading={<DateTile date={start} timeZone={timeZone} />}
      title={title}
      maxTitleLines={2}
      subtitle={showsDuration && formatDuration(moment(end).diff(start, 'minutes'))}
      trailing={
        !isLargeText && (
          <AvatarStack
            people={people}
            totalCount={attendeeCount}
            maxCount={maxAvatarCount}
            size={28}
          />
        )
      }
      hasChevron={false}
      onPress={() => router.push(`/requests/${id}`)}
    />
  );
});
