import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/renderApp';
import { TODAY } from '@/tests/support/trips';

import { SAMPLE_SETTINGS } from '../sampleSettings';
import { createSampleTrips } from '../sampleTrips';

it.each([
  ['a departure time', '/', /06:40/],
  ['a trip with stops', '/', /4 countries/],
  ['a stay limit', '/insights', '12 of 90 days used'],
  ['a visited country', '/achievements', 'Australia'],
])('shows %s on %s', async (_, initialUrl, expectedText) => {
  await renderApp({ initialUrl, trips: createSampleTrips(TODAY), settings: SAMPLE_SETTINGS });

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});
