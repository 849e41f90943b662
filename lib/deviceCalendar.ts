// Mirrors scheduled requests in the device's calendar. Calls for one account must not overlap.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CalendarEvent, CalendarService, EventReference } from '@/services/types';

import { toApiError } from './api/errors';
import type { RequestDetail, RequestSummary, SlotSummary } from './api/generated';

const PROMPTED_KEY = 'whenabouts.hasPromptedForCalendar';

interface WrittenEvent extends EventReference {
  /** The request's `eventSequence` at the time of the write. */
  eventSequence: number;
}

/** Keyed by request id. */
type WrittenEvents = Partial<Record<string, WrittenEvent>>;

export interface CalendarContext {
  calendar: CalendarService;
  userId: string;
}

interface SyncInput {
  activeRequests: RequestSummary[];
  /** Whether the account has a Google or Outlook connection, which turns on automatic writes. */
  hasCalendarConnection: boolean;
  fetchRequest(requestId: string): Promise<RequestDetail>;
}

// Sign-out keeps this entry, so that the next sign-in does not write the events again.
const getStorageKey = (userId: string) => `whenabouts.writtenEvents.${userId}`;

export async function loadWrittenEvents(userId: string): Promise<WrittenEvents> {
  return JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? '{}');
}

async function storeWrittenEvent(userId: string, requestId: string, event?: WrittenEvent) {
  const events = { ...(await loadWrittenEvents(userId)), [requestId]: event };
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(events));
}

function getAttendedSlot(request: RequestSummary): SlotSummary | null {
  return request.status === 'scheduled' && request.viewerAttends ? request.chosenSlot : null;
}

function buildEvent(request: RequestDetail, { start, end }: SlotSummary): CalendarEvent {
  const { title, timeZone, location, note } = request;
  return { title, start, end, timeZone, location, notes: note };
}

async function removeEvent({ calendar, userId }: CalendarContext, requestId: string) {
  const written = (await loadWrittenEvents(userId))[requestId];
  if (!written) return;
  // The call rejects if the user has already deleted the event.
  await calendar.deleteEvent(written.eventId).catch(() => {});
  await storeWrittenEvent(userId, requestId, undefined);
}

/** Removes the events of the account's upcoming meetings. */
export async function removeWrittenEvents(context: CalendarContext): Promise<void> {
  const writtenEvents = await loadWrittenEvents(context.userId);
  for (const requestId of Object.keys(writtenEvents)) await removeEvent(context, requestId);
}

/** Creates, updates or removes the event of `request`. Requires the calendar permission. */
export async function writeEvent(context: CalendarContext, request: RequestDetail): Promise<void> {
  const { calendar, userId } = context;
  const { id, eventSequence } = request;
  const slot = getAttendedSlot(request);
  if (!slot) return removeEvent(context, id);

  const event = buildEvent(request, slot);
  const written = (await loadWrittenEvents(userId))[id];
  if (written) {
    if (written.eventSequence >= eventSequence) return;
    try {
      await calendar.updateEvent(written.eventId, event);
      return await storeWrittenEvent(userId, id, { ...written, eventSequence });
    } catch {
      // The event was deleted or has become read-only, so a new one replaces it.
      await removeEvent(context, id);
    }
  }
  // Another phone, an earlier installation or the calendar file may have added the event.
  const reference = (await calendar.findEvent(event)) ?? (await calendar.createEvent(event));
  await storeWrittenEvent(userId, id, { ...reference, eventSequence });
}

function listOutdatedRequestIds(input: SyncInput, writtenEvents: WrittenEvents): string[] {
  const attendedRequests = input.activeRequests.filter(getAttendedSlot);
  const eventSequences = new Map(attendedRequests.map((item) => [item.id, item.eventSequence]));
  const changedIds = Object.keys(writtenEvents).filter(
    (id) => eventSequences.get(id) !== writtenEvents[id]?.eventSequence,
  );
  if (!input.hasCalendarConnection) return changedIds;

  const unwrittenIds = attendedRequests
    .filter(({ id, viewerRole }) => viewerRole === 'organizer' && !writtenEvents[id])
    .map(({ id }) => id);
  return [...changedIds, ...unwrittenIds];
}

/** Shows the system prompt at most once per installation, although Android allows two. */
async function obtainPermission(calendar: CalendarService): Promise<boolean> {
  const permission = await calendar.getPermission();
  if (permission !== 'undetermined') return permission === 'granted';
  if (await AsyncStorage.getItem(PROMPTED_KEY)) return false;
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  return (await calendar.requestPermission()) === 'granted';
}

async function syncEvent(context: CalendarContext, input: SyncInput, requestId: string) {
  let request: RequestDetail;
  try {
    // The list can be a cached one, and it does not say why a request has left it.
    request = await input.fetchRequest(requestId);
  } catch (error) {
    if (toApiError(error).code !== 'request_not_found') throw error;
    return removeEvent(context, requestId);
  }
  // The event of a meeting that took place stays in the calendar, and is no longer tracked.
  const hasTakenPlace = request.group === 'past' && getAttendedSlot(request) !== null;
  if (hasTakenPlace) await storeWrittenEvent(context.userId, requestId, undefined);
  else await writeEvent(context, request);
}

/** Makes the calendar match `activeRequests`. The next call retries whatever fails. */
export async function syncEvents(context: CalendarContext, input: SyncInput): Promise<void> {
  const requestIds = listOutdatedRequestIds(input, await loadWrittenEvents(context.userId));
  if (requestIds.length === 0 || !(await obtainPermission(context.calendar))) return;
  for (const requestId of requestIds) await syncEvent(context, input, requestId).catch(() => {});
}
