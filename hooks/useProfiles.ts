import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteProfile,
  type Profile,
  type ProfileInput,
  saveProfile,
  setDefaultProfile,
} from '@/lib/api/generated';
import {
  listProfilesOptions,
  listProfilesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { refreshQueries } from '@/lib/queryClient';

/** The profiles, oldest first. */
export function useProfiles() {
  return useQuery(listProfilesOptions());
}

/** The default profile decides the account's `isOnboarded` and the time zone of the goals. */
function updateProfiles(queryClient: QueryClient, update: (profiles: Profile[]) => Profile[]) {
  queryClient.setQueryData<Profile[]>(
    listProfilesQueryKey(),
    (profiles) => profiles && update(profiles),
  );
  void refreshQueries(queryClient, ['profiles', 'account', 'goals']);
}

function mergeProfile(profiles: Profile[], saved: Profile): Profile[] {
  const mergedProfiles = profiles.map((profile) =>
    profile.id === saved.id
      ? saved
      : { ...profile, isDefault: profile.isDefault && !saved.isDefault },
  );
  return mergedProfiles.includes(saved) ? mergedProfiles : [...mergedProfiles, saved];
}

interface SaveProfileVariables {
  /** For a new profile, a UUID that stays the same across attempts. */
  profileId: string;
  input: ProfileInput;
  makesDefault?: boolean;
}

export function useSaveProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ profileId, input, makesDefault }: SaveProfileVariables) => {
      const path = { profile_id: profileId };
      const { data: profile } = await saveProfile({ path, body: input });
      const changesDefault = makesDefault && !profile.isDefault;
      return changesDefault ? (await setDefaultProfile({ path })).data : profile;
    },
    onSuccess: (saved) => updateProfiles(queryClient, (profiles) => mergeProfile(profiles, saved)),
  });
}

export function useSetDefaultProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (profileId: string) =>
      (await setDefaultProfile({ path: { profile_id: profileId } })).data,
    onSuccess: (saved) => updateProfiles(queryClient, (profiles) => mergeProfile(profiles, saved)),
  });
}

export function useDeleteProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profileId: string) => deleteProfile({ path: { profile_id: profileId } }),
    onSuccess: (_response, profileId) =>
      updateProfiles(queryClient, (profiles) => profiles.filter(({ id }) => id !== profileId)),
  });
}
