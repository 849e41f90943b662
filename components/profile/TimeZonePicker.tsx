import { useState } from 'react';

import { Chip, Sheet } from '@/components/design-system';
import { SearchableList } from '@/components/SearchableList';
import { formatTimeZone } from '@/lib/format';
import { listTimeZoneOptions } from '@/lib/timeZones';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneList({ value, onChange }: TimeZonePickerProps) {
  return (
    <SearchableList
      label="Search by city or country"
      emptyMessage="No match. Try your country or the nearest large city."
      options={listTimeZoneOptions(value)}
      value={value}
      onSelect={onChange}
    />
  );
}

/** A chip with the zone's city, which opens the searchable list. */
export function TimeZonePicker({ value, onChange }: TimeZonePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const city = formatTimeZone(value);
  return (
    <>
      <Chip
        icon="globe"
        label={city}
        aria-label={`Time zone: ${city}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet hasList title="Time zone" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TimeZoneList
          value={value}
          onChange={(timeZone) => {
            onChange(timeZone);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
