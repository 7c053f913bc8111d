import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useChipStyles } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface ViewToggleProps {
  label: string;
  text: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function ViewToggle({ label, text, isExpanded, onPress }: ViewToggleProps): ReactNode {
  const chipStyles = useChipStyles();
  const color = isExpanded ? 'primaryLabel' : 'label';
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[chipStyles.chip, isExpanded && chipStyles.selected]}
    >
      <AppText variant="cardTitle" color={color}>
        {text}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color={color} />
    </Touchable>
  );
}
