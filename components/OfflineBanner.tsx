import { Banner } from '@/components/design-system';
import { useIsOnline } from '@/hooks/useConnection';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({
  message = 'Changes send when you’re back.',
}: {
  message?: string;
}) {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="wifi-off" title="Offline." message={message} />;
}
