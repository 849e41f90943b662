import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  chooseSlot,
  createRequest,
  getRequest,
  type ParticipantInput,
  type RequestDetail,
  type RequestInput,
} from '@/lib/api/generated';

import { sendText, waitForText } from '../../support/messages';
import { createPhoneNumber, type User } from '../../support/users';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
export const LONG_TEXTS = {
  title: 'Grandma Wilhelmina’s surprise ninetieth birthday dinner with all of the cousins!',
  location: 'The upstairs room at Trattoria dell’Arcobaleno, 1428 Prospect Park Southwest',
  note: 'Use the side door so that she doesn’t see you, and bring one photo of the two of you.',
};
export const DINNER = {
  title: 'Dinner',
  durationMin: 120,
  rangeStart: '2027-03-11',
  rangeEnd: '2027-03-17',
};

const GUEST_NAMES = [
  'Bartholomew Vanderbilt-Nakamura III',
  ...'Lee Raj Zoë Omar Priya Jo Ana Kenji Ines Theo Dana Hugo Yara Femi Wen Cleo Eli Uma'.split(
    ' ',
  ),
];

export function createGuests(count: number) {
  return GUEST_NAMES.slice(-count).map((name) => ({ name, handle: createPhoneNumber() }));
}

export function toParticipant({ name, phone }: User): ParticipantInput {
  return { name, handle: phone };
}

export async function loadRequest({ client }: User, id: string): Promise<RequestDetail> {
  return (await getRequest({ client, path: { request_id: id } })).data;
}

/** The user's guest page for a scheduled request. */
export async function loadPersonalUrl(user: User, id: string): Promise<string> {
  return (await loadRequest(user, id)).icsUrl!.replace('/event.ics', '');
}

/** Creates a dinner with `changes`, and returns it once its search has ended. */
export async function createSearchedRequest(organizer: User, changes: Partial<RequestInput> = {}) {
  const id = randomUUID();
  const body = { id, ...DINNER, participants: createGuests(2), ...changes };
  await createRequest({ client: organizer.client, body });
  await expect.poll(async () => (await loadRequest(organizer, id)).status).not.toBe('searching');
  return loadRequest(organizer, id);
}

/** 21 participants and long texts. Six guests have replied, and one has opted out of messages. */
export async function createLargeRequest(organizer: User, member: User) {
  const guests = createGuests(18);
  const unreachableGuest = { name: GUEST_NAMES[0], handle: createPhoneNumber() };
  await sendText(unreachableGuest.handle, 'STOP');
  const participants = [unreachableGuest, toParticipant(member), ...guests];
  const { id } = await createSearchedRequest(organizer, { ...LONG_TEXTS, participants });
  const replies = ['1 2', '2 3', '2', '1 2 4', '2 5', '0'];
  for (const [index, reply] of replies.entries()) {
    await waitForText(guests[index].handle, /Options:/);
    await sendText(guests[index].handle, reply);
  }
  await expect.poll(async () => (await loadRequest(organizer, id)).repliedCount).toBe(6);
  return loadRequest(organizer, id);
}

export async function scheduleBestSlot(organizer: User, { id, slots }: RequestDetail) {
  const body = { slotId: slots[0].id, ignoresConflicts: true };
  await chooseSlot({ client: organizer.client, path: { request_id: id }, body });
}
