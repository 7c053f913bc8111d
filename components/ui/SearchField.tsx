import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/lib/theme/metrics';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { useIsLargeText } from './theme';

interface SearchFieldProps extends InputBoxProps {
  onChangeText: (text: string) => void;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = inputProps;
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      // iOS has no trait for `role="searchbox"`.
      accessibilityRole="search"
      icon="search-outline"
      placeholder={isLargeText ? 'Search' : label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailingControl={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      style={[styles.field, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The clear button plus the border, so the height is the same with and without text.
  field: { minHeight: SIZE.touchTarget + 2, borderRadius: RADIUS.pill },
});
