import { useState } from 'react';

import { useProfiles } from '@/hooks/useProfiles';
import { toApiError } from '@/lib/api/errors';
import type { RequestDetail, RequestInput } from '@/lib/api/generated';
import { getDeviceTimeZone, getToday } from '@/lib/format';
import { getPersonKey, mergePeople, type Person } from '@/lib/people';

import {
  type FormState,
  getImpliedTimeOfDay,
  listManualPeople,
  listOpenProblems,
  listSourceTexts,
  listUnresolvedPeople,
  resolveValues,
} from './formState';
import { convertValuesToInput, type FormValues } from './formValues';
import { useRequestPreview } from './useRequestPreview';
import { mapApiError, validateBounds, validateForm } from './validation';

export interface RequestFormOptions {
  initialValues: FormValues;
  /** Unsaved values to start with, from a write that the server refused. */
  draftValues?: FormValues;
  /** The request being edited. */
  savedRequest?: RequestDetail;
}

type SendRequest = (body: RequestInput, timeZone: string) => Promise<void>;

export function useRequestForm({ initialValues, draftValues, savedRequest }: RequestFormOptions) {
  const { data: profiles = [] } = useProfiles();
  const [edits, setEdits] = useState<Partial<FormValues>>(draftValues ?? {});
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [refusal, setRefusal] = useState<ReturnType<typeof mapApiError> | null>(null);
  const line = useRequestPreview(edits.profileId ?? initialValues.profileId);

  const state: FormState = { initialValues, preview: line.preview, edits, dismissedTexts };
  const values = resolveValues(state);

  function findProfile(profileId: string | null) {
    return profiles.find(({ id }) => id === profileId) ?? profiles.find((item) => item.isDefault);
  }

  function getDateRules({ profileId }: FormValues) {
    const timeZone =
      savedRequest?.timeZone ?? findProfile(profileId)?.timeZone ?? getDeviceTimeZone();
    return { timeZone, today: getToday(timeZone), savedRangeStart: savedRequest?.rangeStart };
  }

  function setValues(changes: Partial<FormValues>) {
    setEdits((current) => ({ ...current, ...changes }));
    setRefusal(null);
  }

  function dismissTexts(texts: string[]) {
    setDismissedTexts((current) => [...current, ...texts]);
    setRefusal(null);
  }

  /** Removes `removed` and appends `added`, in one change. */
  function changePeople({ added, removed }: { added?: Person; removed?: Person }) {
    const removedKey = removed && getPersonKey(removed);
    const people = listManualPeople(state).filter((item) => getPersonKey(item) !== removedKey);
    setValues({ people: added ? mergePeople([...people, added]) : people });
    if (removed) dismissTexts(listSourceTexts(state, removed));
  }

  /** Calls `send` if the form is valid, and shows an error that it throws on the form. */
  async function submitForm(send: SendRequest) {
    setIsSubmitting(true);
    setRefusal(null);
    const finalState = { ...state, preview: await line.flushPreview() };
    const finalValues = resolveValues(finalState);
    const finalRules = getDateRules(finalValues);
    const body = convertValuesToInput(finalValues);
    const isValid = Object.keys(validateForm(finalState, finalRules)).length === 0;
    try {
      if (body && isValid) await send(body, finalRules.timeZone);
    } catch (error) {
      setRefusal(mapApiError(toApiError(error), finalValues.people));
    } finally {
      setHasSubmitted(true);
      setIsSubmitting(false);
    }
  }

  const dateRules = getDateRules(values);
  const localErrors = hasSubmitted
    ? validateForm(state, dateRules)
    : validateBounds(values, dateRules);

  return {
    values,
    setValues,
    changePeople,
    dismissTexts,
    submitForm,
    isSubmitting,
    hasSubmitted,
    isDirty:
      line.text.trim() !== '' ||
      JSON.stringify(values) !== JSON.stringify(resolveValues({ ...state, edits: {} })),
    errors: { ...refusal?.errors, ...localErrors },
    personErrors: refusal?.personErrors ?? [],
    line: {
      ...line,
      changeText(text: string) {
        line.changeText(text);
        setRefusal(null);
        if (!text.trim()) setDismissedTexts([]);
      },
    },
    unresolvedPeople: listUnresolvedPeople(state),
    problems: listOpenProblems(state),
    impliedTimeOfDay: getImpliedTimeOfDay(state),
    profiles,
    profile: findProfile(values.profileId),
    today: dateRules.today,
  };
}

export type RequestFormModel = ReturnType<typeof useRequestForm>;
