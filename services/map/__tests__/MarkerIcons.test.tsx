import { render, screen } from '@testing-library/react-native';
import { isEqual, omit, uniqWith } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { TRIP_STATUSES } from '@/lib/trips/tripStatus';

import { MarkerIcon } from '../MarkerIcons';

function renderMarkerStyle(status) {
  render(<MarkerIcon marker={{ status, tripCount: 1 }} />);
  return StyleSheet.flatten(screen.toJSON().children[0].props.style);
}

it('gives each status its own shape', () => {
  const statuses = [...TRIP_STATUSES, 'mixed'];

  const shapes = statuses.map((status) => omit(renderMarkerStyle(status), ['backgroundColor']));

  expect(uniqWith(shapes, isEqual)).toHaveLength(statuses.length);
});

it.each([
  ['upcoming', '#2569CE'],
  ['ongoing', '#2F7D3B'],
  ['completed', '#AD5A33'],
])('fills a marker that is %s with %s', (status, expectedColor) => {
  expect(renderMarkerStyle(status).backgroundColor).toBe(expectedColor);
});
