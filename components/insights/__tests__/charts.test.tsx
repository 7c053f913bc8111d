import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { pressButton, pressControl } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { CHART_EDGE_CASES } from '@/tests/support/statisticsCases';
import { createCountryTrip } from '@/tests/support/trips';

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } }));
}

/** Serialises the geometry of `chart` and its descendants, keeping NaN and Infinity visible. */
function serializeGeometry(chart) {
  const geometry = chart
    .findAll((element) => typeof element.type === 'string')
    .map(({ props: { style, d, x1, x2, y1, y2 } }) => ({ style, d, x1, x2, y1, y2 }));
  return JSON.stringify(geometry, (_, value) => (typeof value === 'number' ? `${value}` : value));
}

describe('charts', () => {
  it.each(CHART_EDGE_CASES)(
    'have finite geometry for $name',
    async ({ trips, year, chartCount = 5 }) => {
      setFontScale(1);
      await renderApp({ trips, initialUrl: '/insights' });

      await pressControl('radio', year);

      const charts = screen.getAllByRole('img');
      expect(charts).toHaveLength(chartCount);
      expect(charts.map(serializeGeometry).join()).not.toMatch(/NaN|Infinity/);
    },
  );

  it('label the highlighted year when most year labels are skipped', async () => {
    setFontScale(1);
    const trips = [
      createCountryTrip('FR', '1998-08-01'),
      createCountryTrip('PE', '2026-08-01', '2026-08-07'),
    ];
    await renderApp({ trips, initialUrl: '/insights' });

    const chart = within(screen.getByRole('img', { name: /^Yearly trend/ }));

    expect(chart.getByText('2026', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('have labels that scale when the system text is large', async () => {
    setFontScale(2);
    await renderApp({ trips: [createCountryTrip('FR', '2026-08-01')], initialUrl: '/insights' });

    const monthLabel = screen.getByText('Aug', { includeHiddenElements: true });

    expect(monthLabel).not.toHaveProp('allowFontScaling', false);
  });
});

describe('yearly trend', () => {
  beforeEach(async () => {
    setFontScale(1);
    const trips = [
      createCountryTrip('FR', '1998-08-01'),
      createCountryTrip('PE', '2027-02-01', '2027-02-07'),
    ];
    await renderApp({ trips, initialUrl: '/insights' });
  });

  it('selects the point nearest to a tap', () => {
    const touchArea = screen.getByTestId('trend-touch-area', { includeHiddenElements: true });

    fireEvent(touchArea, 'responderRelease', { nativeEvent: { locationX: 0 } });

    expect(screen.getByLabelText('1998, 1 day')).toBeOnTheScreen();
  });

  it('announces the point that a button selects', async () => {
    await pressButton('Previous year');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2026, 0 days');
  });

  it('wraps from the last point to the first', async () => {
    await pressButton('Next year');

    expect(screen.getByLabelText('1998, 1 day')).toBeOnTheScreen();
  });
});
