import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DayCount } from '@/components/ui/DayCount';
import { CheckboxIcon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { ItemText } from '@/lib/imports/importText';
import { SIZE, SPACING } from '@/lib/theme/metrics';

const CHECKBOX_WIDTH = 52;

interface SelectableRowProps extends ItemText {
  dayCount?: number;
  /** A button at the end of the row. */
  action?: ReactNode;
  isSelected: boolean;
  onToggle: () => void;
  /** Called for a press beside the checkbox. Without it, the whole row is the checkbox. */
  onOpen?: () => void;
}

/** An entry of a file that the user can include or leave out. */
export function SelectableRow({
  title,
  summary,
  remarks,
  spokenText,
  dayCount,
  action,
  isSelected,
  onToggle,
  onOpen,
}: SelectableRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <View style={[layoutStyles.fill, styles.text]}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        {summary !== '' && (
          <AppText variant="caption" color="tertiaryLabel">
            {summary}
          </AppText>
        )}
        {remarks.map((remark, index) => (
          <AppText key={index} variant="caption" color="primaryLabel">
            {remark}
          </AppText>
        ))}
      </View>
      {dayCount !== undefined && !isLargeText && <DayCount dayCount={dayCount} />}
    </>
  );
  return (
    <>
      <View style={styles.row}>
        <View style={!onOpen && layoutStyles.fill}>
          <Touchable
            role="checkbox"
            aria-label={spokenText}
            aria-checked={isSelected}
            onPress={onToggle}
            style={styles.target}
          >
            <View style={styles.checkbox}>
              <CheckboxIcon isChecked={isSelected} />
            </View>
            {!onOpen && content}
          </Touchable>
        </View>
        {onOpen && (
          <View style={layoutStyles.fill}>
            <Touchable aria-label={`Edit ${title}`} onPress={onOpen} style={styles.target}>
              {content}
            </Touchable>
          </View>
        )}
        {!isLargeText && action}
      </View>
      {isLargeText && action && <View style={styles.stackedAction}>{action}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  target: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.mainButton },
  checkbox: { alignItems: 'center', width: CHECKBOX_WIDTH },
  text: { paddingVertical: 9, paddingRight: SPACING.sm },
  stackedAction: {
    alignItems: 'flex-start',
    paddingLeft: CHECKBOX_WIDTH,
    paddingBottom: SPACING.sm,
  },
});
