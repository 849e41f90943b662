import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar, Button } from '@/components/design-system';
import { FieldError } from '@/components/form';
import { radii, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useDeletePhoto, useUploadPhoto } from '@/hooks/useAccountChanges';
import { useRequireConnection } from '@/hooks/useConnection';
import { getErrorMessage } from '@/lib/api/errors';
import type { Account } from '@/lib/api/generated';

export function AccountPhoto({ account: { id, displayName, photoPath } }: { account: Account }) {
  const { colors } = useTheme();
  const { photoPicker } = useDeviceServices();
  const uploadPhoto = useUploadPhoto();
  const deletePhoto = useDeletePhoto();
  const requireConnection = useRequireConnection();
  const { confirm, showToast, showError } = useFeedback();
  const isBusy = uploadPhoto.isPending || deletePhoto.isPending;

  async function changePhoto() {
    if (!requireConnection('change your photo')) return;
    const photo = await photoPicker.pickPhoto().catch(() => {
      showToast({ message: 'We couldn’t open that photo. Try another one.', tone: 'error' });
    });
    if (!photo) return;
    uploadPhoto.mutate(photo, { onSuccess: () => showToast({ message: 'Photo saved' }) });
  }

  async function confirmRemoval() {
    if (!requireConnection('remove your photo')) return;
    const isConfirmed = await confirm({
      title: 'Remove your photo?',
      message: 'People will see your initial instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    uploadPhoto.reset();
    deletePhoto.mutate(undefined, { onError: showError });
  }

  return (
    <View style={styles.container}>
      <View style={styles.avatar}>
        <Avatar id={id} name={displayName} photoPath={photoPath} size={104} />
        {isBusy && (
          <View
            style={[StyleSheet.absoluteFill, styles.spinner, { backgroundColor: colors.scrim }]}
          >
            <ActivityIndicator aria-label="Saving your photo" color={colors.onPrimary} />
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="small"
          icon="camera"
          label={photoPath ? 'Change photo' : 'Add a photo'}
          disabled={isBusy}
          onPress={changePhoto}
        />
        {photoPath ? (
          <Button
            variant="secondary"
            size="small"
            label="Remove"
            aria-label="Remove photo"
            disabled={isBusy}
            onPress={confirmRemoval}
          />
        ) : null}
      </View>
      {uploadPhoto.error && <FieldError message={getErrorMessage(uploadPhoto.error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  avatar: { alignSelf: 'center' },
  spinner: { justifyContent: 'center', borderRadius: radii.pill },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
