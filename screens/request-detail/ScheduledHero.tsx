import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { AvatarStack, HeroCard, Text } from '@/components/design-system';
import { lightTheme, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RequestDetail, SlotSummary } from '@/lib/api/generated';
import { formatLongDate, formatTimeRange, toZonedMoment } from '@/lib/format';
import { appendTimeZone, formatPeopleCount, getFirstName } from '@/lib/requestFormat';

import { Celebration } from './Celebration';
import { formatNames, listUnreachedParticipants } from './participants';
import { MAX_LARGE_TITLE_LENGTH } from './RequestHeading';

/** "Saturday, March 13", with the year unless it is the current one */
function formatDateWithYear(instant: string): string {
  const year = toZonedMoment(instant).year();
  const date = formatLongDate(instant);
  return year === toZonedMoment(new Date()).year() ? date : `${date}, ${year}`;
}

function describeOutcome(request: RequestDetail): string {
  if (request.group === 'past') return `${formatPeopleCount(request.attendeeCount)} got together.`;
  if (request.viewerRole === 'invitee') {
    const attendance = request.viewerAttends ? 'You’re going.' : 'You’re not going.';
    return `${getFirstName(request.organizerName)} chose this time. ${attendance}`;
  }
  const unreached = listUnreachedParticipants(request);
  return unreached.length > 0
    ? `We couldn’t reach ${formatNames(unreached)}.`
    : 'We told everyone.';
}

interface ScheduledHeroProps {
  request: RequestDetail;
  slot: SlotSummary;
  isCelebrating: boolean;
}

export function ScheduledHero({ request, slot, isCelebrating }: ScheduledHeroProps) {
  const { colors } = useTheme();
  const { title, group, participants, timeZone } = request;
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.mark}>
        {isCelebrating && <Celebration />}
        <View style={[styles.circle, { backgroundColor: colors.onPrimary }]}>
          {/* The circle is white in both color schemes. */}
          <Feather aria-hidden name="check" size={30} color={lightTheme.tones.success.text} />
        </View>
      </View>
      <Text variant="label" color="onPrimary">
        {group === 'past' ? 'It happened' : 'It’s on'}
      </Text>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onPrimary"
        align="center"
      >
        {title}
      </Text>
      <View accessible style={styles.time}>
        <Text color="onPrimary" align="center" style={styles.timeText}>
          {formatDateWithYear(slot.start)}
        </Text>
        <Text color="onPrimary" align="center" style={styles.timeText}>
          {appendTimeZone(formatTimeRange(slot.start, slot.end), timeZone)}
        </Text>
      </View>
      <AvatarStack
        people={participants.filter(({ attends }) => attends)}
        size={38}
        maxCount={6}
        ringColor={colors.heroMiddle}
      />
      <Text variant="caption" color="onPrimary" align="center" style={styles.outcome}>
        {describeOutcome(request)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xl },
  mark: { marginBottom: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.pill,
  },
  time: { marginTop: spacing.xs, marginBottom: spacing.lg },
  timeText: { fontSize: 16 },
  outcome: { marginTop: spacing.sm, fontSize: 14 },
});
