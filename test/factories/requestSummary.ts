import type { RequestSummary, SlotSummary } from '@/lib/api/generated';

import { createId } from './account';

/** Saturday, March 13, 2027, 6:30 to 8:30 PM in New York. */
export function createSlotSummary(overrides: Partial<SlotSummary> = {}): SlotSummary {
  return {
    id: createId(301),
    start: '2027-03-13T23:30:00Z',
    end: '2027-03-14T01:30:00Z',
    optionNumber: 1,
    freeCount: 1,
    confirmedCount: 0,
    pendingCount: 1,
    unavailableCount: 0,
    ...overrides,
  };
}

/** An open request that the signed-in account organizes. */
export function createRequestSummary(overrides: Partial<RequestSummary> = {}): RequestSummary {
  return {
    id: createId(201),
    title: 'Dinner',
    location: null,
    durationMin: 120,
    rangeStart: '2027-03-10',
    rangeEnd: '2027-03-14',
    timeZone: 'America/New_York',
    status: 'open',
    group: 'open',
    failureReason: null,
    isStillWorking: false,
    createdAt: '2027-03-10T13:00:00Z',
    eventSequence: 0,
    organizerName: 'Maya Chen',
    viewerRole: 'organizer',
    viewerStatus: 'responded',
    viewerAttends: false,
    isViewersTurn: false,
    participantCount: 2,
    inviteeCount: 1,
    repliedCount: 0,
    attendeeCount: 0,
    people: [],
    bestSlot: createSlotSummary(),
    chosenSlot: null,
    ...overrides,
  };
}

export function createScheduledSummary(overrides: Partial<RequestSummary> = {}): RequestSummary {
  return createRequestSummary({
    status: 'scheduled',
    group: 'scheduled',
    viewerAttends: true,
    attendeeCount: 2,
    bestSlot: null,
    chosenSlot: createSlotSummary(),
    ...overrides,
  });
}
