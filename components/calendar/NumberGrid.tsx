import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { formatTwoDigits } from '@/lib/dates/clockTime';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

const COLUMN_COUNT = 6;
/** Six columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.6;

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number | null;
  onSelect: (value: number) => void;
}

/** A single choice among two-digit numbers. */
export function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {chunk(values, COLUMN_COUNT).map((rowValues, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowValues.map((value) => (
              <Touchable
                key={value}
                role="radio"
                aria-label={`${label} ${formatTwoDigits(value)}`}
                aria-checked={value === selectedValue}
                onPress={() => onSelect(value)}
                style={[styles.option, value === selectedValue && styles.selectedOption]}
              >
                <AppText
                  variant="cardTitle"
                  color={value === selectedValue ? 'onPrimary' : 'label'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {formatTwoDigits(value)}
                </AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZE.touchTarget,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
