import type { ApiError } from '@/lib/api/errors';
import { addDays, formatList, moment } from '@/lib/format';
import type { Person } from '@/lib/people';
import { MAX_PERSON_COUNT, MAX_RANGE_DAYS, MAX_TEXT_LENGTHS } from '@/lib/requestLimits';

import { type FormState, listOpenProblems, listUnresolvedPeople, resolveValues } from './formState';
import type { DateSelection, FormField, FormValues } from './formValues';

export const TOO_MANY_PEOPLE_MESSAGE = `You can invite up to ${MAX_PERSON_COUNT} people.`;

type FormErrors = Partial<Record<FormField | 'root', string>>;

interface DateRules {
  today: string;
  /** An edit may keep this start even if it is past. */
  savedRangeStart?: string;
}

function omitValidFields(errors: Partial<Record<FormField, string | false>>): FormErrors {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

export function countDays({ rangeStart, rangeEnd }: DateSelection): number {
  return moment.utc(rangeEnd).diff(moment.utc(rangeStart), 'days') + 1;
}

function validateDates(dates: DateSelection, { today, savedRangeStart }: DateRules) {
  const { rangeStart, rangeEnd, weekdays } = dates;
  const dayCount = countDays(dates);
  if (rangeStart < today && rangeStart !== savedRangeStart) return 'Start today or later.';
  if (dayCount < 1) return 'The last day can’t be before the first.';
  if (rangeEnd < today) return 'End today or later.';
  if (dayCount > MAX_RANGE_DAYS) return `Pick up to ${MAX_RANGE_DAYS} days.`;

  const weekdaysInRange = Array.from(
    { length: dayCount },
    (_, offset) => moment.utc(addDays(rangeStart, offset)).isoWeekday() - 1,
  );
  if (weekdays && !weekdays.some((weekday) => weekdaysInRange.includes(weekday))) {
    return 'None of those weekdays falls within your dates.';
  }
  return undefined;
}

function validateLength(values: FormValues, field: keyof typeof MAX_TEXT_LENGTHS) {
  const maxLength = MAX_TEXT_LENGTHS[field];
  return values[field].trim().length > maxLength && `Use up to ${maxLength} characters.`;
}

/** The values that are out of bounds. These errors show while the user edits. */
export function validateBounds(values: FormValues, dateRules: DateRules): FormErrors {
  const { earliestStartTime, latestStartTime } = values.time;
  const hasReversedTimes =
    earliestStartTime !== null && latestStartTime !== null && earliestStartTime > latestStartTime;
  return omitValidFields({
    people: values.people.length > MAX_PERSON_COUNT && TOO_MANY_PEOPLE_MESSAGE,
    title: validateLength(values, 'title'),
    dates: values.dates !== null && validateDates(values.dates, dateRules),
    time: hasReversedTimes && 'The latest start can’t be before the earliest.',
    location: validateLength(values, 'location'),
    note: validateLength(values, 'note'),
  });
}

/** Everything that prevents submission, including what is missing or unclear. */
export function validateForm(state: FormState, dateRules: DateRules): FormErrors {
  const values = resolveValues(state);
  const unresolvedNames = listUnresolvedPeople(state).map(({ text }) => `“${text}”`);
  return {
    ...omitValidFields({
      people:
        unresolvedNames.length > 0
          ? `Tell us who you mean by ${formatList(unresolvedNames)}.`
          : values.people.length === 0 && 'Add at least one person.',
      duration: values.duration === null && 'Pick how long you need.',
      title: values.title.trim() === '' && 'Give your plan a title.',
      dates: values.dates === null && 'Pick the days to look at.',
    }),
    ...Object.fromEntries(listOpenProblems(state).map(({ field, message }) => [field, message])),
    ...validateBounds(values, dateRules),
  };
}

const FIELDS_BY_API_PROPERTY: Record<string, FormField> = {
  participants: 'people',
  durationMin: 'duration',
  title: 'title',
  rangeStart: 'dates',
  rangeEnd: 'dates',
  weekdays: 'dates',
  timeOfDay: 'time',
  earliestStartTime: 'time',
  latestStartTime: 'time',
  profileId: 'profileId',
  location: 'location',
  note: 'note',
};

export interface PersonError {
  person: Person;
  message: string;
}

/** Assigns the server's messages to form fields, and `participants.N.*` to `people[N]`. */
export function mapApiError({ fields, message }: ApiError, people: Person[]) {
  const errors: FormErrors = Object.keys(fields).length === 0 ? { root: message } : {};
  const personErrors: PersonError[] = [];
  for (const [path, fieldMessage] of Object.entries(fields)) {
    const [property = '', index] = path.split('.');
    const person = property === 'participants' ? people[Number(index)] : undefined;
    if (person) personErrors.push({ person, message: fieldMessage });
    else errors[FIELDS_BY_API_PROPERTY[property] ?? 'root'] = fieldMessage;
  }
  return { errors, personErrors };
}
