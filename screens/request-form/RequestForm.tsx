import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppBar, Banner, Footer, navigateBack, RowGroup, Screen } from '@/components/design-system';
import { FieldError, FormRow, useUnsavedChangesGuard } from '@/components/form';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useSheetState } from '@/hooks/useSheetState';
import type { RequestInput } from '@/lib/api/generated';
import { formatList } from '@/lib/format';
import { playSuccessHaptic } from '@/lib/haptics';

import { DurationField } from './DurationField';
import { FormSheet, type OpenSheet } from './FormSheet';
import type { FormField } from './formValues';
import {
  FIELD_LABELS,
  formatDateSelection,
  formatTimeSelection,
  formatWeekdaySelection,
  TIME_OF_DAY_LABELS,
} from './labels';
import { LineInput } from './LineInput';
import { PeopleField } from './PeopleField';
import { type RequestFormModel, type RequestFormOptions, useRequestForm } from './useRequestForm';

interface RequestFormProps extends RequestFormOptions {
  title: string;
  submitLabel: string;
  /** Shown above the fields, in place of the one-line input. */
  notice?: ReactNode;
  initialSheet?: OpenSheet;
  /** Throws an ApiError if the server refuses `body`. */
  onSubmit: (body: RequestInput, timeZone: string) => Promise<unknown>;
  onSubmitted: () => void;
}

/** Names the invalid fields, which can be scrolled out of view. */
function summarizeErrors({ errors, personErrors, hasSubmitted }: RequestFormModel) {
  const labels = (Object.keys(FIELD_LABELS) as FormField[])
    .filter((field) => errors[field] || (field === 'people' && personErrors.length > 0))
    .map((field) => `“${FIELD_LABELS[field]}”`);
  return hasSubmitted && labels.length > 0 ? `Check ${formatList(labels)}.` : errors.root;
}

export function RequestForm(props: RequestFormProps) {
  const { title, submitLabel, notice, initialSheet, savedRequest, onSubmit, onSubmitted } = props;
  const form = useRequestForm(props);
  const { allowNavigation } = useUnsavedChangesGuard(form.isDirty);
  const [sheet, setSheet] = useSheetState(initialSheet);
  const { values, errors, impliedTimeOfDay } = form;
  const clearsReplies = savedRequest && savedRequest.durationMin !== values.duration;

  function openSheet(nextSheet: OpenSheet) {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }

  function submitForm() {
    Keyboard.dismiss();
    void form.submitForm(async (body, timeZone) => {
      await onSubmit(body, timeZone);
      playSuccessHaptic();
      allowNavigation();
      onSubmitted();
    });
  }

  return (
    <Screen
      header={<AppBar title={title} leading="close" />}
      footer={
        <Footer
          primary={{ label: submitLabel, isLoading: form.isSubmitting, onPress: submitForm }}
          secondary={{ label: 'Cancel', onPress: navigateBack }}
        >
          <FieldError message={summarizeErrors(form)} />
        </Footer>
      }
    >
      <OfflineBanner message="We’ll send this when you’re back." />
      {notice ?? <LineInput form={form} onOpenSheet={openSheet} />}
      <PeopleField form={form} onOpenSheet={(target) => openSheet({ name: 'people', ...target })} />
      <DurationField form={form} onOpenSheet={() => openSheet({ name: 'duration' })} />
      {clearsReplies && (
        <Banner
          tone="warning"
          message="A new length clears the replies, so we’ll ask everyone again."
        />
      )}
      <RowGroup>
        <FormRow
          icon="edit-3"
          label={FIELD_LABELS.title}
          value={values.title.trim()}
          placeholder="What’s the plan?"
          error={errors.title}
          onPress={() => openSheet({ name: 'title' })}
        />
        <FormRow
          icon="calendar"
          label={FIELD_LABELS.dates}
          value={values.dates && formatDateSelection(values.dates)}
          subtitle={values.dates?.weekdays && formatWeekdaySelection(values.dates.weekdays)}
          placeholder="Pick your dates"
          error={errors.dates}
          onPress={() => openSheet({ name: 'dates' })}
        />
        <FormRow
          icon="sunset"
          label={FIELD_LABELS.time}
          value={
            impliedTimeOfDay
              ? TIME_OF_DAY_LABELS[impliedTimeOfDay]
              : formatTimeSelection(values.time)
          }
          error={errors.time}
          onPress={() => openSheet({ name: 'time' })}
        />
        <FormRow
          icon="user"
          label={FIELD_LABELS.profileId}
          value={form.profile?.name}
          placeholder="Your usual one"
          error={errors.profileId}
          onPress={() => openSheet({ name: 'profile' })}
        />
        <FormRow
          icon="map-pin"
          label="Place and note"
          value={[values.location.trim(), values.note.trim()].filter(Boolean).join(' · ')}
          maxTitleLines={2}
          error={errors.location ?? errors.note}
          onPress={() => openSheet({ name: 'details' })}
        />
      </RowGroup>
      {sheet && <FormSheet {...sheet} form={form} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
