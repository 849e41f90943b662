import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Banner, Chip, ChipGroup, SectionLabel } from '@/components/design-system';
import { FieldError } from '@/components/form';
import { spacing } from '@/constants/theme';
import { getPersonKey, getPersonName } from '@/lib/people';

import { FIELD_LABELS } from './labels';
import type { PeopleSheetTarget } from './PeopleSheet';
import type { RequestFormModel } from './useRequestForm';

/** More chips than this would push the other fields off the screen. */
const MAX_COLLAPSED_COUNT = 8;

interface PeopleFieldProps {
  form: RequestFormModel;
  onOpenSheet: (target?: PeopleSheetTarget) => void;
}

export function PeopleField({ form, onOpenSheet }: PeopleFieldProps) {
  const { people } = form.values;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && people.length > MAX_COLLAPSED_COUNT;
  const visiblePeople = isCollapsed ? people.slice(0, MAX_COLLAPSED_COUNT - 2) : people;
  return (
    <View style={styles.field}>
      <SectionLabel label={FIELD_LABELS.people} count={people.length || undefined} />
      <ChipGroup>
        {visiblePeople.map((person) => {
          const key = getPersonKey(person);
          const name = getPersonName(person);
          return (
            <Chip
              key={key}
              label={name}
              leading={<Avatar id={key} name={name} size={28} />}
              isRemovable
              onPress={() => form.changePeople({ removed: person })}
            />
          );
        })}
        {isCollapsed && (
          <Chip
            label={`${people.length - visiblePeople.length} more`}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          label={people.length > 0 ? 'Add' : 'Add people'}
          aria-label="Add people"
          icon="user-plus"
          isSelected
          onPress={() => onOpenSheet()}
        />
      </ChipGroup>
      <FieldError message={form.errors.people} />
      {form.personErrors.map((personError, index) => (
        <Banner
          key={index}
          tone="error"
          title={`${getPersonName(personError.person)}:`}
          message={personError.message}
          action={{ label: 'Fix this', onPress: () => onOpenSheet({ personError }) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
