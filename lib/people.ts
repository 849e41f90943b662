import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import type { ChannelType, ParticipantInput } from './api/generated';
import { CHANNEL_DETAILS } from './channels';
import { getDeviceLocale } from './deviceLocale';
import { formatPhoneNumber } from './phone';

/** A person to invite. One who was taken from a request may have no `handle`. */
export interface Person extends ParticipantInput {
  name: string;
  channel: ChannelType;
}

export const CHANNEL_LABELS: Record<ChannelType, string> = {
  sms: 'Phone',
  slack: CHANNEL_DETAILS.slack.name,
  discord: CHANNEL_DETAILS.discord.name,
};

export function getRegionCode(): CountryCode | undefined {
  const { regionCode } = getDeviceLocale();
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** By region and text. Parsing is slow, and a form parses each person several times per render. */
const normalizedNumbers = new Map<string, string | undefined>();
const MAX_NORMALIZED_NUMBER_COUNT = 10_000;

/** Returns `text` in E.164, or undefined if it is not a complete phone number. */
export function normalizePhoneNumber(text: string): string | undefined {
  const regionCode = getRegionCode();
  const cacheKey = `${regionCode}:${text}`;
  if (!normalizedNumbers.has(cacheKey)) {
    if (normalizedNumbers.size >= MAX_NORMALIZED_NUMBER_COUNT) normalizedNumbers.clear();
    const phoneNumber = parsePhoneNumberFromString(text, regionCode);
    normalizedNumbers.set(cacheKey, phoneNumber?.isValid() ? phoneNumber.number : undefined);
  }
  return normalizedNumbers.get(cacheKey);
}

/** Equal for two entries with the same handle, however each was typed. */
export function getPersonKey({ channel, handle, participantId }: Person): string {
  if (!handle) return `participant:${participantId}`;
  const normalizedHandle =
    channel === 'sms' ? normalizePhoneNumber(handle) : handle.replace(/^@/, '').toLowerCase();
  return `${channel}:${normalizedHandle ?? handle}`;
}

/** Keeps the first entry of each person, with the first name that any of their entries has. */
export function mergePeople(people: Person[]): Person[] {
  const peopleByKey = new Map<string, Person>();
  for (const person of people) {
    const key = getPersonKey(person);
    const first = peopleByKey.get(key) ?? person;
    peopleByKey.set(key, { ...first, name: first.name || person.name });
  }
  return [...peopleByKey.values()];
}

/** "(212) 555-0142" or "Slack". A saved Slack or Discord handle is an id that users never see. */
export function formatDestination({ channel, handle }: Person): string {
  if (channel !== 'sms' || !handle) return CHANNEL_LABELS[channel];
  const e164Number = normalizePhoneNumber(handle);
  return e164Number ? formatPhoneNumber(e164Number) : handle;
}

export function getPersonName(person: Person): string {
  if (person.name) return person.name;
  return person.channel === 'sms' ? formatDestination(person) : (person.handle ?? '');
}
