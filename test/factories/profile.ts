import type { Profile } from '@/lib/api/generated';

import { createId } from './account';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: createId(101),
    name: 'Social',
    isDefault: true,
    timeZone: 'America/New_York',
    windows: [0, 1, 2, 3, 4].map((weekday) => ({ weekday, start: '18:00', end: '21:00' })),
    minNoticeHours: 4,
    bufferMinutes: 15,
    maxPerDay: 2,
    skipsHolidays: true,
    ...overrides,
  };
}
