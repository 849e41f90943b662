import { Linking } from 'react-native';

import { Icon, Row } from '@/components/design-system';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useRequireConnection } from '@/hooks/useConnection';
import { useDeviceCalendarEvent } from '@/hooks/useDeviceCalendar';
import type { RequestDetail } from '@/lib/api/generated';

export function CalendarRow({ request }: { request: RequestDetail }) {
  const { confirm, showError } = useFeedback();
  const requireConnection = useRequireConnection();
  const { writtenEvent, isPermissionDenied, isAdding, addEvent } = useDeviceCalendarEvent(request);

  function openCalendarFile() {
    if (!request.icsUrl || !requireConnection('get the calendar file')) return;
    Linking.openURL(request.icsUrl).catch(showError);
  }

  async function addToCalendar() {
    try {
      await addEvent();
    } catch {
      const isConfirmed = await confirm({
        title: 'We can’t add to your calendar',
        message: 'You can open the event as a calendar file and add it from there.',
        confirmLabel: 'Open calendar file',
        cancelLabel: 'Not now',
      });
      if (isConfirmed) openCalendarFile();
    }
  }

  if (writtenEvent) {
    return (
      <Row
        icon="calendar"
        iconTone="success"
        title="Added to your calendar"
        subtitle={writtenEvent.calendarName}
        trailing={<Icon name="check" color="success" />}
      />
    );
  }
  return (
    <Row
      icon="calendar"
      title="Add to calendar"
      subtitle={
        isPermissionDenied
          ? 'Calendar access is off, so this opens a calendar file'
          : 'We’ll keep it up to date'
      }
      disabled={isAdding}
      onPress={isPermissionDenied ? openCalendarFile : addToCalendar}
    />
  );
}
