import { CalendarProviderCards, ConnectionGroups } from '@/components/calendars';
import { SectionLabel } from '@/components/design-system';
import { PrivacyNote } from '@/components/PrivacyNote';
import { useCalendarConnections, useCalendarOAuth } from '@/hooks/useCalendars';
import { CALENDAR_PRIVACY_NOTE } from '@/lib/calendars';

import { CalendarIllustration } from './CalendarIllustration';
import { StepScreen } from './StepScreen';
import type { StepNavigation } from './useOnboardingStep';

export function CalendarsStep({ navigation }: { navigation: StepNavigation }) {
  const { data: connections = [] } = useCalendarConnections();
  const oauth = useCalendarOAuth();
  const hasConnections = connections.length > 0;
  return (
    <StepScreen
      navigation={navigation}
      badge="Recommended"
      title="Never get double-booked"
      subtitle="Connect a calendar, and we’ll only suggest times when you’re really free."
      primary={{
        label: hasConnections ? 'Next' : 'Skip',
        variant: hasConnections ? 'primary' : 'tinted',
        disabled: oauth.pendingProvider !== null,
        onPress: navigation.showNextStep,
      }}
    >
      {hasConnections ? (
        <>
          <ConnectionGroups connections={connections} oauth={oauth} />
          <SectionLabel label="Add another" />
        </>
      ) : (
        <CalendarIllustration />
      )}
      <CalendarProviderCards
        pendingProvider={oauth.pendingProvider}
        onSelect={oauth.connectProvider}
      />
      <PrivacyNote text={CALENDAR_PRIVACY_NOTE} />
    </StepScreen>
  );
}
