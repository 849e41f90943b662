import { useFeedback } from '@/contexts/FeedbackContext';
import { useRequireConnection } from '@/hooks/useConnection';
import { useDeleteProfile, useProfiles } from '@/hooks/useProfiles';
import type { Profile } from '@/lib/api/generated';

/** Returns a function that deletes a profile after confirmation, and resolves to whether it did. */
export function useProfileDeletion(): (profile: Profile) => Promise<boolean> {
  const { data: profiles = [] } = useProfiles();
  const deleteProfile = useDeleteProfile();
  const requireConnection = useRequireConnection();
  const { confirm, showToast, showError } = useFeedback();

  return async (profile) => {
    // The server makes the oldest remaining profile the default.
    const oldestOtherProfile = profiles.find(({ id }) => id !== profile.id);
    if (!oldestOtherProfile) {
      await confirm({
        title: 'This is your only profile',
        message: 'You need at least one profile. Add another before you delete this one.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return false;
    }
    if (!requireConnection('delete a profile')) return false;

    const defaultNote = profile.isDefault
      ? ` “${oldestOtherProfile.name}” becomes your default.`
      : '';
    const isConfirmed = await confirm({
      title: `Delete “${profile.name}”?`,
      message: `Plans you made with it stay as they are.${defaultNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await deleteProfile.mutateAsync(profile.id);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({ message: 'Profile deleted' });
    return true;
  };
}
