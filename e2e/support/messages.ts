import { expect } from '@playwright/test';
import axios from 'axios';

import { API_URL } from './environment';

type Channel = 'sms' | 'slack' | 'discord' | 'mail';

const MESSAGES_URL = `${API_URL}/dev/console/messages`;

/** The texts that the service sent to `handle`, oldest first. */
export async function listReceivedTexts(handle: string, channel: Channel = 'sms') {
  const { data } = await axios.get<{ direction: string; text: string }[]>(MESSAGES_URL, {
    params: { channel, handle },
  });
  return data.filter(({ direction }) => direction === 'outbound').map(({ text }) => text);
}

/** Waits until `handle` has been sent a text that matches `pattern`, and returns the latest. */
export async function waitForText(handle: string, pattern: RegExp, channel: Channel = 'sms') {
  await expect
    .poll(() => listReceivedTexts(handle, channel))
    .toContainEqual(expect.stringMatching(pattern));
  return (await listReceivedTexts(handle, channel)).findLast((text) => pattern.test(text))!;
}

export async function waitForCode(handle: string, channel: Channel = 'sms') {
  const codePattern = /\b\d{6}\b/;
  return (await waitForText(handle, codePattern, channel)).match(codePattern)![0];
}

/** Sends `text` to the service as `handle`. */
export async function sendText(handle: string, text: string, channel: Channel = 'sms') {
  await axios.post(MESSAGES_URL, { channel, handle, text });
}
