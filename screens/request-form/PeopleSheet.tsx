import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, type ButtonProps, Sheet } from '@/components/design-system';
import { TextField } from '@/components/form';
import type { ParsedPerson } from '@/lib/api/generated';
import { getPersonKey, type Person } from '@/lib/people';
import { formatPeopleCount } from '@/lib/requestFormat';
import { MAX_PERSON_COUNT } from '@/lib/requestLimits';

import type { FormSheetProps } from './FieldSheet';
import { PeopleList } from './PeopleList';
import { createEntryValues, PersonEntry, personEntrySchema } from './PersonEntry';
import { type PersonError, TOO_MANY_PEOPLE_MESSAGE } from './validation';

/** With neither property, the sheet adds and removes any number of people. */
export interface PeopleSheetTarget {
  /** A name in the one-line text to identify. The other unresolved names follow it. */
  unresolvedPerson?: ParsedPerson;
  /** A person whom the server refused, to correct. */
  personError?: PersonError;
}

/** Shows either the list of known people or the fields for typing one. */
export function PeopleSheet(props: FormSheetProps & PeopleSheetTarget) {
  const { form, onClose, personError } = props;
  const [unresolvedPerson, setUnresolvedPerson] = useState(props.unresolvedPerson);
  const refusedPerson = personError?.person;
  const [searchText, setSearchText] = useState(unresolvedPerson?.text ?? '');
  const [isTyping, setIsTyping] = useState(Boolean(refusedPerson));
  const [isLimitShown, setIsLimitShown] = useState(false);
  const entryForm = useForm({
    resolver: zodResolver(personEntrySchema),
    defaultValues: refusedPerson && { ...refusedPerson, handle: refusedPerson.handle ?? '' },
  });

  const { people } = form.values;
  const selectedKeys = people.map(getPersonKey);
  const isSelected = (person: Person) => selectedKeys.includes(getPersonKey(person));

  function addPerson(person: Person) {
    const exceedsLimit = people.length >= MAX_PERSON_COUNT && !refusedPerson && !isSelected(person);
    setIsLimitShown(exceedsLimit);
    if (exceedsLimit) return;

    if (unresolvedPerson) {
      const name = person.name || createEntryValues(unresolvedPerson.text).name;
      form.changePeople({ added: { ...person, name } });
      dismissUnresolvedPerson(unresolvedPerson);
    } else {
      form.changePeople({ added: person, removed: refusedPerson });
      setSearchText('');
      if (refusedPerson) onClose();
    }
    setIsTyping(false);
  }

  function dismissUnresolvedPerson({ text }: ParsedPerson) {
    form.dismissTexts([text]);
    const nextPerson = form.unresolvedPeople.find((person) => person.text !== text);
    if (!nextPerson) return onClose();
    setUnresolvedPerson(nextPerson);
    setSearchText(nextPerson.text);
  }

  function togglePerson(person: Person) {
    if (unresolvedPerson || !isSelected(person)) return addPerson(person);
    form.changePeople({ removed: person });
    setIsLimitShown(false);
  }

  function startTyping() {
    entryForm.reset(createEntryValues(searchText));
    setIsTyping(true);
  }

  const limitBanner = isLimitShown && <Banner tone="warning" message={TOO_MANY_PEOPLE_MESSAGE} />;
  const title = unresolvedPerson ? `Who’s ${unresolvedPerson.text}?` : 'Who’s coming?';

  if (isTyping) {
    const submitEntry = entryForm.handleSubmit(addPerson);
    return (
      <Sheet
        isOpen
        title={refusedPerson ? 'Check their details' : title}
        onClose={onClose}
        primary={{ label: refusedPerson ? 'Save' : 'Add person', onPress: () => submitEntry() }}
        secondary={
          refusedPerson
            ? { label: 'Cancel', onPress: onClose }
            : { label: 'Back', onPress: () => setIsTyping(false) }
        }
      >
        {personError && <Banner tone="error" message={personError.message} />}
        {limitBanner}
        <PersonEntry entryForm={entryForm} onSubmit={() => submitEntry()} />
      </Sheet>
    );
  }

  const listButton: ButtonProps = unresolvedPerson
    ? {
        label: `Leave ${unresolvedPerson.text} out`,
        variant: 'secondary',
        onPress: () => dismissUnresolvedPerson(unresolvedPerson),
      }
    : {
        label: people.length ? `Done · ${formatPeopleCount(people.length)}` : 'Done',
        onPress: onClose,
      };
  return (
    <Sheet isOpen hasList title={title} onClose={onClose} primary={listButton}>
      <TextField
        label="Search by name or number"
        isLabelHidden
        placeholder="Search by name or number"
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      {limitBanner}
      <PeopleList
        searchText={searchText}
        candidates={unresolvedPerson?.candidates}
        selectedPeople={people}
        isSelected={isSelected}
        onPress={togglePerson}
        onTypePerson={startTyping}
      />
    </Sheet>
  );
}
