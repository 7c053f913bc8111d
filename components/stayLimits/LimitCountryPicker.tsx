import { omit, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { DatePicker } from '@/components/calendar/DateSheet';
import { CountryCheckboxRow } from '@/components/countries/CountryCheckboxRow';
import { CountryChecklist } from '@/components/countries/CountryChecklist';
import { CountryFilterControls } from '@/components/countries/CountryFilterControls';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { createThemedStyles } from '@/components/ui/theme';
import { getContinent, type Continent } from '@/lib/countries/continents';
import type { Country } from '@/lib/countries/countries';
import type { CountryItem, CountryListFilter } from '@/lib/countries/countryList';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { StayLimit } from '@/lib/settings/stayLimit';
import { formatCountryCount } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';

type LimitCountries = StayLimit['countries'];

interface LimitCountryPickerProps {
  countries: LimitCountries;
  onChange: (countries: LimitCountries) => void;
  onDone: () => void;
}

function findCommonContinent(countryCodes: readonly string[]): Continent | null {
  const [continent = null, ...otherContinents] = uniq(countryCodes.map(getContinent));
  return otherContinents.length === 0 ? continent : null;
}

/** The content of a sheet: the country list, with an optional start date for each country. */
export function LimitCountryPicker({
  countries,
  onChange,
  onDone,
}: LimitCountryPickerProps): ReactNode {
  const styles = useStyles();
  const countryCodes = Object.keys(countries);
  const [filter, setFilter] = useState<CountryListFilter>({
    query: '',
    continent: findCommonContinent(countryCodes),
  });
  // The country outlives `isCalendarVisible`, so that the sheet keeps its content while it closes.
  const [editedCountry, setEditedCountry] = useState<Country | null>(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  // Checking a country again restores its start date.
  const [previousCountries, setPreviousCountries] = useState(countries);

  function toggleCountry({ country: { code }, isChecked }: CountryItem): void {
    setPreviousCountries({ ...previousCountries, ...countries });
    onChange(
      isChecked
        ? omit(countries, [code])
        : { ...countries, [code]: previousCountries[code] ?? null },
    );
  }

  function setStartDate({ code }: Country, startDate: CalendarDate | null): void {
    onChange({ ...countries, [code]: startDate });
    setIsCalendarVisible(false);
  }

  function openCalendar(country: Country): void {
    Keyboard.dismiss();
    setEditedCountry(country);
    setIsCalendarVisible(true);
  }

  function renderCountry(item: CountryItem): ReactNode {
    const { country, isChecked } = item;
    const startDate = countries[country.code];
    const dateButton = {
      label: startDate ? 'Date' : '+ Date',
      spokenLabel: `Date from which ${country.name} counts`,
      onPress: () => openCalendar(country),
    };
    return (
      <CountryCheckboxRow
        item={item}
        description={startDate ? `From ${formatDate(startDate)}` : undefined}
        detailButton={isChecked ? dateButton : undefined}
        onToggle={() => toggleCountry(item)}
      />
    );
  }

  return (
    <>
      <CountryFilterControls filter={filter} onChange={setFilter} />
      <CountryChecklist
        checkedCodes={new Set(countryCodes)}
        checkedLabel="chosen"
        filter={filter}
        renderCountry={renderCountry}
      />
      <View style={styles.footer}>
        <Button label={`Done · ${formatCountryCount(countryCodes.length)}`} onPress={onDone} />
      </View>
      {editedCountry && (
        <Sheet
          title={`${editedCountry.name} counts from`}
          isVisible={isCalendarVisible}
          onClose={() => setIsCalendarVisible(false)}
        >
          <SheetContent
            footer={
              <Button
                label="Always counts"
                variant="secondary"
                onPress={() => setStartDate(editedCountry, null)}
              />
            }
          >
            <DatePicker
              date={countries[editedCountry.code] ?? null}
              onSelect={(date) => setStartDate(editedCountry, date)}
            />
          </SheetContent>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
