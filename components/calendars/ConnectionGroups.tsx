import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, RowGroup, SectionLabel, Text } from '@/components/design-system';
import { Toggle } from '@/components/form';
import { spacing } from '@/constants/theme';
import { useFeedback } from '@/contexts/FeedbackContext';
import { type useCalendarOAuth, useUpdateCalendarConnection } from '@/hooks/useCalendars';
import { useRequireConnection } from '@/hooks/useConnection';
import type { CalendarConnectionResponse } from '@/lib/api/generated';
import { zCalendarProviderType } from '@/lib/api/generated/zod.gen';
import { CALENDAR_PROVIDER_DETAILS } from '@/lib/calendars';

import { ConnectionSheet } from './ConnectionSheet';
import { ConnectionStatusRow } from './ConnectionStatusRow';

interface ConnectionProps {
  connection: CalendarConnectionResponse;
  onOpen: () => void;
}

function AuthorizedConnection({ connection, onOpen }: ConnectionProps) {
  const { showError } = useFeedback();
  const requireConnection = useRequireConnection();
  const update = useUpdateCalendarConnection(connection);

  function setIncluded(included: boolean) {
    if (requireConnection('change a calendar')) {
      update.mutate({ included }, { onError: (error) => showError(error) });
    }
  }

  return (
    <View style={styles.toggleRow}>
      <View style={styles.status}>
        <ConnectionStatusRow connection={connection} hasChevron={false} onPress={onOpen} />
      </View>
      <Toggle
        label={`Include ${connection.accountLabel}`}
        value={connection.included}
        onChange={setIncluded}
      />
    </View>
  );
}

interface RevokedConnectionProps extends ConnectionProps {
  isReconnecting: boolean;
  onReconnect: () => void;
}

function RevokedConnection(props: RevokedConnectionProps) {
  const { connection, onOpen, isReconnecting, onReconnect } = props;
  return (
    <View>
      <ConnectionStatusRow connection={connection} onPress={onOpen} />
      <View style={styles.reconnect}>
        <Text variant="caption" color="muted">
          Until you reconnect, we may suggest times that clash with this calendar.
        </Text>
        <Button
          variant="tinted"
          label="Reconnect"
          aria-label={`Reconnect ${connection.accountLabel}`}
          isLoading={isReconnecting}
          onPress={onReconnect}
        />
      </View>
    </View>
  );
}

interface ConnectionGroupsProps {
  connections: CalendarConnectionResponse[];
  oauth: ReturnType<typeof useCalendarOAuth>;
}

/** The connected accounts by provider. An account opens the sheet that manages it. */
export function ConnectionGroups({ connections, oauth }: ConnectionGroupsProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const [reconnectingId, setReconnectingId] = useState<string | null>(null);
  const openConnection = connections.find(({ id }) => id === openId);

  async function reconnectAccount({ id, provider }: CalendarConnectionResponse) {
    if (oauth.pendingProvider) return;
    setOpenId(null);
    setReconnectingId(id);
    await oauth.connectProvider(provider);
    setReconnectingId(null);
  }

  function renderConnection(connection: CalendarConnectionResponse) {
    const props = { connection, onOpen: () => setOpenId(connection.id) };
    return connection.status === 'needs_reauth' ? (
      <RevokedConnection
        key={connection.id}
        isReconnecting={reconnectingId === connection.id}
        onReconnect={() => reconnectAccount(connection)}
        {...props}
      />
    ) : (
      <AuthorizedConnection key={connection.id} {...props} />
    );
  }

  return (
    <>
      {zCalendarProviderType.options.map((provider) => {
        const group = connections.filter((connection) => connection.provider === provider);
        if (group.length === 0) return null;
        return (
          <Fragment key={provider}>
            <SectionLabel label={CALENDAR_PROVIDER_DETAILS[provider].name} />
            <RowGroup>{group.map(renderConnection)}</RowGroup>
          </Fragment>
        );
      })}
      {openConnection && (
        <ConnectionSheet
          connection={openConnection}
          onReconnect={() => reconnectAccount(openConnection)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggleRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  status: { flex: 1, marginRight: -spacing.sm },
  reconnect: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
