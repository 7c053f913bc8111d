import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'react-native';

import { COLORS } from '@/lib/theme/colors';
import { pressButton, pressControl } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { setSystemColorScheme } from '@/tests/support/systemColorScheme';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let services;

async function chooseTheme(label) {
  await pressButton(/^Theme/);
  await pressControl('radio', label);
}

function getPageTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

beforeEach(async () => {
  setSystemColorScheme('light');
  ({ services } = await renderApp({ initialUrl: '/settings' }));
});

describe('Dark', () => {
  beforeEach(() => chooseTheme('Dark'));

  it('applies to the screen at once', () => {
    expect(getPageTitle()).toHaveStyle({ color: COLORS.dark.label });
  });

  it('applies to the status bar', () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('applies to the native views', () => {
    expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
    expect(services.appearance.setBackgroundColor).toHaveBeenLastCalledWith(COLORS.dark.background);
  });

  it('is applied before the splash screen hides on the next launch', async () => {
    const events = [];
    services.appearance.setTheme.mockImplementation((theme) => events.push(theme));
    hideSplashScreen.mockImplementationOnce(() => events.push('hideSplashScreen'));

    await launchApp(services);

    expect(events.slice(-2)).toEqual(['dark', 'hideSplashScreen']);
  });

  it('is undone by System', async () => {
    await chooseTheme('System');

    expect(getPageTitle()).toHaveStyle({ color: COLORS.light.label });
  });
});

it('keeps Light when the system switches to dark', async () => {
  await chooseTheme('Light');

  setSystemColorScheme('dark');

  expect(getPageTitle()).toHaveStyle({ color: COLORS.light.label });
});
