import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getDeviceTimeZone, getToday, uses24HourClock } from '@/lib/format';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);
const getFormattingKey = () => [getToday(), getDeviceTimeZone(), uses24HourClock()].join();

/**
 * Changes with the date, the device's time zone and its clock format, on which formatted times
 * depend. It is read again when the app returns to the foreground.
 */
export function useFormattingKey(): string {
  return useSyncExternalStore(subscribeToFocus, getFormattingKey);
}
