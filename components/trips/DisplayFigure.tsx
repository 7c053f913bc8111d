import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createDisplayStyle } from '@/lib/theme/typography';

const MAX_FONT_SIZE = 56;
const UNIT_SCALE = 0.52;
/** Upper bounds for the advance of one glyph, as a share of the figure's font size. */
const DIGIT_WIDTH = 0.5;
const UNIT_CHARACTER_WIDTH = 0.25;

interface DisplayFigureProps {
  text: string;
  /** Renders the words after each number at half size, as in "12d 04h". */
  hasUnits?: boolean;
}

/**
 * One line of large figures on a trip colour, sized to fit its width. The size depends on the
 * character count alone, so it stays constant while a countdown ticks.
 */
export function DisplayFigure({ text, hasUnits = false }: DisplayFigureProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  // The capture group puts each unit at an odd index.
  const segments = hasUnits ? text.split(/( ?[a-z]+)/) : [text];
  const unitLength = segments.filter((_, index) => index % 2 === 1).join('').length;
  const digitCount = text.replaceAll(' ', '').length - unitLength;
  const relativeWidth =
    digitCount * DIGIT_WIDTH + (text.length - digitCount) * UNIT_CHARACTER_WIDTH;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(availableWidth / relativeWidth));

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}>
      <AppText color="onPrimary" allowFontScaling={false} style={createDisplayStyle(fontSize)}>
        {segments.map((segment, index) => (
          <Text key={index} style={index % 2 === 1 && { fontSize: fontSize * UNIT_SCALE }}>
            {segment}
          </Text>
        ))}
      </AppText>
    </View>
  );
}
