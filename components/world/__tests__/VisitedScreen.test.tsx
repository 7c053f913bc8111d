import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText, waitForTransitions } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createCountryTrip } from '@/tests/support/trips';

const GREECE_URL = '/visited?country=GR';

function getVisitedCountries({ settingsStore }) {
  return settingsStore.getState().value.visitedCountries;
}

describe('VisitedScreen', () => {
  it('opens from the empty Trips screen', async () => {
    const { getPathname } = await renderApp();

    await pressButton('Tick where you’ve been');

    expect(getPathname()).toBe('/visited');
  });

  it('ignores an unknown country parameter', async () => {
    await renderApp({ initialUrl: '/visited?country=ZZ' });

    expect(screen.getByLabelText('Search countries')).toHaveDisplayValue('');
  });

  it('keeps a marked country after a relaunch', async () => {
    const { services } = await renderApp({ initialUrl: '/visited' });
    await typeText('Search countries', 'gree');
    await pressControl('checkbox', 'Greece');

    await launchApp(services, { initialUrl: GREECE_URL });

    expect(screen.getByRole('checkbox', { name: 'Greece' })).toBeChecked();
  });

  it('saves a second country pressed before the first is saved', async () => {
    const { stores } = await renderApp({ initialUrl: '/visited' });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Algeria' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Angola' }));
    await waitForTransitions();

    expect(getVisitedCountries(stores)).toEqual({ DZ: null, AO: null });
  });

  it('checks and disables a country with a started trip', async () => {
    await renderApp({ trips: [createCountryTrip('GR', '2026-06-01')], initialUrl: GREECE_URL });

    expect(screen.getByRole('checkbox', { name: 'Greece, 1 trip', checked: true })).toBeDisabled();
  });

  it('leaves a country with an upcoming trip unchecked', async () => {
    await renderApp({ trips: [createCountryTrip('GR', '2027-06-01')], initialUrl: GREECE_URL });

    expect(screen.getByRole('checkbox', { name: 'Greece, Coming up in June' })).not.toBeChecked();
  });

  it('reports a failed save and leaves the country unchecked', async () => {
    const { services } = await renderApp({ initialUrl: GREECE_URL });
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await pressControl('checkbox', 'Greece');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Greece' })).not.toBeChecked();
  });
});

describe('a country marked with a year', () => {
  let stores;

  beforeEach(async () => {
    ({ stores } = await renderApp({ initialUrl: GREECE_URL }));
    await pressControl('checkbox', 'Greece');
    await pressButton('Add a year for Greece');
    await pressControl('radio', '2009');
  });

  it('shows the year', () => {
    expect(screen.getByRole('button', { name: 'Year for Greece: 2009' })).toBeOnTheScreen();
  });

  it('stays marked when the year is removed', async () => {
    await pressButton('Year for Greece: 2009');

    await pressButton('No year');

    expect(getVisitedCountries(stores)).toEqual({ GR: null });
  });

  it('is unmarked by a press', async () => {
    await pressControl('checkbox', 'Greece');

    expect(getVisitedCountries(stores)).toEqual({});
  });

  it('regains its year when it is unmarked and marked again', async () => {
    await pressControl('checkbox', 'Greece');

    await pressControl('checkbox', 'Greece');

    expect(getVisitedCountries(stores)).toEqual({ GR: 2009 });
  });
});
