import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

import { useChipStyles } from '@/components/ui/Chip';
import { Emoji } from '@/components/ui/Emoji';
import { Field } from '@/components/ui/Field';
import { FieldAnchor } from '@/components/ui/FieldAnchor';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/lib/theme/metrics';
import { DEFAULT_EMOJI } from '@/lib/trips/tripInput';

import { useTripField } from './useTripField';

const SUGGESTIONS = [
  { emoji: DEFAULT_EMOJI, name: 'Aeroplane' },
  { emoji: '🏖️', name: 'Beach' },
  { emoji: '🌸', name: 'Blossom' },
  { emoji: '🏔️', name: 'Mountain' },
  { emoji: '🏙️', name: 'City' },
  { emoji: '💼', name: 'Work' },
  { emoji: '🚗', name: 'Road trip' },
  { emoji: '🚆', name: 'Train' },
  { emoji: '⛺', name: 'Camping' },
  { emoji: '⛷️', name: 'Skiing' },
  { emoji: '🛳️', name: 'Cruise' },
  { emoji: '🏛️', name: 'History' },
  { emoji: '🍜', name: 'Food' },
  { emoji: '🎉', name: 'Celebration' },
  { emoji: '❤️', name: 'Heart' },
];

/** A row of suggestions, and on request a text input for any other emoji. */
export const EmojiField = memo(function EmojiField(): ReactNode {
  const {
    field: { ref: anchorRef, ...field },
    fieldState,
  } = useTripField('emoji');
  const inputRef = useRef<TextInput>(null);
  const chipStyles = useChipStyles();
  const styles = useStyles();
  const isSuggested = SUGGESTIONS.some(({ emoji }) => emoji === field.value);
  const [isInputVisible, setIsInputVisible] = useState(!isSuggested);
  // The form value for as long as the text input is empty.
  const [suggestion, setSuggestion] = useState(isSuggested ? field.value : DEFAULT_EMOJI);
  const typedText = field.value === suggestion ? '' : field.value;

  function selectSuggestion(emoji: string): void {
    setSuggestion(emoji);
    field.onChange(emoji);
  }

  return (
    <Field label="Emoji" error={fieldState.error?.message}>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {SUGGESTIONS.map(({ emoji, name }) => (
            <Touchable
              key={emoji}
              role="radio"
              aria-label={name}
              aria-checked={emoji === field.value}
              onPress={() => selectSuggestion(emoji)}
              style={[chipStyles.chip, emoji === field.value && chipStyles.selected, styles.option]}
            >
              <Emoji emoji={emoji} size={22} />
            </Touchable>
          ))}
        </ScrollView>
        {!isInputVisible && (
          <View style={styles.moreButton}>
            <IconButton
              icon="ellipsis-horizontal"
              label="Use another emoji"
              onPress={() => setIsInputVisible(true)}
            />
          </View>
        )}
      </View>
      {isInputVisible && (
        <FieldAnchor ref={anchorRef} controlRef={inputRef}>
          <InputBox
            ref={inputRef}
            label="Your own emoji"
            placeholder="Type any emoji"
            value={typedText}
            autoFocus={typedText === ''}
            autoCorrect={false}
            isInvalid={fieldState.invalid}
            onChangeText={(text) => field.onChange(text.trim() || suggestion)}
          />
        </FieldAnchor>
      )}
    </Field>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  option: { width: SIZE.touchTarget, marginRight: SPACING.sm, paddingHorizontal: 0 },
  moreButton: { paddingLeft: SPACING.sm, borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
