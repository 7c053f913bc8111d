import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import { seedStorage } from '@/dev/seedStorage';
import { useStores } from '@/store/StoreProvider';

import { createTestServices } from './services';
import { NOW } from './trips';

/** Advances the fake clock, then waits for the resulting promises and renders. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app through the real router, on whatever `services.storage` holds. */
export async function launchApp(services, { now = NOW, initialUrl = '/' } = {}) {
  await cleanupAsync();
  jest.useFakeTimers({ now: new Date(now) });
  const recordStores = jest.fn();

  function StoreProbe() {
    recordStores(useStores());
    return null;
  }

  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <StoreProbe />
        {children}
      </AppProviders>
    );
  }

  const { getPathname } = renderRouter('./app', { initialUrl, wrapper: Wrapper });
  await advanceTime();
  await advanceTime();
  return { services, stores: recordStores.mock.lastCall[0], getPathname };
}

/** Launches the app for an onboarded user who has `trips` and `settings`. */
export async function renderApp({
  trips = [],
  settings,
  services: overrides,
  ...launchOptions
} = {}) {
  const services = createTestServices(overrides);
  await seedStorage(services.storage, trips, settings);
  return launchApp(services, launchOptions);
}
