import { render, screen } from '@testing-library/react-native';
import { isEqual, omit, uniqWith } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { MIXED_STATUS_COLOR, STATUS_COLORS } from '@/lib/map/mapColors';

import { MarkerIcon } from '../MarkerIcons';

function getStyleWithoutColor(color) {
  render(<MarkerIcon marker={{ color, tripCount: 1 }} />);
  return omit(StyleSheet.flatten(screen.toJSON().children[0].props.style), ['backgroundColor']);
}

it('gives each status its own shape', () => {
  const colors = [...Object.values(STATUS_COLORS), MIXED_STATUS_COLOR];

  expect(uniqWith(colors.map(getStyleWithoutColor), isEqual)).toHaveLength(colors.length);
});
