import { router } from 'expo-router';

import { AvatarStack, DateTile, Row, RowGroup, SectionLabel } from '@/components/design-system';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { GoalOverview } from '@/lib/api/generated';
import { formatDuration, moment } from '@/lib/format';

export function CountedRequests({ overview }: { overview: GoalOverview }) {
  const { requests, timeZone, current } = overview;
  const showsDurations = current.goal?.metric === 'hours';
  const isLargeText = useIsLargeText();
  const maxAvatarCount = useIsCompactWidth() ? 2 : 4;
  return (
    <>
      <SectionLabel label="Counted this month" />
      <RowGroup>
        {requests.map(({ id, title, start, end, people, attendeeCount }) => (
          <Row
            key={id}
            leading={<DateTile date={start} timeZone={timeZone} />}
            title={title}
            maxTitleLines={2}
            subtitle={showsDurations && formatDuration(moment(end).diff(start, 'minutes'))}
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
        ))}
        {requests.length === 0 && (
          <Row
            icon="plus"
            title="Make a plan"
            subtitle="It counts as soon as a time is chosen."
            onPress={() => router.push('/requests/new')}
          />
        )}
      </RowGroup>
    </>
  );
}
