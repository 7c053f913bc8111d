import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: 'error' | 'info';
  icon?: IconName;
}

/** An inline message that is announced when it appears. */
export function Banner({
  message,
  tone = 'error',
  icon = 'alert-circle-outline',
}: BannerProps): ReactNode {
  const styles = useStyles();
  const color = tone === 'error' ? 'error' : 'primaryLabel';
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.banner, styles[tone]]}>
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
  error: { backgroundColor: colors.errorContainer },
  info: { backgroundColor: colors.primaryContainer },
}));
