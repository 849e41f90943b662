import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppBar, Footer, Row, RowGroup, Screen, ScreenTitle } from '@/components/design-system';
import { FieldError, FormTextField } from '@/components/form';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useDeleteAccount } from '@/hooks/useAccountChanges';
import { applyApiError } from '@/lib/api/errors';
import type { DeletionRequest } from '@/lib/api/generated';

const CONFIRMATION_WORD = 'DELETE';

const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine((text) => text.toUpperCase() === CONFIRMATION_WORD),
});

export function DeleteDataScreen() {
  const form = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { confirmation: '' },
  });
  const { errors, isValid, isSubmitting } = form.formState;
  const deleteAccount = useDeleteAccount();
  const { showToast } = useFeedback();

  async function submitDeletion(body: DeletionRequest) {
    try {
      await deleteAccount.mutateAsync({ body });
      showToast({ message: 'You’re signed out. We’ll erase your data within 30 days.' });
    } catch (error) {
      applyApiError(form, error);
    }
  }

  return (
    <Screen
      header={<AppBar />}
      footer={
        <Footer
          isPlain
          primary={{
            label: 'Delete my data',
            variant: 'destructive',
            disabled: !isValid,
            isLoading: isSubmitting,
            onPress: () => form.handleSubmit(submitDeletion)(),
          }}
        >
          <FieldError message={errors.root?.message} />
        </Footer>
      }
    >
      <ScreenTitle title="Delete my data" />
      <OfflineBanner message="Connect to delete your data." />
      <RowGroup>
        <Row
          icon="x-circle"
          iconTone="error"
          title="Right away"
          subtitle="We sign you out everywhere, remove your calendars, decline your invitations, and cancel the plans you organize. We tell the people in them."
        />
        <Row
          icon="trash-2"
          iconTone="error"
          title="Within 30 days"
          subtitle="Your account, photo, profiles, goals, saved people and messages are erased for good."
        />
        <Row
          icon="rotate-ccw"
          title="If you change your mind"
          subtitle="Sign in before then to keep your account."
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}
