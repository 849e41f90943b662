import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, EmptyState, Footer, Row, RowGroup, Screen } from '@/components/design-system';
import { FieldError } from '@/components/form';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useKeepAccount } from '@/hooks/useAccountChanges';
import { getErrorMessage } from '@/lib/api/errors';
import { toZonedMoment } from '@/lib/format';

export function DeletionPendingScreen() {
  const erasureDate = useAccount().data?.erasureDate;
  const { signOut } = useSession();
  const keepAccount = useKeepAccount();
  const { showToast } = useFeedback();
  const [errorMessage, setErrorMessage] = useState<string>();
  if (!erasureDate) return null;

  // Success unmounts this screen, which would skip the callbacks of `mutate`.
  async function cancelDeletion() {
    try {
      await keepAccount.mutateAsync();
      showToast({ message: 'Welcome back. Your account is staying.' });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Footer
          secondary={{ label: 'Sign out', onPress: () => signOut() }}
          primary={{
            label: 'Keep my account',
            isLoading: keepAccount.isPending,
            onPress: cancelDeletion,
          }}
        >
          <FieldError message={errorMessage} />
        </Footer>
      }
    >
      <EmptyState
        icon="clock"
        tone="warning"
        title="Deletion pending"
        message="You asked us to delete your data. There’s still time to change your mind."
      />
      <RowGroup>
        <Row
          icon="trash-2"
          iconTone="error"
          overline="Everything will be erased on"
          title={toZonedMoment(erasureDate).format('dddd, MMMM D, YYYY')}
        />
      </RowGroup>
      <Banner message="Keeping your account keeps your profiles, goals and people. Cancelled plans stay cancelled, and calendars need connecting again." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
