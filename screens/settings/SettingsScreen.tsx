import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Card,
  Icon,
  Logo,
  Row,
  RowGroup,
  Screen,
  ScreenTitle,
  SectionLabel,
  Text,
} from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { spacing } from '@/constants/theme';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarConnections } from '@/hooks/useCalendars';
import { useChannels } from '@/hooks/useChannels';
import { useHolidayRegionName } from '@/hooks/useHolidayRegions';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useSignOut } from '@/hooks/useSignOut';
import { CHANNEL_DETAILS } from '@/lib/channels';
import { formatPhoneNumber } from '@/lib/phone';

function AccountCard() {
  const { data: account } = useAccount();
  if (!account) return null;
  const { id, displayName, photoPath, phone, email } = account;
  return (
    <Card onPress={() => router.push('/settings/account')} style={styles.account}>
      <Avatar id={id} name={displayName} photoPath={photoPath} size={56} />
      <View style={styles.accountText}>
        <Text variant="cardTitle" numberOfLines={2} style={styles.accountName}>
          {displayName || 'Add your name'}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {phone ? formatPhoneNumber(phone) : email}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

function ChannelsRow() {
  const channelNames = useChannels()
    .data?.filter((channel) => channel.isConnected)
    .map((channel) => CHANNEL_DETAILS[channel.type].name);
  return (
    <Row
      icon="message-circle"
      iconTone="success"
      title="Channels"
      subtitle={channelNames?.join(', ') || 'Where you make plans'}
      onPress={() => router.push('/settings/channels')}
    />
  );
}

function CalendarsRow() {
  const { data: connections } = useCalendarConnections();
  const isCompact = useIsCompactWidth();
  const needsReconnect = connections?.some(({ status }) => status === 'needs_reauth');
  const countText = connections
    ? `${connections.length || 'None'} connected`
    : 'Google and Outlook';
  const reconnectText = (
    <Text variant="captionStrong" color="error">
      Reconnect needed
    </Text>
  );
  return (
    <Row
      icon="calendar"
      title="Calendars"
      subtitle={needsReconnect && isCompact ? reconnectText : countText}
      trailing={needsReconnect && !isCompact && <Badge label="Reconnect" tone="error" />}
      onPress={() => router.push('/settings/calendars')}
    />
  );
}

function NotificationsRow() {
  const { canNotify, permission } = useNotificationSettings();
  const offText = permission === 'denied' ? 'Off in your phone’s settings' : 'Off';
  return (
    <Row
      icon="bell"
      iconTone="warning"
      title="Notifications"
      subtitle={canNotify ? 'On' : offText}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}

function HolidayRegionRow() {
  const regionName = useHolidayRegionName();
  return (
    <Row
      icon="flag"
      iconTone="accent"
      title="Holiday region"
      subtitle={regionName === null ? 'Not set' : (regionName ?? 'Public holidays to skip')}
      onPress={() => router.push('/settings/holiday-region')}
    />
  );
}

export function SettingsScreen() {
  const confirmSignOut = useSignOut();
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <OfflineBanner message="Connect to change your settings." />
      <AccountCard />

      <SectionLabel label="Connections" />
      <RowGroup>
        <ChannelsRow />
        <CalendarsRow />
      </RowGroup>

      <SectionLabel label="Preferences" />
      <RowGroup>
        <NotificationsRow />
        <HolidayRegionRow />
      </RowGroup>

      <SectionLabel label="People" />
      <RowGroup>
        <Row icon="users" title="Saved people" onPress={() => router.push('/settings/people')} />
        <Row
          icon="slash"
          iconTone="neutral"
          title="Blocked people"
          onPress={() => router.push('/settings/blocked')}
        />
      </RowGroup>

      <SectionLabel label="Privacy" />
      <RowGroup>
        <Row
          icon="shield"
          iconTone="success"
          title="Your privacy"
          onPress={() => router.push('/settings/privacy')}
        />
        <Row
          icon="trash-2"
          iconTone="error"
          title="Delete my data"
          onPress={() => router.push('/settings/delete')}
        />
        <Row
          icon="log-out"
          iconTone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={() => confirmSignOut()}
        />
      </RowGroup>

      <View style={styles.about}>
        <Logo size={36} />
        <Text variant="bodyStrong" align="center">
          Whenabouts is free
        </Text>
        <Text variant="caption" color="muted" align="center">
          No fees, no in-app purchases and no ads.{'\n'}Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accountText: { flex: 1 },
  accountName: { fontSize: 17 },
  about: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
});
