import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { pressKey, pressShortcut, recordInputFocus } from '@/tests/support/keyboard';
import { renderApp } from '@/tests/support/renderApp';
import { renderRoute } from '@/tests/support/routes';

describe('shortcuts', () => {
  it.each([
    ['n', '/', '/new-trip'],
    ['1', '/settings', '/'],
    ['2', '/', '/map'],
    ['3', '/', '/insights'],
    ['4', '/', '/settings'],
    ['4', '/privacy', '/settings'],
  ])('Ctrl+%s on %s opens %s', async (key, initialPath, expectedPath) => {
    const { getPathname } = await renderRoute(initialPath);

    await pressShortcut(key);

    expect(getPathname()).toBe(expectedPath);
  });

  it.each(['/', '/settings', '/privacy'])('Ctrl+F on %s focuses the search field', async (path) => {
    await renderRoute(path);
    const focusedInputs = recordInputFocus();

    await pressShortcut('f');

    expect(focusedInputs).toEqual(['Search trips']);
  });

  it('Ctrl+1 opens Trips from a screen above another tab', async () => {
    const { getPathname } = await renderRoute('/settings');
    await pressButton(/^Credits/);

    await pressShortcut('1');

    expect(getPathname()).toBe('/');
  });

  it('Ctrl+F leaves no pending focus request when there are no trips', async () => {
    const { stores } = await renderApp();

    await pressShortcut('f');

    expect(stores.tripListStore.getState().isSearchFocusRequested).toBe(false);
  });

  it('ignores a key without Control', async () => {
    const { getPathname } = await renderRoute('/');

    await pressKey('n');

    expect(getPathname()).toBe('/');
  });

  it.each(['/new-trip', '/onboarding'])('ignores a shortcut on %s', async (path) => {
    const { getPathname } = await renderRoute(path);

    await pressShortcut('2');

    expect(getPathname()).toBe(path);
  });

  it('ignores a shortcut while a sheet is open', async () => {
    const { getPathname } = await renderRoute('/');
    await pressButton('Filters');

    await pressShortcut('n');

    expect(getPathname()).toBe('/');
  });

  it('runs a shortcut after the sheet has closed', async () => {
    const { getPathname } = await renderRoute('/');
    await pressButton('Filters');
    await pressButton('Close');

    await pressShortcut('n');

    expect(getPathname()).toBe('/new-trip');
  });

  it('lists the shortcuts in Settings', async () => {
    await renderRoute('/settings');

    await pressButton(/^Keyboard shortcuts/);

    expect(screen.getAllByLabelText(/: Ctrl /).map((row) => row.props['aria-label'])).toEqual([
      'New trip: Ctrl N',
      'Search trips: Ctrl F',
      'Go to Trips: Ctrl 1',
      'Go to Map: Ctrl 2',
      'Go to Insights: Ctrl 3',
      'Go to Settings: Ctrl 4',
    ]);
  });
});

describe('Escape', () => {
  it('goes back by one screen', async () => {
    const { getPathname } = await renderRoute('/');
    await pressButton(/^Next trip:/);
    const detailPath = getPathname();
    await pressButton('Edit trip');

    await pressKey('Escape');

    expect(getPathname()).toBe(detailPath);
  });

  it('stays on a tab', async () => {
    const { getPathname } = await renderRoute('/');
    await pressControl('tab', 'Settings');

    await pressKey('Escape');

    expect(getPathname()).toBe('/settings');
  });

  it('closes only the sheet above the editor', async () => {
    const { getPathname } = await renderRoute('/new-trip');
    await pressButton(/^Country:/);

    await pressKey('Escape');

    expect(screen.queryByLabelText(/^Search countries/)).toBeNull();
    expect(getPathname()).toBe('/new-trip');
  });
});
