import { useState, type ReactNode } from 'react';

import { FailureBanner } from './FailureBanner';
import type { IconName } from './Icon';
import { ListRow, OptionRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { useAsyncAction } from './useAsyncAction';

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
  const selectAction = useAsyncAction(async (option: Value) => {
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
          <FailureBanner error={selectAction.error} />
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option}
                title={labels[option]}
                isSelected={option === value}
                onPress={() => selectAction.runAction(option)}
              />
            ))}
          </RowGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}
