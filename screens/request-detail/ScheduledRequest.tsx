import { StyleSheet, View } from 'react-native';

import { Button, Row, RowGroup } from '@/components/design-system';
import { GoalProgressCard } from '@/components/GoalProgressCard';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { RequestDetail, SlotSummary } from '@/lib/api/generated';
import { formatLongDate, formatTimeRange, formatTimeZone, getDeviceTimeZone } from '@/lib/format';

import { CalendarRow } from './CalendarRow';
import { ScheduledHero } from './ScheduledHero';
import type { RequestActions } from './useRequestActions';

interface ScheduledRequestProps {
  request: RequestDetail;
  slot: SlotSummary;
  actions: RequestActions;
  isCelebrating: boolean;
  onEditDetails: () => void;
}

/** Omits `icsUrl`, which holds the viewer's personal token. */
function buildShareText({ title, location }: RequestDetail, { start, end }: SlotSummary): string {
  const time = `${formatTimeRange(start, end)} (${formatTimeZone(getDeviceTimeZone())} time)`;
  return [title, `${formatLongDate(start)}, ${time}`, location].filter(Boolean).join('\n');
}

export function ScheduledRequest(props: ScheduledRequestProps) {
  const { request, slot, actions, isCelebrating, onEditDetails } = props;
  const { share } = useDeviceServices();
  const { showError } = useFeedback();
  const { location, note, viewerAttends } = request;
  const canEdit = request.actions.includes('edit_details');
  const hasCalendarRow = viewerAttends && request.group === 'scheduled';
  const hasPlaceRow = Boolean(canEdit || location || note);
  const missingPlaceText = canEdit ? 'Add a place' : 'Note';

  return (
    <>
      <ScheduledHero {...{ request, slot, isCelebrating }} />
      {request.actions.includes('join') && (
        <Button
          label="I can make it"
          icon="user-plus"
          isLoading={actions.isSubmitting}
          onPress={actions.joinRequest}
        />
      )}
      {(hasCalendarRow || hasPlaceRow) && (
        <RowGroup>
          {hasCalendarRow && <CalendarRow request={request} />}
          {hasPlaceRow && (
            <Row
              icon={location || canEdit ? 'map-pin' : 'file-text'}
              title={location ?? missingPlaceText}
              subtitle={note ?? (location ? null : 'We’ll tell everyone where to go')}
              onPress={canEdit ? onEditDetails : undefined}
            />
          )}
        </RowGroup>
      )}
      {viewerAttends && <GoalProgressCard start={slot.start} />}
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          icon="share"
          label="Share"
          onPress={() => share.shareText(buildShareText(request, slot)).catch(showError)}
          style={styles.button}
        />
        <Button
          variant="tinted"
          icon="repeat"
          label="Plan again"
          onPress={actions.planAgain}
          style={styles.button}
        />
      </View>
      {request.actions.includes('decline') && (
        <Button
          variant="destructiveTinted"
          label="Drop out"
          isLoading={actions.isSubmitting}
          onPress={actions.declineRequest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
