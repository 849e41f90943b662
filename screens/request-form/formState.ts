import type { ParsedPerson, RequestPart, RequestPreview, TimeOfDay } from '@/lib/api/generated';
import { getPersonKey, mergePeople, type Person } from '@/lib/people';

import { convertPreviewToValues, type FormField, type FormValues } from './formValues';

/** The three sources of the form's values. Each takes precedence over the one before it. */
export interface FormState {
  initialValues: FormValues;
  preview: RequestPreview | null;
  /** What the user set by hand. */
  edits: Partial<FormValues>;
  /** The `text` of each person in `preview` whom the user removed or identified by hand. */
  dismissedTexts: string[];
}

const FIELDS_BY_PART: Record<RequestPart, FormField> = {
  who: 'people',
  when: 'dates',
  duration: 'duration',
  time_of_day: 'time',
};

function listPreviewPeople({ preview, dismissedTexts }: FormState): ParsedPerson[] {
  return preview?.people.filter(({ text }) => !dismissedTexts.includes(text)) ?? [];
}

/** The people that the user set by hand or that the form started with. */
export function listManualPeople({ edits, initialValues }: FormState): Person[] {
  return edits.people ?? initialValues.people;
}

export function resolveValues(state: FormState): FormValues {
  const { initialValues, preview, edits } = state;
  const previewPeople = listPreviewPeople(state).flatMap(({ candidates }) =>
    candidates.length === 1 ? candidates : [],
  );
  return {
    ...initialValues,
    ...(preview && convertPreviewToValues(preview)),
    ...edits,
    people: mergePeople([...previewPeople, ...listManualPeople(state)]),
  };
}

/** The names in the text that match nobody, or several people. */
export function listUnresolvedPeople(state: FormState): ParsedPerson[] {
  return listPreviewPeople(state).filter(({ candidates }) => candidates.length !== 1);
}

/** The `text` of each person in the preview who resolves to `person`. */
export function listSourceTexts(state: FormState, person: Person): string[] {
  const key = getPersonKey(person);
  return listPreviewPeople(state)
    .filter(({ candidates: [first, second] }) => first && !second && getPersonKey(first) === key)
    .map(({ text }) => text);
}

/** The text's problems that no edit overrides. Edits add to the text's people, so theirs stay. */
export function listOpenProblems({ preview, edits }: FormState) {
  return (preview?.problems ?? [])
    .map(({ part, message }) => ({ field: part ? FIELDS_BY_PART[part] : 'title', message }))
    .filter(({ field }) => field === 'people' || !(field in edits));
}

/** The preset that the title implies, which is known only for the title in the preview. */
export function getImpliedTimeOfDay(state: FormState): TimeOfDay | null {
  const { title, time } = resolveValues(state);
  const isImplied = time.timeOfDay === 'automatic' && state.preview?.title === title;
  return (isImplied && state.preview?.impliedTimeOfDay) || null;
}
