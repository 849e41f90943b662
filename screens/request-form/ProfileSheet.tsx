import { Text } from '@/components/design-system';
import { Select } from '@/components/form';
import { formatTimeZone } from '@/lib/format';

import { FieldSheet, type FormSheetProps } from './FieldSheet';

export function ProfileSheet({ form, onClose }: FormSheetProps) {
  const { profile, profiles } = form;
  return (
    <FieldSheet title="Which profile?" onClose={onClose}>
      {profile ? (
        <Select
          label="Profile"
          isLabelHidden
          hint={`We look within the hours of your ${profile.name} profile, in ${formatTimeZone(profile.timeZone)} time.`}
          error={form.errors.profileId}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={profile.id}
          onChange={(profileId) => form.setValues({ profileId })}
        />
      ) : (
        <Text color="secondary">
          Your profiles haven’t loaded yet, so this plan will use your usual one.
        </Text>
      )}
    </FieldSheet>
  );
}
