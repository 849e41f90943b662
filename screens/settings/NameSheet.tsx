import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z, type ZodString } from 'zod';

import { Sheet } from '@/components/design-system';
import { DISCARD_DIALOG, FormTextField } from '@/components/form';
import { useFeedback } from '@/contexts/FeedbackContext';
import { getErrorMessage } from '@/lib/api/errors';

interface NameSheetProps {
  title: string;
  hint: string;
  initialName: string;
  /** The API's schema of the name. */
  nameSchema: ZodString;
  /** A rejection is shown under the field. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet(props: NameSheetProps) {
  const { title, hint, initialName, nameSchema, onSave, onClose } = props;
  const formSchema = z.object({ name: z.string().trim().min(1, 'Enter a name.').pipe(nameSchema) });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const { isDirty, isSubmitting } = form.formState;
  const { confirm } = useFeedback();

  async function dismissSheet() {
    if (!isDirty || (await confirm(DISCARD_DIALOG))) onClose();
  }

  const submitName = form.handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
      onClose();
    } catch (error) {
      form.setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isOpen
      title={title}
      onClose={dismissSheet}
      secondary={{ label: 'Cancel', onPress: onClose }}
      primary={{
        label: 'Save',
        isLoading: isSubmitting,
        onPress: () => submitName(),
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint={hint}
        maxLength={nameSchema.maxLength ?? undefined}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
