import { z } from 'zod';

import type { ProfileInput } from '@/lib/api/generated';
import { zProfileInput } from '@/lib/api/generated/zod.gen';
import { FREE_TIME_WINDOWS } from '@/lib/availability';
import { getDeviceTimeZone } from '@/lib/format';

const { name, windows } = zProfileInput.shape;

export const MAX_PROFILE_NAME_LENGTH = name.maxLength ?? undefined;

/** The API's schema, with messages for the rules that the controls do not enforce. */
export const profileSchema = zProfileInput.extend({
  name: z.string().trim().min(1, 'Give this profile a name.').pipe(name),
  windows: z.array(windows.element).min(1, 'Add a time on at least one day.'),
});

export function createProfileInput(profileName: string): ProfileInput {
  return {
    name: profileName,
    timeZone: getDeviceTimeZone(),
    windows: FREE_TIME_WINDOWS,
    minNoticeHours: 4,
    bufferMinutes: 15,
    maxPerDay: 2,
    skipsHolidays: true,
  };
}
