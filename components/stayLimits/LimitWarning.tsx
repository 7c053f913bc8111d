import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon, Icon } from '@/components/ui/Icon';
import { createThemedStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LimitMessage } from '@/lib/stayLimits/limitText';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface LimitWarningProps extends LimitMessage {
  limitName?: string;
  /** Without it, the warning is an alert that is announced when it changes. */
  onPress?: () => void;
}

export function LimitWarning({
  limitName,
  title,
  description,
  onPress,
}: LimitWarningProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const message = `${title}. ${description}`;
  const label = limitName === undefined ? message : `${limitName}: ${message}`;
  useAnnouncement(onPress ? undefined : label);

  const card = (
    <Card style={styles.card}>
      {!isLargeText && <Icon name="alert-circle-outline" size={24} color="error" />}
      <View style={styles.text}>
        {limitName !== undefined && (
          <AppText variant="overline" color="tertiaryLabel">
            {limitName}
          </AppText>
        )}
        <AppText variant="cardTitle" color="error">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryLabel">
          {description}
        </AppText>
      </View>
      {onPress && <DisclosureIcon />}
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="alert" aria-label={label}>
      {card}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { borderRadius: RADIUS.card },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderColor: colors.error },
  text: { flex: 1, gap: 2 },
}));
