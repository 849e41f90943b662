import { useState } from 'react';

import { Banner, RowGroup, Sheet } from '@/components/design-system';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useRemoveCalendarConnection, useSyncCalendarConnection } from '@/hooks/useCalendars';
import { getErrorMessage } from '@/lib/api/errors';
import type { CalendarConnectionResponse } from '@/lib/api/generated';
import { CALENDAR_PROVIDER_DETAILS } from '@/lib/calendars';

import { CalendarChoices } from './CalendarChoices';
import { ConnectionStatusRow } from './ConnectionStatusRow';

interface ConnectionSheetProps {
  connection: CalendarConnectionResponse;
  onReconnect: () => void;
  onClose: () => void;
}

export function ConnectionSheet({ connection, onReconnect, onClose }: ConnectionSheetProps) {
  const { confirm, showToast } = useFeedback();
  const sync = useSyncCalendarConnection(connection.id);
  const removal = useRemoveCalendarConnection(connection.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const providerName = CALENDAR_PROVIDER_DETAILS[connection.provider].name;
  const needsReauth = connection.status === 'needs_reauth';
  const isSyncing = sync.isPending || connection.status === 'syncing';
  const error = removal.error ?? sync.error;

  function syncConnection() {
    removal.reset();
    sync.mutate();
  }

  async function removeConnection() {
    setIsConfirming(true);
    const isConfirmed = await confirm({
      title: 'Remove this calendar?',
      message: `We’ll erase the busy times of ${connection.accountLabel} and stop checking it for conflicts. Your events stay as they are.`,
      confirmLabel: 'Remove calendar',
      isDestructive: true,
    });
    setIsConfirming(false);
    if (!isConfirmed) return;
    // A callback of `mutate` would be dropped, because the removal unmounts this sheet.
    const isRemoved = await removal.mutateAsync().then(
      () => true,
      () => false,
    );
    if (!isRemoved) return;
    onClose();
    showToast({ message: `Removed ${connection.accountLabel}` });
  }

  const syncButton = {
    label: isSyncing ? 'Syncing…' : 'Sync now',
    icon: 'refresh-cw',
    isLoading: isSyncing,
    onPress: syncConnection,
  } as const;
  return (
    <Sheet
      isOpen={!isConfirming}
      title={`${providerName} account`}
      onClose={onClose}
      primary={needsReauth ? { label: 'Reconnect', onPress: onReconnect } : syncButton}
      secondary={{
        label: 'Remove',
        variant: 'destructiveTinted',
        isLoading: removal.isPending,
        onPress: removeConnection,
      }}
    >
      <RowGroup>
        <ConnectionStatusRow connection={connection} />
      </RowGroup>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {connection.lastSyncFailed && (
        <Banner
          tone="warning"
          message={`We couldn’t reach ${providerName}. We’ll keep trying, and use the busy times we have until then.`}
        />
      )}
      {needsReauth ? (
        <Banner
          tone="error"
          message={`${providerName} no longer lets us see when you’re busy. Reconnect with this same account to fix it.`}
        />
      ) : (
        <CalendarChoices connection={connection} />
      )}
    </Sheet>
  );
}
