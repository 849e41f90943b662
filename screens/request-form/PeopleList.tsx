import { memo, useMemo } from 'react';
import { Linking, SectionList, StyleSheet, View } from 'react-native';

import {
  Avatar,
  Banner,
  LIST_WINDOW_SIZE,
  Row,
  RowGroup,
  SectionLabel,
  SelectableCard,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useContacts } from '@/hooks/useContacts';
import {
  formatDestination,
  getPersonKey,
  getPersonName,
  normalizePhoneNumber,
  type Person,
} from '@/lib/people';
import { findPeopleByKeys, searchPeople } from '@/lib/peopleSearch';

import { useDeviceContacts } from './useDeviceContacts';

/** Without a search, more than this would bury the address book. */
const MAX_RECENT_COUNT = 8;

interface PeopleListProps {
  searchText: string;
  /** Listed first. */
  candidates?: Person[];
  /** Those who are neither recent nor a contact get a section of their own. */
  selectedPeople: Person[];
  isSelected: (person: Person) => boolean;
  onPress: (person: Person) => void;
  onTypePerson: () => void;
}

/** The recent people and the contacts that match `searchText`. */
export function PeopleList(props: PeopleListProps) {
  const { searchText, candidates = [], selectedPeople, isSelected, onPress, onTypePerson } = props;
  const { data: savedContacts } = useContacts();
  const contacts = useDeviceContacts();
  const savedPeople = useMemo(
    () => (savedContacts ?? []).map(({ name, channel, handle }) => ({ name, channel, handle })),
    [savedContacts],
  );

  const savedMatches = searchPeople(savedPeople, searchText);
  const savedCandidates = findPeopleByKeys(savedMatches, candidates.map(getPersonKey));
  const recentPeople = savedMatches.filter((person) => !savedCandidates.includes(person));
  const matchingContacts = searchPeople(contacts.people, searchText);
  const listedKeys = findPeopleByKeys(
    [...candidates, ...recentPeople, ...matchingContacts],
    selectedPeople.map(getPersonKey),
  ).map(getPersonKey);
  const addedPeople = searchPeople(selectedPeople, searchText).filter(
    (person) => !listedKeys.includes(getPersonKey(person)),
  );
  const typedNumber = normalizePhoneNumber(searchText);
  const isNewNumber =
    typedNumber && addedPeople.length + recentPeople.length + matchingContacts.length === 0;
  const typedPeople: Person[] = isNewNumber
    ? [{ name: '', channel: 'sms', handle: typedNumber }]
    : [];
  const recentCount = searchText || contacts.people.length === 0 ? undefined : MAX_RECENT_COUNT;

  const sections = [
    { key: 'Best matches', data: candidates },
    { key: 'New number', data: typedPeople },
    { key: 'Added', data: addedPeople },
    { key: 'Recent', data: recentPeople.slice(0, recentCount) },
    { key: 'Contacts', data: matchingContacts },
  ].filter(({ data }) => data.length > 0);

  // Results come first, because the keyboard leaves room for few rows.
  const hasSearchResults = searchText.trim() !== '' && sections.length > 0;
  const otherSources = <OtherSources contacts={contacts} onTypePerson={onTypePerson} />;

  return (
    <SectionList
      sections={sections}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasSearchResults ? null : otherSources}
      ListFooterComponent={hasSearchResults ? otherSources : null}
      ListEmptyComponent={
        <Text color="muted" align="center" style={styles.empty}>
          {searchText.trim()
            ? `Nobody here matches “${searchText.trim()}”. Type their number or handle instead.`
            : 'The people you invite will show up here next time.'}
        </Text>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel label={section.key} />
        </View>
      )}
      renderItem={({ item }) => (
        <PersonOption person={item} isSelected={isSelected(item)} onPress={() => onPress(item)} />
      )}
    />
  );
}

interface OtherSourcesProps {
  contacts: ReturnType<typeof useDeviceContacts>;
  onTypePerson: () => void;
}

function OtherSources({ contacts, onTypePerson }: OtherSourcesProps) {
  return (
    <View style={styles.otherSources}>
      <RowGroup>
        <Row icon="at-sign" title="Type a number or handle" onPress={onTypePerson} />
        {contacts.status === 'undetermined' && (
          <Row
            icon="book"
            title="Pick from your contacts"
            subtitle="We save only the people you pick."
            onPress={contacts.requestContacts}
          />
        )}
      </RowGroup>
      {contacts.status === 'denied' && (
        <Banner
          tone="neutral"
          icon="lock"
          title="Contacts are off."
          message="You can still type a number or handle."
          action={{ label: 'Open phone settings', onPress: () => Linking.openSettings() }}
        />
      )}
      {contacts.status === 'failed' && (
        <Banner
          tone="error"
          message="We couldn’t read your contacts."
          action={{ label: 'Try again', onPress: contacts.requestContacts }}
        />
      )}
    </View>
  );
}

interface PersonOptionProps {
  person: Person;
  isSelected: boolean;
  onPress: () => void;
}

function PersonOption({ person, ...cardProps }: PersonOptionProps) {
  return (
    <View style={styles.option}>
      <SelectableCard {...cardProps}>
        <PersonLabel person={person} />
      </SelectableCard>
    </View>
  );
}

/** Memoized because it parses the phone number, which is slow. */
const PersonLabel = memo(function PersonLabel({ person }: { person: Person }) {
  const name = getPersonName(person);
  const destination = formatDestination(person);
  return (
    <>
      <Avatar id={getPersonKey(person)} name={name} />
      <View style={styles.optionText}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="muted">
          {destination === name ? 'Text message' : destination}
        </Text>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // The list spans the sheet's gutters, so that it does not clip a selected card's outline.
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  otherSources: { gap: spacing.md, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
  sectionHeader: { marginBottom: spacing.sm },
  option: { marginBottom: spacing.sm },
  optionText: { flex: 1 },
});
