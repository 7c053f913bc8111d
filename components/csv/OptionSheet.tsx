import type { ReactNode } from 'react';

import { OptionRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';

interface OptionSheetProps<Value> {
  title: string;
  isVisible: boolean;
  options: readonly { value: Value; title: string; description?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Must set `isVisible` to false. Also called after `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    if (value !== selectedValue) onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetContent>
        <RowGroup>
          {options.map(({ value, ...rowProps }) => (
            <OptionRow
              key={rowProps.title}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
