import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createProfileInput, profileSchema } from '@/components/profile';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccount } from '@/hooks/useAccountChanges';
import { useHolidayRegions } from '@/hooks/useHolidayRegions';
import { useSaveProfile } from '@/hooks/useProfiles';
import { applyApiError } from '@/lib/api/errors';
import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { zAccountUpdate } from '@/lib/api/generated/zod.gen';
import { getDeviceLocale } from '@/lib/deviceLocale';
import { playSuccessHaptic } from '@/lib/haptics';
import { findHolidayRegion } from '@/lib/holidayRegions';

const displayNameSchema = zAccountUpdate.shape.displayName.unwrap().unwrap();

export const MAX_DISPLAY_NAME_LENGTH = displayNameSchema.maxLength ?? undefined;

const firstProfileSchema = profileSchema.extend({
  displayName: z.string().trim().min(1, 'Enter your name.').pipe(displayNameSchema),
});

/** Saving the first profile completes onboarding, upon which the root navigator opens Home. */
export function useFirstProfileForm() {
  const queryClient = useQueryClient();
  const displayName = useAccount().data?.displayName ?? '';
  const { data: countries = [] } = useHolidayRegions();
  const updateAccount = useUpdateAccount();
  const saveProfile = useSaveProfile();
  const [profileId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(firstProfileSchema),
    defaultValues: { ...createProfileInput('Social'), displayName },
  });
  const { country: holidayRegion } = findHolidayRegion(countries, getDeviceLocale().regionCode);

  const submitForm = form.handleSubmit(async ({ displayName: enteredName, ...input }) => {
    try {
      const body = { displayName: enteredName, holidayRegion: holidayRegion?.code };
      const account = await updateAccount.mutateAsync(body);
      await saveProfile.mutateAsync({ profileId, input });
      playSuccessHaptic();
      const onboardedAccount = { ...account, defaultProfileId: profileId, isOnboarded: true };
      queryClient.setQueryData(getAccountQueryKey(), onboardedAccount);
    } catch (error) {
      applyApiError(form, error);
    }
  });

  return { form, holidayRegion, submitForm };
}

export type FirstProfileForm = ReturnType<typeof useFirstProfileForm>;
