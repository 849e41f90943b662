import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppBar,
  Avatar,
  EmptyState,
  IconButton,
  Row,
  ScreenTitle,
  SwipeRow,
  Text,
} from '@/components/design-system';
import { TextField } from '@/components/form';
import { GroupedListScreen } from '@/components/GroupedListScreen';
import { QueryContent } from '@/components/QueryContent';
import { spacing } from '@/constants/theme';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useRequireConnection } from '@/hooks/useConnection';
import { useContacts, useDeleteContact, useRenameContact } from '@/hooks/useContacts';
import type { Contact } from '@/lib/api/generated';
import { zContactUpdate } from '@/lib/api/generated/zod.gen';
import { formatDestination, getPersonKey, getPersonName } from '@/lib/people';
import { searchPeople } from '@/lib/peopleSearch';

import { NameSheet } from './NameSheet';

const MIN_SEARCHABLE_COUNT = 8;

interface ContactRowProps {
  contact: Contact;
  onRename: (contact: Contact) => void;
  onRemove: (contact: Contact) => void;
}

const ContactRow = memo(function ContactRow({ contact, onRename, onRemove }: ContactRowProps) {
  const name = getPersonName(contact);
  const removeContact = () => onRemove(contact);
  return (
    <SwipeRow action={{ label: 'Remove', icon: 'trash-2', onPress: removeContact }}>
      <View style={styles.contact}>
        <View style={styles.row}>
          <Row
            leading={<Avatar id={getPersonKey(contact)} name={contact.name} />}
            title={name}
            subtitle={contact.name ? formatDestination(contact) : 'Tap to add a name'}
            aria-label={`Rename ${name}`}
            hasChevron={false}
            onPress={() => onRename(contact)}
          />
        </View>
        <IconButton icon="x" color="muted" label={`Remove ${name}`} onPress={removeContact} />
      </View>
    </SwipeRow>
  );
});

export function SavedPeopleScreen() {
  const contactsQuery = useContacts();
  const renameContact = useRenameContact();
  const { mutate: deleteContact } = useDeleteContact();
  const requireConnection = useRequireConnection();
  const { confirm, showToast, showError } = useFeedback();
  const [searchText, setSearchText] = useState('');
  const [renamedContact, setRenamedContact] = useState<Contact | null>(null);

  const contacts = contactsQuery.data ?? [];
  const hasSearch = contacts.length >= MIN_SEARCHABLE_COUNT || searchText !== '';

  const startRenaming = useCallback(
    (contact: Contact) => {
      if (requireConnection('rename someone')) setRenamedContact(contact);
    },
    [requireConnection],
  );

  const confirmRemoval = useCallback(
    async (contact: Contact) => {
      if (!requireConnection('remove someone')) return;
      const name = getPersonName(contact);
      const isConfirmed = await confirm({
        title: `Remove ${name}?`,
        message: 'They stay in the plans you already made, and we don’t tell them.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      deleteContact(
        { path: { contact_id: contact.id } },
        { onSuccess: () => showToast({ message: `${name} removed` }), onError: showError },
      );
    },
    [requireConnection, confirm, deleteContact, showToast, showError],
  );

  function renderEmptyState() {
    return searchText ? (
      <Text color="secondary" align="center" style={styles.noMatch}>
        Nobody matches. Try another name or number.
      </Text>
    ) : (
      <EmptyState
        icon="users"
        hasAvatars
        title="Nobody saved yet"
        message="The people you invite to a plan show up here."
      />
    );
  }

  return (
    <>
      <GroupedListScreen
        header={<AppBar />}
        data={searchPeople(contacts, searchText)}
        keyExtractor={(contact) => contact.id}
        onRefresh={contactsQuery.refetch}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title="Saved people"
              subtitle="Use these names when you message us, as in “dinner with Sam”. Tap one to rename it."
            />
            {hasSearch && (
              <TextField
                label="Search saved people"
                isLabelHidden
                placeholder="Search by name or number"
                icon="search"
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
              />
            )}
          </>
        }
        ListEmptyComponent={<QueryContent query={contactsQuery}>{renderEmptyState}</QueryContent>}
        renderRow={(contact) => (
          <ContactRow contact={contact} onRename={startRenaming} onRemove={confirmRemoval} />
        )}
      />
      {renamedContact && (
        <NameSheet
          title="Rename"
          hint={formatDestination(renamedContact)}
          initialName={renamedContact.name}
          nameSchema={zContactUpdate.shape.name}
          onSave={(name) =>
            renameContact.mutateAsync({ path: { contact_id: renamedContact.id }, body: { name } })
          }
          onClose={() => setRenamedContact(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contact: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1 },
  noMatch: { padding: spacing.xl },
});
