import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitNotFoundScreen } from '@/components/root/NotFoundScreen';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFocusedValue } from '@/components/ui/useFocusedValue';
import { findLimit } from '@/lib/stayLimits/limitEdits';
import { SPACING } from '@/lib/theme/metrics';
import { useSettings } from '@/store/hooks';

import { AllowanceRow } from './AllowanceRow';
import { Disclaimer } from './Disclaimer';
import { StayList } from './StayList';
import { UsageChart } from './UsageChart';
import { UsageSummary } from './UsageSummary';

export function LimitScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps a limit that the editor deletes on screen during the closing transition.
  const limit = findLimit(useFocusedValue(useSettings()), id);
  if (!limit) return <LimitNotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={limit.name} hasBackButton>
        <IconButton
          icon="create-outline"
          label="Edit limit"
          onPress={() => router.navigate(`/edit-stay-limit/${id}`)}
        />
      </ScreenHeader>
      <StayList
        limitId={id}
        limit={limit}
        header={
          <View style={[layoutStyles.contentColumn, styles.header]}>
            <UsageSummary limit={limit} />
            <UsageChart limit={limit} />
            <AllowanceRow limit={limit} />
            <Disclaimer />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
