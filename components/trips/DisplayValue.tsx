import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createDisplayStyle } from '@/lib/theme/typography';

const MAX_FONT_SIZE = 56;
const UNIT_SCALE = 0.52;
/** An upper bound for a glyph's average width with word spacing, as a fraction of its font size. */
const GLYPH_WIDTH = 0.57;

interface TextSegment {
  text: string;
  /** The segment's font size as a fraction of the value's. */
  scale: number;
}

/** Splits "12d 04h" into "12", "d", " 04" and "h", with the units at `UNIT_SCALE`. */
function splitNumbersAndUnits(text: string): TextSegment[] {
  return text
    .split(/( ?[a-z]+)/)
    .map((part) => ({ text: part, scale: /[a-z]/.test(part) ? UNIT_SCALE : 1 }));
}

/** Depends on character counts alone, so the size stays constant while a countdown ticks. */
function fitFontSize(segments: TextSegment[], availableWidth: number): number {
  const relativeWidth = sumBy(
    segments,
    ({ text, scale }) => text.trim().length * scale * GLYPH_WIDTH,
  );
  return Math.min(MAX_FONT_SIZE, Math.floor(availableWidth / relativeWidth));
}

interface DisplayValueProps {
  text: string;
  /** Renders the words after each number at half size, as in "12d 04h". */
  hasUnits?: boolean;
}

/** One line of large values on a trip colour, sized to fit. An ancestor supplies its label. */
export function DisplayValue({ text, hasUnits = false }: DisplayValueProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const segments = hasUnits ? splitNumbersAndUnits(text) : [{ text, scale: 1 }];
  const fontSize = fitFontSize(segments, availableWidth);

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
        {segments.map((segment, index) => (
          <Text key={index} style={{ fontSize: fontSize * segment.scale }}>
            {segment.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}
