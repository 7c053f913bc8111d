import { sumBy } from 'es-toolkit';
import { Fragment, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createDisplayStyle } from '@/lib/theme/typography';

const MAX_FONT_SIZE = 56;
const UNIT_SCALE = 0.52;
/** An upper bound for a glyph's average width with word spacing, as a fraction of its font size. */
const GLYPH_WIDTH = 0.57;

interface ValuePart {
  valueText: string;
  /** Follows `valueText` directly, at `UNIT_SCALE` of its font size. */
  unit?: string;
}

/** Depends on character counts alone, so the size stays constant while a countdown ticks. */
function fitFontSize(parts: readonly ValuePart[], availableWidth: number): number {
  const glyphCount = sumBy(
    parts,
    ({ valueText, unit = '' }) => valueText.length + unit.length * UNIT_SCALE,
  );
  return Math.min(MAX_FONT_SIZE, Math.floor(availableWidth / (glyphCount * GLYPH_WIDTH)));
}

/** One line of large values on a trip colour, sized to fit. An ancestor supplies its label. */
export function DisplayValue({ parts }: { parts: readonly ValuePart[] }): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontSize = fitFontSize(parts, availableWidth);

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}>
      <AppText
        accessible={false}
        // Android otherwise sends an accessibility event for every change of the text.
        importantForAccessibility="no"
        color="onPrimary"
        numberOfLines={1}
        allowFontScaling={false}
        style={createDisplayStyle(fontSize)}
      >
        {parts.map(({ valueText, unit }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {valueText}
            <Text style={{ fontSize: fontSize * UNIT_SCALE }}>{unit}</Text>
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}
