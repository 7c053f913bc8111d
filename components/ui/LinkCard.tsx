import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layout';
import { createThemedStyles, useIsLargeText } from './theme';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

/** A card in the accent colour that opens another screen. */
export function LinkCard({ icon, title, description, onPress }: LinkCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={`${title}: ${description}`} onPress={onPress} style={styles.card}>
      {!isLargeText && <Icon name={icon} size={26} color="primaryLabel" />}
      <View style={layoutStyles.fill}>
        <AppText variant="cardTitle" color="primaryLabel">
          {title}
        </AppText>
        <AppText variant="caption" color="primaryLabel">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="primaryLabel" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
}));
