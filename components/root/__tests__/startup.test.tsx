import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import * as backdrop from '@/components/trips/TripBackdrop';
import { seedStorage } from '@/dev/seedStorage';
import { getTripKey } from '@/lib/storage/tripStorage';
import { listCardTitles, pressButton } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { createTestTrip } from '@/tests/support/trips';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

const trips = [createTestTrip({ title: 'Sakura' })];

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
});

it('skips onboarding on the second launch', async () => {
  const { services } = await launchApp(createTestServices());
  await pressButton('Continue without an account');

  await launchApp(services);

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

describe('when storage cannot be read', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await seedStorage(services.storage, trips);
    jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(services);
  });

  it('shows an error instead of the empty state', () => {
    expect(screen.getByText('Your trips didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText('No trips yet')).toBeNull();
  });

  it('loads the trips on Retry', async () => {
    await pressButton('Retry');

    expect(listCardTitles()).toEqual(['Sakura']);
  });
});

it('reports a corrupt record above the other trips', async () => {
  const { services } = await renderApp({ trips });
  services.storage.values.set(getTripKey('broken'), '{');

  await launchApp(services);

  expect(screen.getByText(/^1 trip couldn’t be opened/)).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Sakura']);
});

it('recovers from a render error on "Retry"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const outlineSpy = jest.spyOn(backdrop, 'CountryOutline').mockImplementation(() => {
    throw new Error('injected render error');
  });
  await renderApp({ trips });
  outlineSpy.mockRestore();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(listCardTitles()).toEqual(['Sakura']);
});

it('logs a font that fails to load', async () => {
  const error = new Error('asset not found');
  useFonts.mockReturnValue([false, error]);

  const { services } = await renderApp();

  expect(services.logger.logError).toHaveBeenCalledWith('loadFont', error);
});

it('leads from an unknown link back to Trips', async () => {
  await renderApp({ trips, initialUrl: '/unknown' });

  await pressButton('Back to Trips');

  expect(listCardTitles()).toEqual(['Sakura']);
});
