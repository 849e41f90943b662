import {
  AppBar,
  Avatar,
  Button,
  EmptyState,
  ListScreen,
  Row,
  ScreenTitle,
} from '@/components/design-system';
import { QueryContent } from '@/components/QueryContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useBlockedUsers, useUnblockUser } from '@/hooks/useBlockedUsers';
import { useRequireConnection } from '@/hooks/useConnection';
import type { BlockedUser } from '@/lib/api/generated';

import { GroupedListItem } from './GroupedListItem';

export function BlockedPeopleScreen() {
  const usersQuery = useBlockedUsers();
  const users = usersQuery.data ?? [];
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
    <ListScreen
      header={<AppBar />}
      data={users}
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
      renderItem={({ item: user, index }) => (
        <GroupedListItem index={index} itemCount={users.length}>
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
        </GroupedListItem>
      )}
    />
  );
}
