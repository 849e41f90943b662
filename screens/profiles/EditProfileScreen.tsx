import { useLocalSearchParams } from 'expo-router';

import { AppBar, EmptyState, navigateBack, Screen } from '@/components/design-system';
import { QueryContent } from '@/components/QueryContent';
import { useProfiles } from '@/hooks/useProfiles';

import { ProfileEditor } from './ProfileEditor';

export function EditProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profilesQuery = useProfiles();
  const profile = profilesQuery.data?.find((candidate) => candidate.id === id);
  if (profile) return <ProfileEditor profile={profile} />;

  return (
    <Screen header={<AppBar leading="close" title="Edit profile" />}>
      <QueryContent query={profilesQuery}>
        {() => (
          <EmptyState
            icon="clock"
            tone="neutral"
            title="This profile is gone"
            message="It may have been deleted on another device."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
