import { act, screen } from '@testing-library/react-native';

import { pressButton, typeText, waitForTransitions } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const linkedTrip = createTestTrip({ title: 'Sakura' });
const otherTrip = createTestTrip({ title: 'Andes' });
const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

function openScreen(initialUrl) {
  return renderApp({ trips: [linkedTrip, otherTrip], initialUrl });
}

async function receiveTripLink(tripId) {
  const [, listener] = addUrlListener.mock.lastCall;
  await act(() => listener({ url: `daybound://trip/${tripId}` }));
  await waitForTransitions();
}

describe('a trip link that arrives while the app runs', () => {
  it.each(['/', `/trip/${otherTrip.id}`, '/new-trip'])('opens the trip from %s', async (path) => {
    await openScreen(path);

    await receiveTripLink(linkedTrip.id);

    expect(screen.getByRole('heading', { name: 'Sakura' })).toBeOnTheScreen();
  });

  it('closes the delete confirmation of another trip', async () => {
    await openScreen(`/trip/${otherTrip.id}`);
    await pressButton('Delete trip');

    await receiveTripLink(linkedTrip.id);
    await pressButton('Back');

    expect(screen.queryByText('Delete this trip?')).toBeNull();
  });

  it('keeps the unsaved text of an open editor', async () => {
    await openScreen('/new-trip');
    await typeText('Title', 'Ring Road');

    await receiveTripLink(linkedTrip.id);
    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ring Road');
  });

  it('stops at an editor with unsaved text on the way back to Trips', async () => {
    await openScreen('/new-trip');
    await typeText('Title', 'Ring Road');

    await receiveTripLink('unknown');
    await pressButton('Back to Trips');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ring Road');
  });
});
