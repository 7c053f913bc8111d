import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme';

export interface StateMessageProps {
  title: string;
  description: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** The centred content of an empty, no-match, offline or error state. */
export function StateMessage({
  title,
  description,
  icon,
  illustration,
  children,
}: StateMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} color="primaryLabel" />
        </View>
      )}
      <AppText role="heading" variant="heroTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryLabel" style={styles.text}>
        {description}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
}));
