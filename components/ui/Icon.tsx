// The static entry uses the font in the native build, so an icon draws in its first frame.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '@/lib/theme/colors';

import { useColors } from './theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the theme, such as a trip's. It replaces `color`. */
  tintColor?: string;
}

/** A decorative icon. The control that contains it supplies the accessible label. */
export function Icon({ name, size = 20, color = 'label', tintColor }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />;
}

/** Ends a row that opens a screen or a sheet. */
export function DisclosureIcon(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="tertiaryLabel" />;
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'primaryLabel' : 'tertiaryLabel'}
    />
  );
}
