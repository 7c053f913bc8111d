import { render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { getWorldMapShapes } from '@/lib/countries/worldMap';
import { getMarkerStyle } from '@/lib/map/markerStyles';

import { WorldMap } from '../WorldMap';

describe('WorldMap', () => {
  it.each(['completed', 'upcoming', 'ongoing'])(
    'fills a country with the %s marker colour',
    (status) => {
      const { path } = getWorldMapShapes().countries.find(
        ({ countryCode }) => countryCode === 'GR',
      );

      render(<WorldMap statuses={new Map([['GR', status]])} />);

      expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props)).toContainEqual({
        d: path,
        fill: getMarkerStyle(status, 1).backgroundColor,
      });
    },
  );

  it('draws a dot only for a tiny country that has a status', () => {
    render(
      <WorldMap
        statuses={
          new Map([
            ['MV', 'completed'],
            ['GR', 'completed'],
          ])
        }
      />,
    );

    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
  });
});
