import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getDeviceTimeZone } from '@/lib/dates/timeZone';
import type { SettingsContent } from '@/lib/settings/settings';
import type { Trip } from '@/lib/trips/trip';

import { devServices } from './devServices';
import { generateTrips } from './generateTrips';
import { SAMPLE_SETTINGS } from './sampleSettings';
import { createSampleTrips } from './sampleTrips';
import { clearStorage, seedStorage } from './seedStorage';

interface DevAction {
  name: string;
  callback: () => Promise<void>;
}

function getToday(): CalendarDate {
  return getDeviceTimeZone().getDate(new Date());
}

function seedTrips(trips: readonly Trip[], settings?: Partial<SettingsContent>): Promise<void> {
  return seedStorage(devServices.storage, trips, settings);
}

function createDevAction(name: string, changeStorage: () => Promise<void>): DevAction {
  return {
    name,
    async callback() {
      await changeStorage();
      await reloadAppAsync();
    },
  };
}

export const DEV_ACTIONS = [
  createDevAction('Load sample trips', () =>
    seedTrips(createSampleTrips(getToday()), SAMPLE_SETTINGS),
  ),
  createDevAction('Load 10,000 trips', () =>
    seedTrips(generateTrips(10_000, { today: getToday() })),
  ),
  createDevAction('Reset', () => clearStorage(devServices.storage)),
];

/** Adds the actions to a phone's developer menu. In a browser, exposes `seedTrips` to Playwright. */
export function registerDevActions(): void {
  if (Platform.OS === 'web') Object.assign(window, { seedTrips });
  else void registerDevMenuItems(DEV_ACTIONS);
}
