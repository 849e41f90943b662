import {
  AppBar,
  Avatar,
  IconCircle,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/hooks/useConnection';
import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import { getPersonName } from '@/lib/people';

import { RequestHeading } from './RequestHeading';
import { SearchingCard } from './SearchingCard';
import { StatusCard } from './StatusCard';

export function QueuedRequestView({ request }: { request: QueuedRequest }) {
  const isOnline = useIsOnline();
  const names = request.participants.map((person) =>
    getPersonName({ name: '', channel: 'sms', ...person }),
  );
  return (
    <Screen header={<AppBar />}>
      <RequestHeading request={request} />
      <OfflineBanner />
      {isOnline ? (
        <SearchingCard {...request} />
      ) : (
        <StatusCard
          illustration={<IconCircle name="upload-cloud" size={64} />}
          title="Waiting to send"
          message="Your plan is saved on this phone. We’ll find times and invite everyone once you’re back online."
        />
      )}
      <SectionLabel label="To invite" count={names.length} />
      <RowGroup>
        {names.map((name, index) => (
          <Row key={index} leading={<Avatar id={name} name={name} />} title={name} />
        ))}
      </RowGroup>
    </Screen>
  );
}
