import { useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { DATE_ORDERS, parseDateCell, type DateOrder } from '@/lib/csv/dateCell';
import { DATE_ORDER_LABELS, describeDateOrder } from '@/lib/csv/dateOrderText';
import type { TripCsv } from '@/lib/csv/parseTripCsv';

import { OptionSheet } from './OptionSheet';

const DEFAULT_EXAMPLE = '03/04/26';

interface DateOrderRowProps {
  csv: TripCsv;
  icon?: IconName;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderRow({ csv, icon, onChange }: DateOrderRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const example = csv.dateExample ?? parseDateCell(DEFAULT_EXAMPLE);
  const dateOrder = csv.dateOrders.length === 1 ? csv.dateOrders[0] : undefined;

  function getDescription(): string {
    if (dateOrder) return describeDateOrder(example, dateOrder);
    return csv.dateExample ? `Choose how to read ${example.text}` : 'Read as written';
  }

  return (
    <>
      <ListRow
        icon={icon}
        title="Dates"
        description={getDescription()}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Date order"
        isVisible={isSheetVisible}
        options={DATE_ORDERS.map((order) => ({
          value: order,
          title: DATE_ORDER_LABELS[order],
          description: describeDateOrder(example, order),
        }))}
        selectedValue={dateOrder}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
