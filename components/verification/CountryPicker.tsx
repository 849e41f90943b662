import { rawTimeZones } from '@vvo/tzdb';
import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/design-system';
import { SearchableList, type SearchableOption } from '@/components/SearchableList';
import { sizes } from '@/constants/theme';
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { compareNames, getCountryKeywords } from '@/lib/search';

import { editPhoneInput } from './phoneInput';
import type { DestinationForm } from './useDestinationForm';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));

export const COUNTRY_LIST_TITLE = 'Country code';

/** The selected country, then those that the server can text, then the others, each by name. */
function listCountryOptions(selectedCode: CountryCode, supportedCodes: string[] | undefined) {
  const options = getCountries()
    .flatMap((code): SearchableOption<CountryCode>[] => {
      const title = COUNTRY_NAMES.get(code);
      if (!title) return [];
      const detail = `+${getCountryCallingCode(code)}`;
      const isUnsupported = supportedCodes && !supportedCodes.includes(code);
      const subtitle = isUnsupported ? 'We can’t text this country' : undefined;
      const keywords = `${getCountryKeywords(code)} ${detail}`;
      return [{ value: code, title, subtitle, detail, keywords }];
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

/** Sets the country of `form`. It fills a Sheet that has `hasList`. */
export function CountryList({
  form,
  onSelected,
}: {
  form: DestinationForm;
  onSelected: () => void;
}) {
  const supportedCodes = useServiceInfo().data?.smsCountryCodes;
  const { phone, changePhone } = form;
  return (
    <SearchableList
      label="Search by country or code"
      emptyMessage="No country matches. Try its calling code, such as +44."
      options={listCountryOptions(phone.regionCode, supportedCodes)}
      value={phone.regionCode}
      onSelect={(regionCode) => {
        changePhone(editPhoneInput({ ...phone, regionCode }, phone.text));
        onSelected();
      }}
    />
  );
}

/** Shows the calling code of `regionCode`. */
export function CountryButton({
  regionCode,
  onPress,
}: {
  regionCode: CountryCode;
  onPress: () => void;
}) {
  const callingCode = `+${getCountryCallingCode(regionCode)}`;
  return (
    <Touchable
      aria-label={`Country code: ${COUNTRY_NAMES.get(regionCode) ?? regionCode} ${callingCode}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.button}
    >
      <Text variant="cardTitle">{callingCode}</Text>
      <Icon name="chevron-down" size={16} color="secondary" />
    </Touchable>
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
