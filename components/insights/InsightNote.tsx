import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/lib/theme/metrics';

export function InsightNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="tertiaryLabel" />
      <AppText variant="caption" color="tertiaryLabel" style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
