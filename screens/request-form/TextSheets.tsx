import { Chip, ChipGroup } from '@/components/design-system';
import { TextField } from '@/components/form';
import { MAX_TEXT_LENGTHS } from '@/lib/requestLimits';

import { FieldSheet, type FormSheetProps } from './FieldSheet';

const TITLE_SUGGESTIONS = ['Dinner', 'Coffee', 'Lunch', 'Drinks', 'Game night', 'Study session'];

export function TitleSheet({ form, onClose }: FormSheetProps) {
  const { values, setValues, errors } = form;
  return (
    <FieldSheet title="What’s the plan?" onClose={onClose}>
      <TextField
        label="Title"
        hint={`${values.title.trim().length} of ${MAX_TEXT_LENGTHS.title} characters`}
        error={errors.title}
        value={values.title}
        onChangeText={(title) => setValues({ title })}
        onSubmitEditing={onClose}
        autoFocus
        returnKeyType="done"
      />
      <ChipGroup>
        {TITLE_SUGGESTIONS.map((title) => (
          <Chip
            key={title}
            label={title}
            isSelected={values.title === title}
            onPress={() => setValues({ title })}
          />
        ))}
      </ChipGroup>
    </FieldSheet>
  );
}

export function DetailsSheet({ form, onClose }: FormSheetProps) {
  const { values, setValues, errors } = form;
  return (
    <FieldSheet title="Place and note" onClose={onClose}>
      <TextField
        label="Place"
        icon="map-pin"
        placeholder="Noodle bar on 5th"
        hint="We send it out with the final time."
        error={errors.location}
        value={values.location}
        onChangeText={(location) => setValues({ location })}
        autoFocus
      />
      <TextField
        label="Note"
        placeholder="Anything people should know"
        error={errors.note}
        value={values.note}
        onChangeText={(note) => setValues({ note })}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
    </FieldSheet>
  );
}
