import { useRef } from 'react';

import { useAsyncAction, type AsyncAction } from '@/components/ui/useAsyncAction';
import type { VisitedCountries } from '@/lib/settings/settings';
import { useStores } from '@/store/StoreProvider';

/** Marks or unmarks a country. Marking it again restores its year, so an accidental tap loses nothing. */
export function useToggleVisited(): AsyncAction<[countryCode: string]> {
  const { settingsStore } = useStores();
  const removedYearsRef = useRef<VisitedCountries>({});

  function toggleCountry(
    visitedCountries: VisitedCountries,
    countryCode: string,
  ): VisitedCountries {
    const { [countryCode]: markedYear, ...otherCountries } = visitedCountries;
    if (markedYear === undefined) {
      return { ...otherCountries, [countryCode]: removedYearsRef.current[countryCode] ?? null };
    }
    removedYearsRef.current[countryCode] = markedYear;
    return otherCountries;
  }

  return useAsyncAction((countryCode: string) =>
    settingsStore.updateSettings(({ visitedCountries }) => ({
      visitedCountries: toggleCountry(visitedCountries, countryCode),
    })),
  );
}
