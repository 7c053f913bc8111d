import { emitNativeEvent, getHostMap, renderNativeMap } from '@/tests/support/nativeMap';

import { createMapCanvas } from '../createMapCanvas';

describe('map on Android', () => {
  it.each([{}, { android: '' }, { ios: 'ios-key' }])(
    'is unavailable with the keys %j',
    (apiKeys) => {
      expect(createMapCanvas(apiKeys)).toBeNull();
    },
  );

  it('reports drawn tiles', () => {
    const onTilesLoad = jest.fn();
    renderNativeMap({ onTilesLoad });

    emitNativeEvent(getHostMap(), 'onMapLoaded');

    expect(onTilesLoad).toHaveBeenCalledTimes(1);
  });
});
