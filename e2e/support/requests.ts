import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createRequest, getRequest } from '@/lib/api/generated';

import type { Invitee } from './requestForm';
import type { User } from './users';

/** Creates a 1-hour request for March 15 to 21 through the API, and waits for its options. */
export async function createOpenRequest({ client }: User, title: string, invitees: Invitee[]) {
  const id = randomUUID();
  await createRequest({
    client,
    body: {
      id,
      title,
      durationMin: 60,
      rangeStart: '2027-03-15',
      rangeEnd: '2027-03-21',
      participants: invitees.map(({ name, phone }) => ({ name, handle: phone })),
    },
  });

  const fetchRequest = async () => (await getRequest({ client, path: { request_id: id } })).data;
  await expect.poll(fetchRequest).toMatchObject({ status: 'open' });
  return fetchRequest();
}
