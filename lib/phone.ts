import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getDeviceLocale } from './deviceLocale';

/** "(212) 555-0142" for a number of the device's region, and otherwise "+44 20 7946 0958" */
export function formatPhoneNumber(e164Number: string): string {
  const number = parsePhoneNumberFromString(e164Number);
  if (!number) return e164Number;
  return number.country === getDeviceLocale().regionCode
    ? number.formatNational()
    : number.formatInternational();
}
