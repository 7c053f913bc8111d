import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { LockScreenPreview } from './LockScreenPreview';
import { PreviewSection } from './PreviewSection';
import { SetupSteps } from './SetupSteps';
import { useWidgetContents } from './useWidgetContents';
import { WidgetTripRow } from './WidgetTripRow';

const IOS_HOME_SCREEN_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Edit, then Add Widget. On older iPhones, tap +.',
  'Search for Daybound and pick a widget and a size.',
];
const ANDROID_HOME_SCREEN_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets, find Daybound and drag one into place.',
  'Widen a count to see the title, flag and dates. Make Coming up taller for up to seven trips.',
];
const LOCK_SCREEN_STEPS = [
  'Touch and hold your lock screen, then tap Customise.',
  'Tap the date or the space below the clock.',
  'Choose Daybound and pick a shape.',
];

const IOS_PIN_FOOTNOTE = 'Every Countdown widget shows this trip. To see several, add Coming up.';
const ANDROID_PIN_FOOTNOTE =
  'A Countdown widget can have its own trip: touch and hold it, then tap the pencil or Settings.';

export function WidgetsScreen(): ReactNode {
  const contents = useWidgetContents();
  const isAndroid = Platform.OS === 'android';
  return (
    <Screen>
      <ScreenHeader title="Widgets" hasBackButton />
      <ScreenScrollView>
        <PreviewSection widgetName="TripCountdown" content={contents.TripCountdown} />
        <RowGroup footnote={isAndroid ? ANDROID_PIN_FOOTNOTE : IOS_PIN_FOOTNOTE}>
          <WidgetTripRow />
        </RowGroup>
        <PreviewSection widgetName="ComingUp" content={contents.ComingUp} />
        <PreviewSection widgetName="LastTrip" content={contents.LastTrip} />
        <SectionHeader title="Add to your home screen" />
        <SetupSteps
          steps={isAndroid ? ANDROID_HOME_SCREEN_STEPS : IOS_HOME_SCREEN_STEPS}
          footnote="Widgets keep counting while Daybound is closed."
        />
        {!isAndroid && (
          <>
            <SectionHeader title="Add to your lock screen" />
            <LockScreenPreview widgetName="TripCountdown" content={contents.TripCountdown} />
            <LockScreenPreview widgetName="LastTrip" content={contents.LastTrip} />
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
