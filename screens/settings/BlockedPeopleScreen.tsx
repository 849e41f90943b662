import { AppBar, Avatar, Button, EmptyState, Row, ScreenTitle } from '@/components/design-system';
import { GroupedListScreen } from '@/components/GroupedListScreen';
import { QueryContent } from '@/components/QueryContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useBlockedUsers, useUnblockUser } from '@/hooks/useBlockedUsers';
import { useRequireConnection } from '@/hooks/useConnection';
import type { BlockedUser } from '@/lib/api/generated';

export function BlockedPeopleScreen() {
  const usersQuery = useBlockedUsers();
  const unblockUser = useUnblockUser();
  const requireConnection = useRequireConnection();
  const { confirm, showToast, showError } = useFeedback();

  async function confirmUnblock({ id, displayName }: BlockedUser) {
    if (!requireConnection('unblock someone')) return;
    const isConfirmed = await confirm({
      title: `Unblock ${displayName}?`,
      message: 'They can invite you again, and see whether the suggested times suit you.',
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) return;
    unblockUser.mutate(
      { path: { user_id: id } },
      {
        onSuccess: () => showToast({ message: `${displayName} is unblocked` }),
        onError: showError,
      },
    );
  }

  return (
    <GroupedListScreen
      header={<AppBar />}
      data={usersQuery.data ?? []}
      keyExtractor={(user) => user.id}
      onRefresh={usersQuery.refetch}
      ListHeaderComponent={
        <ScreenTitle
          title="Blocked people"
          subtitle="You don’t get their invitations, and they can’t see when you’re free. We don’t tell them."
        />
      }
      ListEmptyComponent={
        <QueryContent query={usersQuery}>
          {() => (
            <EmptyState
              icon="shield"
              title="Nobody is blocked"
              message="To block someone, open a plan they invited you to and use its menu."
            />
          )}
        </QueryContent>
      }
      renderRow={(user) => (
        <Row
          leading={<Avatar id={user.id} name={user.displayName} photoPath={user.photoPath} />}
          title={user.displayName}
          trailing={
            <Button
              variant="tinted"
              size="small"
              label="Unblock"
              aria-label={`Unblock ${user.displayName}`}
              onPress={() => confirmUnblock(user)}
            />
          }
        />
      )}
    />
  );
}
