import { router } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  IconButton,
  ListScreen,
  type MenuItem,
  MenuSheet,
  ScreenTitle,
  SwipeRow,
} from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useRequireConnection } from '@/hooks/useConnection';
import { useProfiles, useSetDefaultProfile } from '@/hooks/useProfiles';
import type { Profile } from '@/lib/api/generated';

import { ProfileCard } from './ProfileCard';
import { useProfileDeletion } from './useProfileDeletion';

const ONE_PROFILE_TIP = 'Add a second profile to keep work hours apart from your free time.';
const SEVERAL_PROFILES_TIP =
  'When you’re invited, we use your profile with the same name as the organizer’s, or else your default.';

function sortDefaultFirst(profiles: Profile[]): Profile[] {
  return [...profiles].sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
}

function openEditor(profile: Profile) {
  router.push(`/profiles/${profile.id}`);
}

export function ProfilesScreen() {
  const profilesQuery = useProfiles();
  const profiles = profilesQuery.data;
  const setDefaultProfile = useSetDefaultProfile();
  const requestDeletion = useProfileDeletion();
  const requireConnection = useRequireConnection();
  const { showToast, showError } = useFeedback();
  const [menuProfile, setMenuProfile] = useState<Profile | null>(null);

  function makeDefault(profile: Profile) {
    if (!requireConnection('change your default profile')) return;
    setDefaultProfile.mutate(profile.id, {
      onSuccess: () => showToast({ message: `“${profile.name}” is now your default` }),
      onError: showError,
    });
  }

  function buildMenuItems(profile: Profile): MenuItem[] {
    const items: (MenuItem | false)[] = [
      { icon: 'edit-2', title: 'Edit', onPress: () => openEditor(profile) },
      !profile.isDefault && {
        icon: 'star',
        title: 'Make default',
        onPress: () => makeDefault(profile),
      },
      {
        icon: 'trash-2',
        title: 'Delete profile',
        isDestructive: true,
        onPress: () => requestDeletion(profile),
      },
    ];
    return items.filter((item) => item !== false);
  }

  return (
    <>
      <ListScreen
        data={profiles && sortDefaultFirst(profiles)}
        keyExtractor={(profile) => profile.id}
        onRefresh={profilesQuery.refetch}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title="Profiles"
              trailing={
                <IconButton
                  icon="plus"
                  variant="tinted"
                  label="New profile"
                  onPress={() => requireConnection('add a profile') && router.push('/profiles/new')}
                />
              }
            />
            <OfflineBanner message="Connect to change your profiles." />
          </>
        }
        ListEmptyComponent={<QueryPlaceholder query={profilesQuery} />}
        ListFooterComponent={
          profiles && (
            <Banner message={profiles.length > 1 ? SEVERAL_PROFILES_TIP : ONE_PROFILE_TIP} />
          )
        }
        renderItem={({ item: profile }) => (
          <SwipeRow
            isCard
            action={{ label: 'Delete', icon: 'trash-2', onPress: () => requestDeletion(profile) }}
          >
            <ProfileCard
              profile={profile}
              onPress={() => openEditor(profile)}
              onMenuPress={() => setMenuProfile(profile)}
            />
          </SwipeRow>
        )}
      />
      {menuProfile && (
        <MenuSheet
          title={menuProfile.name}
          items={buildMenuItems(menuProfile)}
          onClose={() => setMenuProfile(null)}
        />
      )}
    </>
  );
}
