import { formatTimeZone, getDeviceTimeZone } from '@/lib/format';

import { Fact } from './RequestHeading';

/** Renders nothing if the device is in `requestTimeZone`. */
export function TimeZoneNote({ requestTimeZone }: { requestTimeZone: string }) {
  const timeZone = getDeviceTimeZone();
  if (timeZone === requestTimeZone) return null;
  return (
    <Fact
      icon="globe"
      text={`${formatTimeZone(timeZone)} time (planned in ${formatTimeZone(requestTimeZone)})`}
    />
  );
}
