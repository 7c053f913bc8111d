import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText, waitForTransitions } from '@/tests/support/actions';
import { saveTrip } from '@/tests/support/editor';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const trip = createTestTrip({ title: 'Sakura', lat: 35, lng: 135, highlights: ['Nara', 'Gion'] });
let app;

async function openEditor(initialUrl = `/edit-trip/${trip.id}`) {
  app = await renderApp({ trips: [trip], initialUrl });
}

it('shows an error beside each missing field', async () => {
  await openEditor('/new-trip');

  await pressButton('Save');

  expect(screen.getByText('Give your trip a title')).toBeOnTheScreen();
  expect(screen.getByText('Choose a country')).toBeOnTheScreen();
});

it('keeps text over the limit and shows a counter with an error', async () => {
  await openEditor();

  await typeText('Title', '🌸'.repeat(61));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('🌸'.repeat(61));
  expect(screen.getByText('61/60')).toBeOnTheScreen();
  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
});

it('previews the typed title', async () => {
  await openEditor('/new-trip');

  await typeText('Title', 'Ring Road');

  expect(screen.getByText('Ring Road', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('saves the chosen colour', async () => {
  await openEditor();

  await pressControl('radio', 'Teal');

  expect((await saveTrip(app)).color).toBe('#0B7A6E');
});

describe('emoji', () => {
  it('saves a suggestion', async () => {
    await openEditor();

    await pressControl('radio', 'Blossom');

    expect((await saveTrip(app)).emoji).toBe('🌸');
  });

  it('saves a typed emoji whole', async () => {
    await openEditor();

    await pressButton('Use another emoji');
    await typeText('Your own emoji', '👨‍👩‍👧‍👦');

    expect((await saveTrip(app)).emoji).toBe('👨‍👩‍👧‍👦');
  });

  it('returns to the chosen suggestion when the typed emoji is erased', async () => {
    await openEditor();
    await pressControl('radio', 'Blossom');
    await pressButton('Use another emoji');
    await typeText('Your own emoji', '🦙');

    await typeText('Your own emoji', '');

    expect((await saveTrip(app)).emoji).toBe('🌸');
  });

  it('refuses typed letters with a message', async () => {
    await openEditor();

    await pressButton('Use another emoji');
    await typeText('Your own emoji', 'ab');

    expect(await saveTrip(app)).toEqual(trip);
    expect(screen.getByText('Choose one emoji')).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  it('adds the text of the empty line', async () => {
    await openEditor();

    await typeText('Highlight 3', 'Uji');

    expect((await saveTrip(app)).highlights).toEqual(['Nara', 'Gion', 'Uji']);
  });

  it('removes a line', async () => {
    await openEditor();

    await pressButton('Remove highlight 1');

    expect((await saveTrip(app)).highlights).toEqual(['Gion']);
  });

  it('saves on Enter in the empty line', async () => {
    await openEditor();
    await typeText('Title', 'Hanami');

    fireEvent(screen.getByLabelText('Highlight 3'), 'submitEditing');
    await waitForTransitions();

    expect(app.stores.tripStore.getState().trips[0].title).toBe('Hanami');
  });
});
