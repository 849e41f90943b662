import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AppBar,
  Badge,
  Button,
  Footer,
  navigateBack,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from '@/components/design-system';
import { FieldError, Stepper, Toggle, ToggleRow, useUnsavedChangesGuard } from '@/components/form';
import { OfflineBanner } from '@/components/OfflineBanner';
import { createProfileInput, profileSchema, WeekEditor } from '@/components/profile';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useHolidayRegionName } from '@/hooks/useHolidayRegions';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useSaveProfile } from '@/hooks/useProfiles';
import { applyApiError } from '@/lib/api/errors';
import type { Profile } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';

import {
  BUFFER_STEPS,
  formatBuffer,
  formatNotice,
  NOTICE_STEPS,
  MAX_PER_DAY_STEPS,
} from './limits';
import { ProfileNameField } from './ProfileNameField';
import { useProfileDeletion } from './useProfileDeletion';

const formSchema = profileSchema.extend({ isDefault: z.boolean() });

export type ProfileFormValues = z.infer<typeof formSchema>;

const LIMIT_FIELDS = [
  {
    name: 'minNoticeHours',
    label: 'Notice',
    hint: 'Before a plan starts',
    steps: NOTICE_STEPS,
    formatValue: formatNotice,
  },
  {
    name: 'bufferMinutes',
    label: 'Buffer',
    hint: 'Around busy times',
    steps: BUFFER_STEPS,
    formatValue: formatBuffer,
  },
  { name: 'maxPerDay', label: 'Plans per day', hint: 'At most', steps: MAX_PER_DAY_STEPS },
] as const;

/** Edits `profile`, or creates one if it is undefined. */
export function ProfileEditor({ profile }: { profile?: Profile }) {
  const [profileId] = useState(() => profile?.id ?? randomUUID());
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: profile ?? { ...createProfileInput(''), isDefault: false },
  });
  const { control, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);
  const saveProfile = useSaveProfile();
  const requestDeletion = useProfileDeletion();
  const holidayRegionName = useHolidayRegionName();
  const isCompact = useIsCompactWidth();
  const { showToast } = useFeedback();

  function closeEditor() {
    allowNavigation();
    navigateBack();
  }

  async function submitProfile({ isDefault, ...input }: ProfileFormValues) {
    try {
      await saveProfile.mutateAsync({ profileId, input, makesDefault: isDefault });
    } catch (error) {
      applyApiError(form, error);
      return;
    }
    playSuccessHaptic();
    showToast({ message: 'Profile saved' });
    closeEditor();
  }

  async function deleteAndClose(deletedProfile: Profile) {
    if (await requestDeletion(deletedProfile)) closeEditor();
  }

  return (
    <Screen
      header={<AppBar leading="close" title={profile ? 'Edit profile' : 'New profile'} />}
      footer={
        <Footer
          secondary={{ label: 'Cancel', onPress: navigateBack }}
          primary={{
            label: 'Save',
            isLoading: isSubmitting,
            onPress: () => form.handleSubmit(submitProfile)(),
          }}
        >
          <FieldError message={(errors.root ?? errors.timeZone ?? errors.windows)?.message} />
        </Footer>
      }
    >
      <OfflineBanner message="Connect to save changes." />
      <ProfileNameField control={control} />
      <Controller
        control={control}
        name="windows"
        render={({ field }) => <WeekEditor value={field.value} onChange={field.onChange} />}
      />

      <SectionLabel label="Limits" />
      <RowGroup>
        {LIMIT_FIELDS.map(({ name, hint, ...stepperProps }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Row
                title={stepperProps.label}
                subtitle={!isCompact && hint}
                trailing={
                  <Stepper {...stepperProps} value={field.value} onChange={field.onChange} />
                }
              />
            )}
          />
        ))}
      </RowGroup>

      <SectionLabel label="Options" />
      <RowGroup>
        <Controller
          control={control}
          name="skipsHolidays"
          render={({ field }) => (
            <ToggleRow
              label="Skip public holidays"
              value={field.value}
              onChange={field.onChange}
              subtitle={
                holidayRegionName === null
                  ? 'Applies once you pick a holiday region in Settings'
                  : holidayRegionName
              }
            />
          )}
        />
        <Controller
          control={control}
          name="isDefault"
          render={({ field }) => (
            <Row
              title="Default profile"
              subtitle="Used unless you pick another"
              trailing={
                profile?.isDefault ? (
                  <Badge label="Default" icon="star" />
                ) : (
                  <Toggle label="Default profile" value={field.value} onChange={field.onChange} />
                )
              }
            />
          )}
        />
      </RowGroup>

      {profile && (
        <Button
          variant="destructiveTinted"
          icon="trash-2"
          label="Delete profile"
          onPress={() => deleteAndClose(profile)}
        />
      )}
    </Screen>
  );
}
