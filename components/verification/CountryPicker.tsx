import { rawTimeZones } from '@vvo/tzdb';
import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '@/components/design-system';
import { SearchableList, type SearchableOption } from '@/components/SearchableList';
import { sizes } from '@/constants/theme';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { compareNames } from '@/lib/search';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));

interface CountryPickerProps {
  value: CountryCode;
  onChange: (regionCode: CountryCode) => void;
}

/** The selected country, then those that the server can text, then the others, each by name. */
function listCountryOptions(selectedCode: CountryCode, supportedCodes: string[] | undefined) {
  const options = getCountries()
    .flatMap((code): SearchableOption<CountryCode>[] => {
      const title = COUNTRY_NAMES.get(code);
      if (!title) return [];
      const detail = `+${getCountryCallingCode(code)}`;
      const isUnsupported = supportedCodes && !supportedCodes.includes(code);
      const subtitle = isUnsupported ? 'We can’t text this country' : undefined;
      return [{ value: code, title, subtitle, detail, keywords: `${code} ${detail}` }];
    })
    .sort((first, second) => compareNames(first.title, second.title));
  return [
    ...new Set([
      ...options.filter(({ value }) => value === selectedCode),
      ...options.filter(({ value }) => supportedCodes?.includes(value)),
      ...options,
    ]),
  ];
}

function CountryList({ value, onChange }: CountryPickerProps) {
  const supportedCodes = useServiceInfo().data?.smsCountryCodes;
  return (
    <SearchableList
      label="Search by country or code"
      emptyMessage="No country matches. Try its calling code, such as +44."
      options={listCountryOptions(value, supportedCodes)}
      value={value}
      onSelect={onChange}
    />
  );
}

/** A button with the calling code, which opens the searchable list of countries. */
export function CountryPicker({ value, onChange }: CountryPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const callingCode = `+${getCountryCallingCode(value)}`;
  return (
    <>
      <Touchable
        aria-label={`Country code: ${COUNTRY_NAMES.get(value) ?? value} ${callingCode}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Text variant="cardTitle">{callingCode}</Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      <Sheet hasList title="Country code" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountryList
          value={value}
          onChange={(regionCode) => {
            onChange(regionCode);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    minWidth: sizes.touchTarget,
  },
});
