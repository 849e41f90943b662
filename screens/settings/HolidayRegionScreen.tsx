import { useState } from 'react';

import { AppBar, Button, RowGroup, Screen, ScreenTitle, Sheet } from '@/components/design-system';
import { FormRow } from '@/components/form';
import { QueryContent } from '@/components/QueryContent';
import { SearchableList, type SearchableOption } from '@/components/SearchableList';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccount } from '@/hooks/useAccountChanges';
import { useRequireConnection } from '@/hooks/useConnection';
import { useHolidayRegions } from '@/hooks/useHolidayRegions';
import type { HolidayRegion } from '@/lib/api/generated';
import { getDeviceLocale } from '@/lib/deviceLocale';
import { findHolidayRegion } from '@/lib/holidayRegions';
import { getCountryKeywords } from '@/lib/search';

type RegionOption = SearchableOption<string | undefined>;

/** A search also finds subdivisions, so that "Scotland" needs no second step. */
function listCountryOptions(countries: HolidayRegion[]): RegionOption[] {
  return [
    ...countries.map(({ code, name }) => ({
      value: code,
      title: name,
      keywords: getCountryKeywords(code),
    })),
    ...countries.flatMap((country) =>
      country.subdivisions.map(({ code, name }) => ({
        value: code,
        title: name,
        subtitle: country.name,
        requiresQuery: true,
      })),
    ),
  ];
}

function listSubdivisionOptions(country: HolidayRegion): RegionOption[] {
  return [
    { value: country.code, title: 'National holidays only' },
    ...country.subdivisions.map(({ code, name }) => ({ value: code, title: name })),
  ];
}

function HolidayRegionFields({ countries }: { countries: HolidayRegion[] }) {
  const savedCode = useAccount().data?.holidayRegion;
  const updateAccount = useUpdateAccount();
  const requireConnection = useRequireConnection();
  const { showToast, showError } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'country' | 'subdivision' | null>(null);

  const code = updateAccount.isPending ? updateAccount.variables.holidayRegion : savedCode;
  const { country, subdivision } = findHolidayRegion(countries, code);
  const { country: deviceCountry } = findHolidayRegion(countries, getDeviceLocale().regionCode);
  const closeSheet = () => setOpenSheet(null);

  function saveRegion(holidayRegion: string | null = null) {
    closeSheet();
    if (!requireConnection('change your holiday region')) return;
    const message = holidayRegion ? 'Holiday region saved' : 'Holiday region removed';
    updateAccount.mutate(
      { holidayRegion },
      { onSuccess: () => showToast({ message }), onError: showError },
    );
  }

  return (
    <>
      <RowGroup>
        <FormRow
          icon="flag"
          iconTone="accent"
          label="Country"
          value={country?.name}
          placeholder="None"
          onPress={() => setOpenSheet('country')}
        />
        {country && country.subdivisions.length > 0 && (
          <FormRow
            icon="map-pin"
            iconTone="accent"
            label="State or region"
            value={subdivision?.name}
            placeholder="National holidays only"
            onPress={() => setOpenSheet('subdivision')}
          />
        )}
      </RowGroup>
      {country && <Button variant="secondary" label="Remove region" onPress={() => saveRegion()} />}
      {!country && deviceCountry && (
        <Button
          variant="tinted"
          label={`Use ${deviceCountry.name}`}
          onPress={() => saveRegion(deviceCountry.code)}
        />
      )}

      {openSheet === 'country' && (
        <Sheet isOpen hasList title="Country" onClose={closeSheet}>
          <SearchableList
            label="Search for your region"
            emptyMessage="We don’t know the holidays there. Check the spelling, or try the country."
            options={listCountryOptions(countries)}
            value={code ?? undefined}
            onSelect={saveRegion}
          />
        </Sheet>
      )}
      {openSheet === 'subdivision' && country && (
        <Sheet isOpen hasList title={country.name} onClose={closeSheet}>
          <SearchableList
            label="Search states and regions"
            emptyMessage="No state or region has that name."
            options={listSubdivisionOptions(country)}
            value={code ?? undefined}
            onSelect={saveRegion}
          />
        </Sheet>
      )}
    </>
  );
}

export function HolidayRegionScreen() {
  const regionsQuery = useHolidayRegions();
  return (
    <Screen header={<AppBar />}>
      <ScreenTitle
        title="Holiday region"
        subtitle="Optional. We won’t suggest your public holidays, unless a profile turns that off."
      />
      <QueryContent query={regionsQuery}>
        {(countries) => <HolidayRegionFields countries={countries} />}
      </QueryContent>
    </Screen>
  );
}
