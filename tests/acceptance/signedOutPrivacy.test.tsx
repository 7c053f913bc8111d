import { omit } from 'es-toolkit';

import { loadProductionServices, mockLoadFirebaseModule } from '@/tests/support/productionEntry';
import { advanceTime } from '@/tests/support/renderApp';
import { SIGNED_OUT_STATES } from '@/tests/support/screenStates';
import { inspectSheets } from '@/tests/support/sheets';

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

it.each(Object.entries(SIGNED_OUT_STATES))(
  'sends no request and loads no Firebase module on %s or in its sheets',
  async (_, renderState) => {
    const loadCloud = jest.spyOn(productionServices, 'loadCloud');
    // The test defaults supply in-memory storage and files, and a stub for the native map view.
    await renderState(omit(productionServices, ['storage', 'files', 'MapCanvas']));

    await inspectSheets(() => []);
    await advanceTime(5000);

    expect(sendRequest).not.toHaveBeenCalled();
    expect(loadCloud).not.toHaveBeenCalled();
    expect(mockLoadFirebaseModule).not.toHaveBeenCalled();
  },
);
