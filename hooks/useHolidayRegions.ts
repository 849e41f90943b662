import { useQuery } from '@tanstack/react-query';

import { listHolidayRegionsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatHolidayRegion } from '@/lib/holidayRegions';

import { useAccount } from './useAccount';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useHolidayRegions({ enabled = true } = {}) {
  return useQuery({
    ...listHolidayRegionsOptions(),
    enabled,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: false,
    refetchOnReconnect: true,
  });
}

/** The name of the account's holiday region: null if it has none, undefined while loading. */
export function useHolidayRegionName(): string | null | undefined {
  const code = useAccount().data?.holidayRegion;
  const { data: countries } = useHolidayRegions({ enabled: Boolean(code) });
  return code ? countries && formatHolidayRegion(countries, code) : null;
}
