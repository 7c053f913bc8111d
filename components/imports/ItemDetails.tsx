import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListRow, OptionRow, StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetContent } from '@/components/ui/SheetContent';
import { getCountry } from '@/lib/countries/countries';
import { toDateRange } from '@/lib/dates/rangeSelection';
import { getItemText } from '@/lib/imports/importText';
import { listCountryChoices } from '@/lib/imports/itemEdits';
import { getItemFields, type PreviewItem } from '@/lib/imports/previewItem';
import { TRIP_GROUPING } from '@/lib/storage/fieldGroups';
import { FIELD_GROUP_TEXT } from '@/lib/trips/fieldGroupText';
import type { TripContent } from '@/lib/trips/trip';
import { formatSchedule } from '@/lib/trips/tripText';
import { useToday } from '@/store/hooks';

interface ItemDetailsProps {
  item: PreviewItem;
  onSelectCountry: (countryCode: string) => void;
  onEdit: (subject: 'country' | 'dates') => void;
}

function UpdateChanges({ trip, content }: Record<'trip' | 'content', TripContent>): ReactNode {
  return (
    <RowGroup title="What changes">
      {TRIP_GROUPING.listDifferentGroups(trip, content).map((group) => {
        const { label, formatValue } = FIELD_GROUP_TEXT[group];
        const description = `Now: ${formatValue(trip)}\nIn the file: ${formatValue(content)}`;
        return <StaticRow key={group} title={label} description={description} />;
      })}
    </RowGroup>
  );
}

export function ItemDetails({ item, onSelectCountry, onEdit }: ItemDetailsProps): ReactNode {
  const today = useToday();
  const { action, candidate } = item;
  const { remarks } = getItemText(item, today);
  const { countryCode, ...fields } = getItemFields(item);
  const range = toDateRange(fields);
  const suggestions = listCountryChoices(candidate).map((choice) => getCountry(choice.countryCode));
  const countryPrompt = suggestions.length > 0 ? 'Choose another' : 'Not set';
  return (
    <SheetContent>
      {remarks.length > 0 && (
        <Banner tone="info" icon="information-circle-outline" message={remarks.join('\n')} />
      )}
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(({ code, flag, name }) => (
            <OptionRow
              key={code}
              emoji={flag}
              title={name}
              isSelected={false}
              onPress={() => onSelectCountry(code)}
            />
          ))}
        </RowGroup>
      )}
      {action.type === 'updateTrip' && (
        <UpdateChanges trip={action.trip} content={action.content} />
      )}
      <RowGroup>
        <ListRow
          icon="earth-outline"
          title="Country"
          description={countryCode ? getCountry(countryCode).name : countryPrompt}
          onPress={() => onEdit('country')}
        />
        <ListRow
          icon="calendar-outline"
          title="Dates"
          description={range ? formatSchedule(range, today) : 'Not set'}
          onPress={() => onEdit('dates')}
        />
      </RowGroup>
    </SheetContent>
  );
}
