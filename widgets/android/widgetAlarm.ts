import { requireNativeModule } from 'expo';

/** Implemented in modules/widget-alarm. */
interface WidgetAlarmModule {
  scheduleRedraw(timestamp: number): void;
}

/** Sets an inexact alarm that redraws every widget at or after `instant`. Other alarms stay set. */
export function scheduleRedraw(instant: Date): void {
  requireNativeModule<WidgetAlarmModule>('WidgetAlarm').scheduleRedraw(instant.getTime());
}
