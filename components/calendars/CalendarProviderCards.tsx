import { ConnectLabel } from '@/components/ConnectLabel';
import { Card, SkeletonCards } from '@/components/design-system';
import { ProviderSummary } from '@/components/ProviderSummary';
import { QueryContent } from '@/components/QueryContent';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import type { CalendarProviderType } from '@/lib/api/generated';
import { zCalendarProviderType } from '@/lib/api/generated/zod.gen';
import { CALENDAR_PROVIDER_DETAILS } from '@/lib/calendars';

interface CalendarProviderCardsProps {
  pendingProvider: CalendarProviderType | null;
  onSelect: (provider: CalendarProviderType) => void;
}

/** One card for each calendar provider. That of an available provider connects an account. */
export function CalendarProviderCards({ pendingProvider, onSelect }: CalendarProviderCardsProps) {
  return (
    <QueryContent query={useServiceInfo()} skeleton={<SkeletonCards count={2} />}>
      {({ calendarProviders }) =>
        zCalendarProviderType.options.map((provider) => {
          const { name, icon, description } = CALENDAR_PROVIDER_DETAILS[provider];
          const isAvailable = calendarProviders.includes(provider);
          return (
            <Card
              key={provider}
              {...(isAvailable && {
                'aria-label': `Connect ${name}`,
                onPress: () => onSelect(provider),
              })}
            >
              <ProviderSummary
                {...{ name, icon, isAvailable }}
                detail={description}
                trailing={isAvailable && <ConnectLabel isPending={pendingProvider === provider} />}
              />
            </Card>
          );
        })
      }
    </QueryContent>
  );
}
