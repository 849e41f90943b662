import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from '@/components/design-system';
import { DISCARD_DIALOG, FieldError, FormTextField } from '@/components/form';
import { useFeedback } from '@/contexts/FeedbackContext';
import { applyApiError } from '@/lib/api/errors';
import type { RequestDetail, RequestDetailsInput } from '@/lib/api/generated';
import { MAX_TEXT_LENGTHS } from '@/lib/requestLimits';

import type { RequestActions } from './useRequestActions';

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use up to ${maxLength} characters.`);

const detailsSchema = z.object({
  title: createTextSchema(MAX_TEXT_LENGTHS.title).min(1, 'Give your plan a title.'),
  location: createTextSchema(MAX_TEXT_LENGTHS.location),
  note: createTextSchema(MAX_TEXT_LENGTHS.note),
});

interface DetailsSheetProps {
  request: RequestDetail;
  actions: RequestActions;
  /** The values of an edit that the server refused, which replace those of `request`. */
  refusedDetails?: RequestDetailsInput;
  onClose: () => void;
}

/** Edits the title, location and note, which needs no new search. */
export function DetailsSheet({ request, actions, refusedDetails, onClose }: DetailsSheetProps) {
  const { confirm } = useFeedback();
  const { title, location, note } = refusedDetails ?? request;
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { title, location: location ?? '', note: note ?? '' },
  });
  const { control, formState } = form;
  const { isDirty, isSubmitting, errors } = formState;

  const saveDetails = form.handleSubmit(async (body) => {
    try {
      await actions.submitChange({ type: 'editDetails', body });
      onClose();
    } catch (error) {
      applyApiError(form, error);
    }
  });

  async function closeSheet() {
    const hasUnsavedChanges = isDirty || refusedDetails !== undefined;
    if (!hasUnsavedChanges || (await confirm(DISCARD_DIALOG))) onClose();
  }

  return (
    <Sheet
      isOpen
      title="Edit details"
      onClose={closeSheet}
      secondary={{ label: 'Cancel', onPress: closeSheet }}
      primary={{ label: 'Save', isLoading: isSubmitting, onPress: () => saveDetails() }}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="location"
        label="Place"
        icon="map-pin"
        hint="We’ll tell everyone who’s going about a new place."
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <FieldError message={errors.root?.message} />
    </Sheet>
  );
}
