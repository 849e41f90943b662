import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import {
  connectSmsChannel,
  type ProfileInput,
  saveProfile,
  sendSignInCode,
  updateAccount,
  verifySignInCode,
} from '@/lib/api/generated';
import { type Client, createClient } from '@/lib/api/generated/client';

import { API_URL } from './environment';
import { waitForCode } from './messages';

export interface User {
  name: string;
  phone: string;
  token: string;
  /** Pass it to a function of the generated SDK to call the API as this user. */
  client: Client;
}

const EVENING_PROFILE: ProfileInput = {
  name: 'Social',
  timeZone: 'America/New_York',
  windows: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '18:00', end: '22:00' })),
  minNoticeHours: 0,
  bufferMinutes: 0,
  maxPerDay: 3,
  skipsHolidays: true,
};

let phoneNumberCount = 0;

/** Returns a unique US number in E.164. The worker that replaces a failed one has a new index. */
export function createPhoneNumber(): string {
  const exchange = 555 + test.info().workerIndex;
  return `+1415${exchange}${String(phoneNumberCount++).padStart(4, '0')}`;
}

/** Signs in with `phone`. An unknown number gets an account that is not onboarded. */
export async function signInUser(phone: string): Promise<User> {
  const client = createClient({ baseURL: API_URL, throwOnError: true });
  const target = { method: 'phone', destination: phone } as const;

  await sendSignInCode({ client, body: target });
  const code = await waitForCode(phone);
  const { token, account } = (await verifySignInCode({ client, body: { ...target, code } })).data;
  client.setConfig({ headers: { Authorization: `Bearer ${token}` } });
  return { name: account.displayName, phone, token, client };
}

/** Creates an onboarded user who is reached by text and meets from 18:00 to 22:00 every day. */
export async function createUser(name: string, profile: Partial<ProfileInput> = {}): Promise<User> {
  const user = await signInUser(createPhoneNumber());
  const { client } = user;

  await updateAccount({ client, body: { displayName: name } });
  await connectSmsChannel({ client });
  await saveProfile({
    client,
    path: { profile_id: randomUUID() },
    body: { ...EVENING_PROFILE, ...profile },
  });
  return { ...user, name };
}
