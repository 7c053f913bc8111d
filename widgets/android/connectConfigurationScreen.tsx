import { useCallback, useEffect, type ComponentType } from 'react';
import { BackHandler } from 'react-native';
import type { WidgetConfigurationScreen } from 'react-native-android-widget';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readTripChoice, writeTripChoice } from '@/lib/widgets/tripChoice';
import type { WidgetConfigurationProps } from '@/lib/widgets/widgetPublisher';

import { renderStoredWidget } from './renderStoredWidget';

/** Connects `ConfigurationScreen` to the widget that the launcher asks to configure. */
export function connectConfigurationScreen(
  storage: KeyValueStorage,
  ConfigurationScreen: ComponentType<WidgetConfigurationProps>,
): WidgetConfigurationScreen {
  return function ConnectedConfigurationScreen({ widgetInfo, renderWidget, setResult }) {
    const { widgetId } = widgetInfo;
    const readTripId = useCallback(() => readTripChoice(storage, widgetId), [widgetId]);

    async function saveTripId(tripId: string | null): Promise<void> {
      await writeTripChoice(storage, widgetId, tripId);
      renderWidget(await renderStoredWidget(storage, widgetInfo));
      setResult('ok');
    }

    // The app's navigator can be mounted in the same runtime, where it would consume the Back key.
    useEffect(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setResult('cancel');
        return true;
      });
      return () => subscription.remove();
    }, [setResult]);

    return (
      <ConfigurationScreen
        readTripId={readTripId}
        saveTripId={saveTripId}
        onCancel={() => setResult('cancel')}
      />
    );
  };
}
