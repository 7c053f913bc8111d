import { screen } from '@testing-library/react-native';

import { listCardTitles, pressButton, pressControl } from '@/tests/support/actions';
import { launchApp, renderApp } from '@/tests/support/renderApp';
import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

const trips = [
  createTestTrip({ title: 'Lima', countryCode: 'PE', ...createRelativeDates(1) }),
  createTestTrip({ title: 'Paris', countryCode: 'FR', ...createRelativeDates(2) }),
  createTestTrip({ title: 'Nairobi', countryCode: 'KE', ...createRelativeDates(3) }),
];

async function chooseSetting(rowName, optionLabel) {
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
  await pressControl('radio', optionLabel);
}

it('sorts Trips by the default sort after a restart', async () => {
  const { services } = await renderApp({ trips });
  await chooseSetting(/^Default sort/, 'Country A–Z');

  await launchApp(services);

  expect(listCardTitles()).toEqual(['Paris', 'Nairobi', 'Lima']);
});

it('replaces the order of the sort toggle with a new default', async () => {
  await renderApp({ trips });
  await pressButton(/^Sort/);

  await chooseSetting(/^Default sort/, 'Country A–Z');
  await pressControl('tab', 'Trips');

  expect(listCardTitles()).toEqual(['Paris', 'Nairobi', 'Lima']);
});

it('starts the calendar on the chosen week start', async () => {
  const { services } = await renderApp();
  await chooseSetting(/^Week starts on/, 'Sunday');

  await launchApp(services, { initialUrl: '/new-trip' });
  await pressButton(/^Start date:/);

  const [firstHeading] = screen.getAllByText(/^(Su|Mo)n?$/, { includeHiddenElements: true });
  expect(firstHeading).toHaveTextContent(/^Su/);
});

it('reports a failed save and keeps the previous option', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await chooseSetting(/^Week starts on/, 'Sunday');

  expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
});
