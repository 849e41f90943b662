import { rawTimeZones } from '@vvo/tzdb';

import { formatTime, formatTimeZone, getDeviceTimeZone } from './format';
import { getCountryKeywords } from './search';

interface TimeZoneOption {
  /** The IANA name. */
  value: string;
  title: string;
  subtitle: string;
  keywords: string;
  /** The zone's current time. */
  detail: string;
}

/** Every zone by city name, after `selectedTimeZone` and the device's zone. */
export function listTimeZoneOptions(selectedTimeZone: string): TimeZoneOption[] {
  const now = new Date().toISOString();
  const sortedNames = rawTimeZones
    .map((zone) => zone.name)
    .sort((first, second) => (formatTimeZone(first) < formatTimeZone(second) ? -1 : 1));
  const names = new Set([selectedTimeZone, getDeviceTimeZone(), ...sortedNames, 'UTC']);

  return [...names].map((name) => {
    // A device can report an alias, such as Asia/Calcutta.
    const zone =
      rawTimeZones.find((candidate) => candidate.name === name) ??
      rawTimeZones.find((candidate) => candidate.group.includes(name));
    return {
      value: name,
      title: formatTimeZone(name),
      subtitle: zone ? `${zone.countryName} · ${zone.alternativeName}` : 'Universal time',
      keywords: zone
        ? [
            ...zone.mainCities,
            ...zone.group,
            zone.abbreviation,
            getCountryKeywords(zone.countryCode),
          ].join(' ')
        : '',
      // A getter, so that only the rendered rows unpack their zone's data.
      get detail() {
        return formatTime(now, name);
      },
    };
  });
}
