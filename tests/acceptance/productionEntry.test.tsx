import * as ExpoLinking from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { cleanupAsync, getMockContext, render, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { AppProviders } from '@/components/root/AppProviders';
import {
  chooseCountry,
  chooseDate,
  pressButton,
  typeText,
  waitForTransitions,
} from '@/tests/support/actions';
import { loadProductionServices, mockLoadFirebaseModule } from '@/tests/support/productionEntry';
import { launchApp } from '@/tests/support/renderApp';
import { createWidgetHost } from '@/tests/support/widgetHost';

let services;
let widgetHost;

async function addFirstTrip() {
  await pressButton('Continue without an account');
  await pressButton('Add your first trip');
  await chooseCountry('Japan');
  await typeText('Title', 'Sakura');
  await chooseDate('Start date', '2027-03-30');
  await pressButton('Save');
}

/** Starts the app with `url` in the module from which the router reads a launch URL. */
async function launchFromUrl(url) {
  await cleanupAsync();
  if (Platform.OS === 'ios') jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValueOnce(url);
  else jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./app')} />
    </AppProviders>,
  );
  await waitForTransitions();
}

beforeAll(() => {
  widgetHost = createWidgetHost(jest.requireMock('@react-native-async-storage/async-storage'));
  services = loadProductionServices();
});

beforeEach(async () => {
  await services.storage.clear();
  await launchApp(services, { now: '2027-03-20T00:00:00Z' });
});

it('counts down to the first trip of a fresh install', async () => {
  await addFirstTrip();

  expect(screen.getByText(/^9d 23h 59m \d\ds$/)).toBeOnTheScreen();
});

it('continues the countdown after a restart', async () => {
  await addFirstTrip();

  await launchApp(services, { now: '2027-03-27T18:30:00Z' });

  expect(screen.getByText('2d 05h 30m 00s')).toBeOnTheScreen();
});

it('opens the trip from its widget on a cold start', async () => {
  await addFirstTrip();
  const { url } = await widgetHost.readWidget();

  await launchFromUrl(url);

  expect(screen.getByRole('button', { name: 'Edit trip' })).toBeOnTheScreen();
});

it('loads Firebase once a sign-in is submitted', async () => {
  // The mocked modules are empty, so the sign-in itself fails.
  jest.spyOn(services.logger, 'logError').mockReturnValueOnce(undefined);
  await pressButton('Sign in');
  await typeText('Email', 'ada@daybound.test');
  await typeText('Password', 'correct horse');
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();

  await pressButton('Sign in');

  expect(mockLoadFirebaseModule).toHaveBeenCalledWith('firebase/auth');
});
