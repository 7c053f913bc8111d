import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CheckboxIcon } from '@/components/ui/Icon';
import { StaticRow } from '@/components/ui/ListRow';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { CountryItem } from '@/lib/countries/countryList';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

const DETAIL_BUTTON_WIDTH = 64;

interface CountryCheckboxRowProps {
  item: CountryItem;
  description: string | undefined;
  isDisabled?: boolean;
  /** A second control, whose `label` has about six characters. */
  detailButton?: { label: string; spokenLabel: string; onPress: () => void };
  onToggle: () => void;
}

export function CountryCheckboxRow({
  item: { country, isChecked },
  description,
  isDisabled = false,
  detailButton,
  onToggle,
}: CountryCheckboxRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const checkboxProps = {
    role: 'checkbox',
    'aria-label': description ? `${country.name}, ${description}` : country.name,
    'aria-checked': isChecked,
  } as const;
  const checkmark = (
    <View
      style={[
        detailButton && !isLargeText && styles.afterDetailButton,
        isDisabled && styles.disabled,
      ]}
    >
      <CheckboxIcon isChecked={isChecked} />
    </View>
  );
  const content = (
    <StaticRow
      title={country.name}
      emoji={isLargeText ? undefined : country.flag}
      description={description}
      trailing={checkmark}
    />
  );

  return (
    <View>
      {isDisabled ? (
        <View accessible aria-disabled {...checkboxProps}>
          {content}
        </View>
      ) : (
        <Touchable onPress={onToggle} {...checkboxProps}>
          {content}
        </Touchable>
      )}
      {/* A sibling of the checkbox, because screen readers cannot reach a nested control. */}
      {detailButton && (
        <Touchable
          aria-label={detailButton.spokenLabel}
          onPress={detailButton.onPress}
          style={[
            styles.detailButton,
            isLargeText ? styles.stackedDetailButton : styles.inlineDetailButton,
          ]}
        >
          <View style={styles.detailPill}>
            <AppText variant="label" color="primaryLabel" numberOfLines={1} adjustsFontSizeToFit>
              {detailButton.label}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disabled: { opacity: 0.6 },
  afterDetailButton: { marginLeft: DETAIL_BUTTON_WIDTH },
  detailButton: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.field,
  },
  inlineDetailButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SIZE.touchTarget + SPACING.xs,
    width: DETAIL_BUTTON_WIDTH,
  },
  stackedDetailButton: { alignSelf: 'flex-start', marginLeft: 14, marginBottom: SPACING.sm },
  detailPill: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
