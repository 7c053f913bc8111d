import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, OptionRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

export const SETTING_FAILURE_MESSAGE =
  'That change couldn’t be saved. Free up some space and try again.';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => Promise<void>;
}

/** A setting with a few options, chosen in a sheet that stays open if the save fails. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selection = useAsyncAction(async (option: Value) => {
    await onChange(option);
    setIsSheetVisible(false);
  });
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={labels[value]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <SheetContent>
          {selection.error && <Banner message={SETTING_FAILURE_MESSAGE} />}
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option}
                title={labels[option]}
                isSelected={option === value}
                onPress={() => selection.runAction(option)}
              />
            ))}
          </RowGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}
