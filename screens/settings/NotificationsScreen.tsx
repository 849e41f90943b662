import { Linking } from 'react-native';

import {
  AppBar,
  Banner,
  RowGroup,
  Screen,
  ScreenTitle,
  SectionLabel,
  Text,
} from '@/components/design-system';
import { OptionRow, ToggleRow } from '@/components/form';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';

const REMINDER_OPTIONS = [
  { minutes: null, label: 'No reminder' },
  { minutes: 15, label: '15 minutes' },
  { minutes: 30, label: '30 minutes' },
  { minutes: 60, label: '1 hour' },
  { minutes: 120, label: '2 hours' },
  { minutes: 1440, label: '1 day' },
];

export function NotificationsScreen() {
  const { preferences, permission, canNotify, requestPermission, updatePreferences } =
    useNotificationSettings();
  const isDenied = permission === 'denied';

  async function setEnabled(isEnabled: boolean) {
    await updatePreferences({ isEnabled });
    if (isEnabled && permission === 'undetermined') await requestPermission();
  }

  return (
    <Screen header={<AppBar />}>
      <ScreenTitle title="Notifications" />
      {isDenied && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Turned off in your phone’s settings."
          message="Until you allow them, updates appear only on Home."
          action={{ label: 'Open phone settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <RowGroup>
        <ToggleRow
          label="Notify me"
          value={canNotify}
          onChange={setEnabled}
          disabled={isDenied}
          icon="bell"
          iconTone="warning"
          subtitle="Invitations, replies, chosen times and calendar problems"
        />
      </RowGroup>

      <SectionLabel label="Remind me before a plan" />
      <RowGroup role="radiogroup" aria-label="Remind me before a plan">
        {REMINDER_OPTIONS.map(({ minutes, label }) => (
          <OptionRow
            key={label}
            title={label}
            disabled={!canNotify}
            isSelected={minutes === preferences.reminderLeadMinutes}
            onSelect={() => updatePreferences({ reminderLeadMinutes: minutes })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        These settings are for this phone. While the app is closed, news about your plans reaches
        you on your connected channel.
      </Text>
    </Screen>
  );
}
