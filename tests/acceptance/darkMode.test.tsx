import { screen } from '@testing-library/react-native';
import { difference, intersection } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/lib/theme/colors';
import { waitForTransitions } from '@/tests/support/actions';
import { renderRoute, ROUTE_PATHS } from '@/tests/support/routes';
import { setSystemColorScheme } from '@/tests/support/systemColorScheme';

const LIGHT_ONLY_COLORS = difference(Object.values(COLORS.light), Object.values(COLORS.dark));

function listRenderedStyles() {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .map((element) => StyleSheet.flatten(element.props.style) ?? {});
}

function listBackgroundColors() {
  return listRenderedStyles().map((style) => style.backgroundColor);
}

describe('acceptance check 12: dark mode', () => {
  it.each(ROUTE_PATHS)('switches %s to dark with the system', async (path) => {
    setSystemColorScheme('light');
    await renderRoute(path);
    expect(listBackgroundColors()).toContain(COLORS.light.background);

    setSystemColorScheme('dark');
    await waitForTransitions();

    expect(listBackgroundColors()).toContain(COLORS.dark.background);
    expect(listBackgroundColors()).not.toContain(COLORS.light.background);
    expect(intersection(LIGHT_ONLY_COLORS, listRenderedStyles().flatMap(Object.values))).toEqual(
      [],
    );
  });
});
