import { chunk } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';
import { TRIP_COLORS } from '@/lib/theme/tripColors';

import { useTripField } from './useTripField';

const SWATCH_ROWS = chunk(TRIP_COLORS, 6);

export const ColorField = memo(function ColorField(): ReactNode {
  const { field } = useTripField('color');
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.rows}>
        {SWATCH_ROWS.map((swatches, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {swatches.map(({ name, hex }) => (
              <Touchable
                key={hex}
                role="radio"
                aria-label={name}
                aria-checked={hex === field.value}
                onPress={() => field.onChange(hex)}
                style={[styles.swatch, { backgroundColor: hex }]}
              >
                {hex === field.value && <Icon name="checkmark" size={24} color="onPrimary" />}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
  },
});
