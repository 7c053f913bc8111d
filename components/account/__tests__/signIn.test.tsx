import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, typeText } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { CREDENTIALS, renderSignedOut } from '@/tests/support/sync/renderAccount';
import { createTestTrip } from '@/tests/support/trips';

async function submitCredentials(buttonName, changes) {
  const { email, password } = { ...CREDENTIALS, ...changes };
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

it('says that sync is not set up in a build with no Firebase settings', async () => {
  await renderApp({ initialUrl: '/account', services: { loadCloud: null } });

  expect(screen.getByText('Sync isn’t set up')).toBeVisible();
});

describe('signing in', () => {
  it('is reached from Settings', async () => {
    await renderSignedOut({ initialUrl: '/settings' });

    await pressButton(/^Sign in/);

    expect(screen.getByLabelText('Email')).toBeVisible();
  });

  it('says what would be uploaded', async () => {
    const { stores } = await renderSignedOut({ trips: [createTestTrip(), createTestTrip()] });
    await act(() => stores.settingsStore.updateSettings({ visitedCountries: { GR: null } }));

    await submitCredentials('Sign in');

    expect(screen.getByText(/^2 trips and 1 visited country on this phone/)).toBeVisible();
  });

  it.each([
    ['Add to this account', 1],
    ['Cancel sign-in', 0],
  ])('after "%s" has uploaded %i trips', async (buttonName, expectedCount) => {
    const { account, server } = await renderSignedOut({ trips: [createTestTrip()] });
    await submitCredentials('Sign in');

    await pressButton(buttonName);

    expect(server.getDatabase(account.uid).trips.size).toBe(expectedCount);
  });

  it('ignores the case and outer spaces of the address', async () => {
    await renderSignedOut();

    await submitCredentials('Sign in', { email: ' Ada@Daybound.test ' });

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  });

  it.each([
    [{ email: '' }, 'Enter your email address'],
    [{ email: 'ada' }, 'Enter an address like name@example.com'],
    [{ password: '' }, 'Enter your password'],
    [{ password: 'wrong' }, /don’t match/],
  ])('with %j shows an inline error', async (changes, expected) => {
    await renderSignedOut();

    await submitCredentials('Sign in', changes);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('keeps the typed text when the server is unreachable', async () => {
    const { client } = await renderSignedOut();
    client.setIsConnected(false);

    await submitCredentials('Sign in');

    expect(screen.getByText(/couldn’t connect/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  it('shows a spinner while the request is under way', async () => {
    const { client } = await renderSignedOut();
    jest.spyOn(client.cloud, 'signIn').mockReturnValue(new Promise(jest.fn()));

    await submitCredentials('Sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('shows the password on request', async () => {
    await renderSignedOut();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it.each([
    ['Remove and sign in', { tripCount: 0, isSignedIn: true }],
    ['Cancel sign-in', { tripCount: 1, isSignedIn: false }],
  ])('over the trips of another account follows the answer "%s"', async (buttonName, expected) => {
    const { stores } = await renderSignedOut({ trips: [createTestTrip({ ownerId: 'bob' })] });
    await submitCredentials('Sign in');

    await pressButton(buttonName);

    expect({
      tripCount: stores.tripStore.getState().trips.length,
      isSignedIn: stores.sessionStore.getState().account !== null,
    }).toEqual(expected);
  });
});

describe('creating an account', () => {
  beforeEach(async () => {
    await renderSignedOut();
    await pressButton('Create an account');
  });

  it('asks the password manager for a new password', () => {
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  });

  it.each([
    ['a short password', { password: 'short' }, 'Use at least 8 characters'],
    ['an address in use', {}, /already an account/],
  ])('refuses %s', async (_, changes, expected) => {
    await submitCredentials('Create account', changes);

    expect(screen.getByText(expected)).toBeVisible();
  });
});

it('sends a reset link to the address that was typed for signing in', async () => {
  const { client } = await renderSignedOut();
  const sendPasswordReset = jest.spyOn(client.cloud, 'sendPasswordReset');
  await typeText('Email', CREDENTIALS.email);

  await pressButton('Forgot your password?');
  await pressButton('Send reset link');

  expect(sendPasswordReset).toHaveBeenCalledWith(CREDENTIALS.email);
  expect(screen.getByText(/reset link is on its way/)).toBeVisible();
});

describe('from Onboarding', () => {
  beforeEach(async () => {
    await launchApp(createTestServices());
    await pressButton('Sign in');
  });

  it('leads to Trips once signed in', async () => {
    await pressButton('Create an account');

    await submitCredentials('Create account');

    expect(screen.getByText('No trips yet')).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });

  it('returns to Onboarding on Back', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue without an account' })).toBeVisible();
  });
});
