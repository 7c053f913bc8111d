import type { ReactNode } from 'react';

import { OVERLAY_COLORS, type ColorName } from '@/lib/theme/colors';
import { RADIUS, SIZE } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

type IconButtonVariant = 'secondary' | 'primary' | 'active' | 'overlay' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  secondary: 'label',
  primary: 'onPrimary',
  active: 'primaryLabel',
  overlay: 'onPrimary',
  plain: 'tertiaryLabel',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'primary' ? 26 : 21} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.separator },
  primary: { backgroundColor: colors.primary },
  active: {
    backgroundColor: colors.primaryContainer,
    borderWidth: 1,
    borderColor: colors.primaryLabel,
  },
  overlay: { backgroundColor: OVERLAY_COLORS.darken },
  plain: {},
}));
