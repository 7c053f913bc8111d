import { screen } from '@testing-library/react-native';

import { SCHENGEN_LIMIT } from '@/lib/stayLimits/presets';
import {
  discardDraft,
  pickDate,
  pressButton,
  pressControl,
  pressDay,
  typeText,
} from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { listStoredLimits, renderWithLimits } from '@/tests/support/renderLimits';
import { createLimitsById, createYearlyLimit } from '@/tests/support/stayLimits';
import { TODAY } from '@/tests/support/trips';

const EDITOR_URL = '/edit-stay-limit/schengen';

async function openAndToggleCountry(name) {
  await pressButton(/^Countries:/);
  await typeText('Search countries', name);
  await pressControl('checkbox', new RegExp(`^${name}`));
}

describe('LimitEditor', () => {
  it('saves the Schengen preset', async () => {
    const { stores } = await renderApp({ initialUrl: '/stay-limits' });
    await pressButton(/^Schengen Area/);

    await pressButton('Save');

    expect(listStoredLimits(stores)).toEqual([SCHENGEN_LIMIT]);
  });

  it('does not offer the Schengen preset a second time', async () => {
    await renderWithLimits('/stay-limits');

    expect(screen.queryByRole('button', { name: /^Schengen Area, 90/ })).toBeNull();
  });

  it('saves a year from 6 April under the name of its country', async () => {
    const { stores } = await renderApp({ initialUrl: '/new-stay-limit?preset=residence' });
    await openAndToggleCountry('Thailand');
    await pressButton(/^Done/);
    await pressButton(/^Year starts on:/);
    await pickDate('2027-04-06');

    await pressButton('Save');

    expect(listStoredLimits(stores)).toEqual([createYearlyLimit(182, '04-06')]);
  });

  it('adds a country with a start date', async () => {
    const { stores } = await renderWithLimits(EDITOR_URL);
    await openAndToggleCountry('Cyprus');
    await pressButton('Date from which Cyprus counts');
    await pressDay(TODAY);
    await pressButton(/^Done/);

    await pressButton('Save');

    expect(listStoredLimits(stores)).toEqual([
      { ...SCHENGEN_LIMIT, countries: { ...SCHENGEN_LIMIT.countries, CY: TODAY } },
    ]);
  });

  it('discards a country change on Close only after asking', async () => {
    await renderWithLimits(EDITOR_URL);
    await openAndToggleCountry('Portugal');

    await pressButton('Close');
    await discardDraft();

    expect(screen.getByRole('button', { name: 'Countries: 34 countries' })).toBeOnTheScreen();
  });

  it('restores the start date of a country that is checked again', async () => {
    await renderWithLimits(EDITOR_URL);
    await openAndToggleCountry('Croatia');

    await pressControl('checkbox', 'Croatia');

    expect(screen.getByRole('checkbox', { name: 'Croatia, From 1 Jan 2023' })).toBeChecked();
  });

  it('shows the error of a day count until the window is long enough', async () => {
    await renderWithLimits(EDITOR_URL);
    await typeText('Days allowed', '200');
    await pressButton('Save');
    expect(screen.getByText(/^Enter fewer than 180/)).toBeOnTheScreen();

    await typeText('Period in days', '365');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not save a 21st limit', async () => {
    const { stores } = await renderWithLimits('/new-stay-limit?preset=schengen', {
      stayLimits: createLimitsById(20),
    });

    await pressButton('Save');

    expect(listStoredLimits(stores)).toHaveLength(20);
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 20 stay limits/);
  });

  it('keeps the typed text after a failed save', async () => {
    const { services } = await renderWithLimits(EDITOR_URL);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));
    await typeText('Name', 'Europe');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Europe');
  });

  it('asks before discarding the removal of a country', async () => {
    await renderApp({ initialUrl: '/stay-limits' });
    await pressButton(/^Schengen Area, 90/);
    await openAndToggleCountry('Portugal');
    await pressButton(/^Done/);

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes a limit after confirmation', async () => {
    const { stores } = await renderWithLimits(EDITOR_URL);
    await pressButton('Delete limit');

    await pressButton('Delete');

    expect(listStoredLimits(stores)).toEqual([]);
  });
});
