import { getCalendars, getLocales } from 'expo-localization';

/**
 * Each read is a synchronous native call, and a list would make several for every row. A result is
 * kept only until the running code yields, so a change in the system settings is never missed.
 */
function cacheUntilNextMicrotask<Value extends object>(readValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => {
    if (!value) {
      value = readValue();
      queueMicrotask(() => (value = undefined));
    }
    return value;
  };
}

export const getDeviceCalendar = cacheUntilNextMicrotask(() => getCalendars()[0]);
export const getDeviceLocale = cacheUntilNextMicrotask(() => getLocales()[0]);
