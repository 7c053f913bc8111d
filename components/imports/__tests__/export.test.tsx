import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const trips = [createTestTrip({ title: 'Sakura', countryCode: 'JP' })];

it('shares a dated CSV file of the trips', async () => {
  const { services } = await renderApp({ trips, initialUrl: '/settings' });

  await pressButton(/^Export to a spreadsheet/);

  expect(services.files.exportedFiles).toMatchObject([
    {
      name: 'daybound-trips-2027-03-20.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('\nSakura,Japan,'),
    },
  ]);
});

it('shares the trips as a calendar', async () => {
  const { services } = await renderApp({ trips, initialUrl: '/settings' });

  await pressButton(/^Export to a calendar/);

  expect(services.files.exportedFiles).toMatchObject([
    { name: 'daybound-trips-2027-03-20.ics', text: expect.stringContaining('SUMMARY:Sakura') },
  ]);
});

it('is disabled without trips', async () => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByRole('button', { name: /^Export to a spreadsheet/ })).toBeDisabled();
});

it('reports a failed export', async () => {
  const { services } = await renderApp({ trips, initialUrl: '/settings' });
  jest.spyOn(services.files, 'shareTextFile').mockRejectedValueOnce(new Error('disk full'));

  await pressButton(/^Export to a spreadsheet/);

  expect(screen.getByText(/^The export didn’t finish/)).toBeOnTheScreen();
});
