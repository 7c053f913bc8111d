import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/store/StoreProvider';

import { AddWidgetButton } from './AddWidgetButton';
import { HomeScreenPreview } from './HomeScreenPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { SetupSteps } from './SetupSteps';
import { useWidgetContent } from './useWidgetContent';
import { WidgetTripRow } from './WidgetTripRow';

const IOS_HOME_SCREEN_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Edit, then Add Widget. On older iPhones, tap +.',
  'Search for Daybound and pick a size.',
];
const ANDROID_HOME_SCREEN_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets, find Daybound and drag it into place.',
  'Stretch it wider to see the title, flag and dates.',
];
const LOCK_SCREEN_STEPS = [
  'Touch and hold your lock screen, then tap Customise.',
  'Tap the date or the space below the clock.',
  'Choose Daybound and pick a shape.',
];

export function WidgetsScreen(): ReactNode {
  const content = useWidgetContent();
  const { requestPlacement } = useServices().widgetPublisher;
  const isAndroid = Platform.OS === 'android';
  return (
    <Screen>
      <ScreenHeader title="Widgets" hasBackButton />
      <ScreenScrollView>
        <RowGroup>
          <WidgetTripRow />
        </RowGroup>
        <SectionHeader title="Home screen" />
        <HomeScreenPreview content={content} />
        {requestPlacement && <AddWidgetButton requestPlacement={requestPlacement} />}
        <SetupSteps
          steps={isAndroid ? ANDROID_HOME_SCREEN_STEPS : IOS_HOME_SCREEN_STEPS}
          footnote="Widgets keep counting while Daybound is closed."
        />
        {!isAndroid && (
          <>
            <SectionHeader title="Lock screen" />
            <LockScreenPreview content={content} />
            <SetupSteps
              steps={LOCK_SCREEN_STEPS}
              footnote="Lock screen widgets never show a trip’s title, flag or dates."
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
