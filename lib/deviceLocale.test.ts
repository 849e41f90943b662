import { getCalendars } from 'expo-localization';

import { getDeviceCalendar } from './deviceLocale';

function setTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);
}

beforeEach(() => jest.mocked(getCalendars).mockClear());

test('consecutive reads share one native call', () => {
  getDeviceCalendar();
  getDeviceCalendar();

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test('a later read sees a changed time zone', async () => {
  setTimeZone('America/New_York');
  getDeviceCalendar();

  setTimeZone('Europe/Lisbon');
  await Promise.resolve();

  expect(getDeviceCalendar().timeZone).toBe('Europe/Lisbon');
});
