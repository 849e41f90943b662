import { useState } from 'react';

import { CalendarProviderCards, ConnectionGroups } from '@/components/calendars';
import {
  AppBar,
  Banner,
  type ButtonProps,
  EmptyState,
  Footer,
  Screen,
  ScreenTitle,
  Sheet,
  Text,
} from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryContent } from '@/components/QueryContent';
import { useCalendarConnections, useCalendarOAuth } from '@/hooks/useCalendars';
import { useRequireConnection } from '@/hooks/useConnection';
import type { CalendarProviderType } from '@/lib/api/generated';
import { CALENDAR_PRIVACY_NOTE } from '@/lib/calendars';

export function CalendarsScreen() {
  const connectionsQuery = useCalendarConnections();
  const oauth = useCalendarOAuth();
  const requireConnection = useRequireConnection();
  const [isChoosingProvider, setIsChoosingProvider] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  async function addCalendar(provider: CalendarProviderType) {
    setIsChoosingProvider(false);
    setIsAdding(true);
    await oauth.connectProvider(provider);
    setIsAdding(false);
  }

  const addButton: ButtonProps = {
    label: 'Add calendar',
    icon: 'plus',
    isLoading: isAdding,
    onPress: () => setIsChoosingProvider(requireConnection('add a calendar')),
  };

  return (
    <Screen
      header={<AppBar />}
      footer={connectionsQuery.data?.length ? <Footer isPlain primary={addButton} /> : null}
      onRefresh={connectionsQuery.refetch}
    >
      <ScreenTitle title="Calendars" />
      <OfflineBanner message="You need a connection to change your calendars." />
      <Banner icon="eye-off" message={CALENDAR_PRIVACY_NOTE} />
      <QueryContent query={connectionsQuery}>
        {(connections) =>
          connections.length === 0 ? (
            <EmptyState
              icon="calendar"
              title="No calendars yet"
              message="Add Google or Outlook, and we’ll only suggest times when you’re really free."
              action={addButton}
            />
          ) : (
            <>
              <ConnectionGroups connections={connections} oauth={oauth} />
              <Text variant="caption" color="muted">
                Tap an account to pick calendars, sync or remove it.
              </Text>
            </>
          )
        }
      </QueryContent>
      <Sheet
        title="Add calendar"
        isOpen={isChoosingProvider}
        onClose={() => setIsChoosingProvider(false)}
      >
        <CalendarProviderCards pendingProvider={oauth.pendingProvider} onSelect={addCalendar} />
      </Sheet>
    </Screen>
  );
}
