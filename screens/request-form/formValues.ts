import type {
  RequestDetail,
  RequestInput,
  RequestPreview,
  TimeOfDayChoice,
} from '@/lib/api/generated';
import { zRequestInput } from '@/lib/api/generated/zod.gen';
import { addDays, DATE_FORMAT, getToday, toZonedMoment } from '@/lib/format';
import { getRegionCode, type Person } from '@/lib/people';
import { deserializeDraft } from '@/lib/routeDraft';

const DEFAULT_TITLE = 'Get-together';

export interface DateSelection {
  rangeStart: string;
  rangeEnd: string;
  /** Null means any day. Monday is 0. */
  weekdays: number[] | null;
}

export interface TimeSelection {
  timeOfDay: TimeOfDayChoice;
  earliestStartTime: string | null;
  latestStartTime: string | null;
}

export interface FormValues {
  people: Person[];
  duration: number | null;
  title: string;
  dates: DateSelection | null;
  time: TimeSelection;
  /** Null means the default profile. */
  profileId: string | null;
  location: string;
  note: string;
}

export type FormField = keyof FormValues;

export const EMPTY_VALUES: FormValues = {
  people: [],
  duration: null,
  title: '',
  dates: null,
  time: { timeOfDay: 'automatic', earliestStartTime: null, latestStartTime: null },
  profileId: null,
  location: '',
  note: '',
};

export function convertInputToValues(input: RequestInput): FormValues {
  return {
    people: input.participants.map((person) => ({ name: '', channel: 'sms', ...person })),
    duration: input.durationMin,
    title: input.title,
    dates: {
      rangeStart: input.rangeStart,
      rangeEnd: input.rangeEnd,
      weekdays: input.weekdays ?? null,
    },
    time: {
      timeOfDay: input.timeOfDay ?? 'automatic',
      earliestStartTime: input.earliestStartTime ?? null,
      latestStartTime: input.latestStartTime ?? null,
    },
    profileId: input.profileId ?? null,
    location: input.location ?? '',
    note: input.note ?? '',
  };
}

/** Returns null while `duration` or `dates` is unset. */
export function convertValuesToInput(values: FormValues): RequestInput | null {
  if (values.duration === null || values.dates === null) return null;
  return {
    participants: values.people,
    durationMin: values.duration,
    title: values.title.trim(),
    ...values.dates,
    ...values.time,
    profileId: values.profileId,
    location: values.location.trim() || null,
    note: values.note.trim() || null,
    regionCode: getRegionCode(),
  };
}

export function convertRequestToValues(request: RequestDetail): FormValues {
  const isOrganizer = request.viewerRole === 'organizer';
  const participants = request.participants
    .filter(({ id }) => id !== request.viewerParticipantId)
    // Only the organizer holds a guest's handle.
    .filter(({ type }) => isOrganizer || type === 'member')
    .map(({ id, name, channel, handle }) => ({
      participantId: id,
      name,
      channel: channel ?? 'sms',
      handle,
    }));
  return convertInputToValues({ ...request, participants });
}

/** Moves the range by the fewest whole weeks that start it after the meeting and not in the past. */
export function createRepeatValues(request: RequestDetail): FormValues {
  const { rangeStart, rangeEnd, weekdays, chosenSlot, timeZone } = request;
  const today = getToday(timeZone);
  const meetingDate = chosenSlot
    ? toZonedMoment(chosenSlot.start, timeZone).format(DATE_FORMAT)
    : rangeStart;

  let dayCount = 7;
  while (addDays(rangeStart, dayCount) < today || addDays(rangeStart, dayCount) <= meetingDate) {
    dayCount += 7;
  }
  return {
    ...convertRequestToValues(request),
    dates: {
      rangeStart: addDays(rangeStart, dayCount),
      rangeEnd: addDays(rangeEnd, dayCount),
      weekdays,
    },
  };
}

/** The values that the one-line text states, other than its people. */
export function convertPreviewToValues(preview: RequestPreview): Partial<FormValues> {
  const { rangeStart, rangeEnd, weekdays, timeOfDay, earliestStartTime, latestStartTime } = preview;
  return {
    title: preview.title ?? DEFAULT_TITLE,
    duration: preview.durationMin,
    dates: rangeStart && rangeEnd ? { rangeStart, rangeEnd, weekdays } : null,
    time: { timeOfDay, earliestStartTime, latestStartTime },
    profileId: preview.profileId,
  };
}

/** Reads the `draft` route parameter, which holds the body of a refused write as JSON. */
export function parseDraft(draft: string | undefined): FormValues | undefined {
  const input = deserializeDraft(zRequestInput, draft);
  return input && convertInputToValues(input);
}
