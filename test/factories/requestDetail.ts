import type {
  ParticipantDetail,
  ParticipantState,
  RequestDetail,
  SlotDetail,
} from '@/lib/api/generated';

import { createId } from './account';
import { createRequestSummary, createScheduledSummary, createSlotSummary } from './requestSummary';

function createParticipant(overrides: Partial<ParticipantDetail> = {}): ParticipantDetail {
  return {
    id: createId(402),
    userId: createId(2),
    name: 'Sam Rivera',
    photoPath: null,
    type: 'member',
    isOrganizer: false,
    channel: 'sms',
    status: 'invited',
    calendarState: 'connected',
    attends: false,
    handle: null,
    deliveryFailure: null,
    personalUrl: null,
    ...overrides,
  };
}

export const MAYA = createParticipant({
  id: createId(401),
  userId: createId(1),
  name: 'Maya Chen',
  isOrganizer: true,
});
export const SAM = createParticipant();
export const LEE = createParticipant({
  id: createId(403),
  userId: null,
  name: 'Lee',
  type: 'guest',
  calendarState: null,
});

/** `states` are those of MAYA, SAM and LEE, and determine the counts. */
export function createSlotDetail(
  overrides: Partial<SlotDetail> = {},
  states: ParticipantState[] = ['free', 'free', 'pending'],
): SlotDetail {
  const countState = (state: ParticipantState) => states.filter((item) => item === state).length;
  return {
    ...createSlotSummary({
      freeCount: countState('free') + countState('confirmed'),
      confirmedCount: countState('confirmed'),
      pendingCount: countState('pending'),
      unavailableCount: countState('unavailable'),
    }),
    rank: 1,
    score: 30.5,
    isMostConfirmed: false,
    states: [MAYA, SAM, LEE].map(({ id }, index) => ({ participantId: id, state: states[index]! })),
    ...overrides,
  };
}

/** Option 1: March 13, 6:30 to 8:30 PM in New York. */
export const SATURDAY_SLOT = createSlotDetail();
/** Option 2: March 11, 7:00 to 9:00 PM in New York. Sam is unavailable. */
export const THURSDAY_SLOT = createSlotDetail(
  {
    id: createId(302),
    start: '2027-03-12T00:00:00Z',
    end: '2027-03-12T02:00:00Z',
    optionNumber: 2,
    rank: 2,
    score: 21.25,
  },
  ['free', 'unavailable', 'pending'],
);

/** An open request with two options, as its organizer Maya sees it. */
export function createRequestDetail(overrides: Partial<RequestDetail> = {}): RequestDetail {
  return {
    ...createRequestSummary({ participantCount: 3, inviteeCount: 2 }),
    note: null,
    profileId: createId(101),
    sourceChannel: 'app',
    expiresAt: '2027-03-15T04:00:00Z',
    timeOfDay: 'automatic',
    earliestStartTime: null,
    latestStartTime: null,
    weekdays: null,
    appliedTimeFilter: {
      timeOfDay: 'evening',
      earliestStartTime: '17:00',
      latestStartTime: '22:00',
      isImplied: true,
    },
    ignoresUsualHours: false,
    optionsVersion: 1,
    slots: [SATURDAY_SLOT, THURSDAY_SLOT],
    participants: [MAYA, SAM, LEE],
    viewerParticipantId: MAYA.id,
    viewerSlotIds: [],
    preselectedSlotIds: [],
    actions: ['choose', 'rerun', 'edit', 'edit_details', 'cancel'],
    reopenRequiresDates: false,
    icsUrl: null,
    ...overrides,
  };
}

/** The same request, scheduled for SATURDAY_SLOT. */
export function createScheduledDetail(overrides: Partial<RequestDetail> = {}): RequestDetail {
  return createRequestDetail({
    ...createScheduledSummary({ participantCount: 3, attendeeCount: 3, eventSequence: 1 }),
    slots: [SATURDAY_SLOT],
    participants: [MAYA, SAM, LEE].map((participant) => ({ ...participant, attends: true })),
    actions: ['edit_details', 'reopen', 'cancel'],
    icsUrl: 'https://whenabouts.example/r/token/event.ics',
    ...overrides,
  });
}

/** Overrides that make Sam the viewer. */
export const INVITEE_VIEW = {
  viewerRole: 'invitee',
  viewerParticipantId: SAM.id,
  viewerStatus: 'invited',
  profileId: null,
  actions: ['respond', 'decline'],
} satisfies Partial<RequestDetail>;
