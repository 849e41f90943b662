import { router } from 'expo-router';

import { Banner } from '@/components/design-system';
import { useCalendarConnections } from '@/hooks/useCalendars';
import { formatList } from '@/lib/format';

/** Renders nothing unless an included calendar needs to be authorized again. */
export function CalendarReconnectBanner() {
  const { data: connections = [] } = useCalendarConnections();
  const accountLabels = connections
    .filter(({ status, included }) => included && status === 'needs_reauth')
    .map(({ accountLabel }) => accountLabel);
  if (accountLabels.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar"
      title="Reconnect needed."
      message={`We can’t check ${formatList(accountLabels)} for conflicts.`}
      action={{
        label: 'Open Calendars',
        onPress: () => router.navigate('/settings/calendars', { withAnchor: true }),
      }}
    />
  );
}
