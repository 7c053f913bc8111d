import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { createRelativeDates, createTestTrip } from '@/tests/support/trips';
import { createWidgetHost } from '@/tests/support/widgetHost.android';
import { publishTrips } from '@/tests/support/widgets';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-maps', () => ({}));

describe('the production entry point', () => {
  it('registers a task that draws the stored snapshots without mounting the app', async () => {
    const host = createWidgetHost(AsyncStorage);
    await publishTrips(host, [createTestTrip(createRelativeDates(-2, 4))]);
    AppRegistry.registerHeadlessTask.mockClear();

    jest.requireActual('@/index');

    expect((await host.readWidget()).texts).toContain('Day 3/7');
  });
});
