import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useColors } from '@/components/ui/theme';
import type { WidgetConfigurationProps } from '@/lib/widgets/widgetPublisher';
import { loadAppStores } from '@/store/appStores';
import { useServices, useStores } from '@/store/StoreProvider';

import { usePinnedTrip } from './usePinnedTrip';
import { WidgetTripPicker } from './WidgetTripPicker';

type LoadState = { status: 'loading' | 'failed' } | { status: 'ready'; tripId: string | null };

/** Chooses the trip of one Android countdown widget. It only reads from the stores. */
export function WidgetConfigurationScreen({
  readTripId,
  saveTripId,
  onCancel,
}: WidgetConfigurationProps): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { logger } = useServices();
  const stores = useStores();
  const pinnedTrip = usePinnedTrip();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    Promise.all([readTripId(), loadAppStores(stores)]).then(
      ([tripId]) => setState({ status: 'ready', tripId }),
      (error: unknown) => {
        logger.logError('loadWidgetConfiguration', error);
        setState({ status: 'failed' });
      },
    );
  }, [logger, readTripId, state.status, stores]);

  return (
    <Screen>
      <ScreenHeader title="Choose a trip">
        <IconButton icon="close" label="Cancel" onPress={onCancel} />
      </ScreenHeader>
      <View style={[layoutStyles.fill, { paddingBottom: bottom }]}>
        {state.status === 'loading' && (
          <ActivityIndicator
            aria-label="Loading your trips"
            size="large"
            color={colors.primaryLabel}
            style={layoutStyles.fill}
          />
        )}
        {state.status === 'failed' && (
          <StateMessage
            icon="alert-circle-outline"
            title="Your trips didn’t load"
            description="Daybound couldn’t read this phone’s storage. The widget hasn’t been changed."
          >
            <Button label="Retry" onPress={() => setState({ status: 'loading' })} />
          </StateMessage>
        )}
        {state.status === 'ready' && (
          <WidgetTripPicker
            selectedTripId={state.tripId}
            automaticDescription={pinnedTrip && `Follows your pinned trip, ${pinnedTrip.title}`}
            footnote="Only this widget changes. It goes back to Automatic when the trip ends."
            onSelect={saveTripId}
          />
        )}
      </View>
    </Screen>
  );
}
