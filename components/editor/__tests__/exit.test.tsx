import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  chooseCountry,
  listCardTitles,
  pressButton,
  typeText,
  waitForTransitions,
} from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

async function enterNewTrip() {
  const app = await renderApp({ initialUrl: '/new-trip' });
  await typeText('Title', 'Sakura');
  await chooseCountry('Japan');
  return app;
}

async function editFromDetail() {
  const trip = createTestTrip();
  const app = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Edit trip');
  return app;
}

async function doubleTapSave() {
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForTransitions();
}

describe('a double tap on Save', () => {
  it('writes one trip', async () => {
    await enterNewTrip();

    await doubleTapSave();

    expect(listCardTitles()).toEqual(['Sakura']);
  });

  it('writes to storage once', async () => {
    const { services } = await enterNewTrip();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await doubleTapSave();

    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('goes back one screen', async () => {
    const { getPathname } = await editFromDetail();

    await doubleTapSave();

    expect(getPathname()).toMatch(/^\/trip\//);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    const { services } = await enterNewTrip();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
  });

  it('keeps the editor open with the typed text and a message', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sakura');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('can be retried', async () => {
    await pressButton('Save');

    expect(listCardTitles()).toEqual(['Sakura']);
  });
});

describe('Cancel', () => {
  it('closes an unchanged editor without asking', async () => {
    const { getPathname } = await editFromDetail();

    await pressButton('Cancel');

    expect(getPathname()).toMatch(/^\/trip\//);
  });

  it.each(['Title', 'Highlight 1'])('does not ask after %s is typed and erased', async (label) => {
    const { getPathname } = await renderApp({ initialUrl: '/new-trip' });
    await typeText(label, 'N');
    await typeText(label, '');

    await pressButton('Cancel');

    expect(getPathname()).toBe('/');
  });

  it('dismisses the keyboard before asking', async () => {
    await enterNewTrip();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Cancel');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await enterNewTrip();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sakura');
  });

  it('saves nothing on "Discard"', async () => {
    await enterNewTrip();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('is absent for a new trip', async () => {
    await enterNewTrip();

    expect(screen.queryByLabelText('Delete trip')).toBeNull();
  });

  it('returns to Trips without asking about unsaved changes', async () => {
    await editFromDetail();
    await typeText('Title', 'Changed');

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});
