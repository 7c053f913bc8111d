import { omit } from 'es-toolkit';

import { loadProductionServices, mockLoadFirebaseModule } from '@/tests/support/productionEntry';
import { advanceTime } from '@/tests/support/renderApp';
import { renderRoute, ROUTE_PATHS } from '@/tests/support/routes';

jest.mock('@/widgets/initializeWidgets', () => ({
  initializeWidgets: jest.requireActual('@/tests/support/fakeWidgetPublisher')
    .createFakeWidgetPublisher,
}));

const sendRequest = jest.fn();
let productionServices;

beforeAll(() => {
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  productionServices = loadProductionServices();
});

it('loads no Firebase module with the entry point of a build that has Firebase settings', () => {
  expect(productionServices.loadCloud).not.toBeNull();
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();
});

it.each(ROUTE_PATHS)('sends no request and loads no Firebase module on %s', async (path) => {
  const loadCloud = jest.spyOn(productionServices, 'loadCloud');
  // The test defaults supply in-memory storage and a stub for the native map view.
  await renderRoute(path, omit(productionServices, ['storage', 'MapCanvas']));

  await advanceTime(5000);

  expect(sendRequest).not.toHaveBeenCalled();
  expect(loadCloud).not.toHaveBeenCalled();
  expect(mockLoadFirebaseModule).not.toHaveBeenCalled();
});
