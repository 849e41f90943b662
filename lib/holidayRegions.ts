import type { HolidayRegion } from './api/generated';

/** Resolves an ISO 3166 code, such as "US" or "GB-SCT". */
export function findHolidayRegion(countries: HolidayRegion[], code: string | null | undefined) {
  const country = countries.find((candidate) => candidate.code === code?.split('-')[0]);
  const subdivision = country?.subdivisions.find((candidate) => candidate.code === code);
  return { country, subdivision };
}

/** "United States" or "Scotland, United Kingdom" */
export function formatHolidayRegion(countries: HolidayRegion[], code: string): string {
  const { country, subdivision } = findHolidayRegion(countries, code);
  return [subdivision?.name, country?.name].filter(Boolean).join(', ');
}
