import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'plainDestructive';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'label',
  destructive: 'onPrimary',
  plain: 'primaryLabel',
  plainDestructive: 'error',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText variant="cardTitle" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.mainButton,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: 20, paddingVertical: SPACING.xs },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.separator },
  destructive: { backgroundColor: colors.destructive },
  plain: {},
  plainDestructive: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));
