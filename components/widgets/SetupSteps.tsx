import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { createThemedStyles } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface SetupStepsProps {
  steps: readonly string[];
  footnote: string;
}

export function SetupSteps({ steps, footnote }: SetupStepsProps): ReactNode {
  const styles = useStyles();
  return (
    <RowGroup footnote={footnote}>
      <View style={styles.list}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.badge}>
              <AppText variant="label" color="primaryLabel" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={layoutStyles.fill}>{step}</AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md, padding: 14 },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
