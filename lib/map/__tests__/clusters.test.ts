import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { clusterStops, getPointDistance } from '../clusters';

function clusterWithoutGrid(stops, radius) {
  const clusters = [];
  for (const stop of stops) {
    const cluster = clusters.find(([{ point }]) => getPointDistance(point, stop.point) <= radius);
    if (cluster) cluster.push(stop);
    else clusters.push([stop]);
  }
  return clusters;
}

describe('clusterStops', () => {
  it('equals a search of every cluster', () => {
    const positionArbitrary = fc.integer({ min: 0, max: 997 }).map((value) => value / 997);
    const stopArbitrary = fc.record({
      point: fc.record({ x: positionArbitrary, y: positionArbitrary }),
    });

    fc.assert(
      fc.property(
        fc.array(stopArbitrary, { maxLength: 100, size: 'max' }),
        fc.constantFrom(40 / 256, 40 / 512, 40 / 1024, 30 / 1500),
        (stops, radius) => {
          expect(clusterStops(stops, radius)).toEqual(clusterWithoutGrid(stops, radius));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('joins stops on both sides of the antimeridian', () => {
    const stops = [0.999, 0.001].map((x) => ({ point: { x, y: 0.5 } }));

    expect(clusterStops(stops, 0.01)).toEqual([stops]);
  });
});
