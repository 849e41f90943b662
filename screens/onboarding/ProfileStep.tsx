import { Controller, useFormState } from 'react-hook-form';

import { Row, RowGroup } from '@/components/design-system';
import { FormTextField, ToggleRow } from '@/components/form';
import { MAX_PROFILE_NAME_LENGTH, TimeZonePicker, WeekEditor } from '@/components/profile';

import { StepScreen } from './StepScreen';
import { type FirstProfileForm, MAX_DISPLAY_NAME_LENGTH } from './useFirstProfileForm';
import type { StepNavigation } from './useOnboardingStep';

interface ProfileStepProps extends FirstProfileForm {
  navigation: StepNavigation;
}

export function ProfileStep({ navigation, form, holidayRegion, submitForm }: ProfileStepProps) {
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const hasFieldError = Boolean(errors.displayName ?? errors.name ?? errors.windows);
  const formError = errors.root?.message ?? errors.timeZone?.message;
  return (
    <StepScreen
      navigation={navigation}
      title="Make it yours"
      subtitle="Tell us your name and when you like to meet. You can change it all later."
      error={hasFieldError ? 'Check the marked field above.' : formError}
      primary={{ label: 'Finish', isLoading: isSubmitting, onPress: () => submitForm() }}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        placeholder="The name friends know you by"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="name"
        label="Profile name"
        hint="Add more profiles later, such as one for work."
        maxLength={MAX_PROFILE_NAME_LENGTH}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="windows"
        render={({ field, fieldState }) => (
          <WeekEditor
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="timeZone"
          render={({ field }) => (
            <Row
              title="Time zone"
              trailing={<TimeZonePicker value={field.value} onChange={field.onChange} />}
            />
          )}
        />
        {holidayRegion && (
          <Controller
            control={control}
            name="skipsHolidays"
            render={({ field }) => (
              <ToggleRow
                label="Skip public holidays"
                value={Boolean(field.value)}
                onChange={field.onChange}
                subtitle={holidayRegion.name}
              />
            )}
          />
        )}
      </RowGroup>
    </StepScreen>
  );
}
