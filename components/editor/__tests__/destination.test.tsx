import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  chooseCountry,
  pressButton,
  pressDay,
  typeText,
  waitForTransitions,
} from '@/tests/support/actions';
import { openNewTripEditor, openTripEditor, saveTrip } from '@/tests/support/editor';
import { renderApp } from '@/tests/support/renderApp';
import { createTestTrip } from '@/tests/support/trips';

const PINNED_JAPAN = { countryCode: 'JP', lat: 35, lng: 135 };

it('saves a pinned, titled trip this month in at most 8 taps and one typed word', async () => {
  const app = await renderApp();
  const press = jest.spyOn(fireEvent, 'press');
  const changeText = jest.spyOn(fireEvent, 'changeText');

  await pressButton('Add your first trip');
  await chooseCountry('Mallorca');
  await pressButton(/^Start date:/);
  await pressDay('2027-03-24');
  await pressDay('2027-03-30');
  await pressButton('Done · 7 days');

  expect(await saveTrip(app)).toMatchObject({
    title: 'Mallorca',
    countryCode: 'ES',
    location: 'Mallorca',
    lat: expect.closeTo(39.6, 0),
    lng: expect.closeTo(3, 0),
    startDate: '2027-03-24',
    endDate: '2027-03-30',
  });
  expect(press).toHaveBeenCalledTimes(8);
  expect(changeText).toHaveBeenCalledTimes(1);
});

it('clears the pin when the country changes', async () => {
  const app = await openTripEditor(PINNED_JAPAN);

  await chooseCountry('Jamaica');

  expect(await saveTrip(app)).toMatchObject({ countryCode: 'JM', lat: null, lng: null });
});

it('restores the pin when its country is chosen again', async () => {
  const app = await openTripEditor(PINNED_JAPAN);

  await chooseCountry('Jamaica');
  await chooseCountry('Japan');

  expect(await saveTrip(app)).toMatchObject(PINNED_JAPAN);
});

it('replaces the title and location that a saved trip took from its destination', async () => {
  const app = await openTripEditor({ title: 'Mallorca', countryCode: 'ES', location: 'Mallorca' });

  await chooseCountry('Greece');

  expect(await saveTrip(app)).toMatchObject({ title: 'Greece', countryCode: 'GR', location: '' });
});

describe('typing over a chosen location', () => {
  let app;

  beforeEach(async () => {
    app = await openNewTripEditor();
    await chooseCountry('Edinburgh');
    await typeText('Location', 'Bath');
  });

  it('moves the pin to a bundled destination', async () => {
    expect((await saveTrip(app)).lat).toBeCloseTo(51.4, 0);
  });

  it('moves the pin back when the text goes on', async () => {
    await typeText('Location', 'Bath Street');

    expect((await saveTrip(app)).lat).toBeCloseTo(55.95, 1);
  });
});

it('clears the errors of the fields that a choice fills', async () => {
  await openNewTripEditor();
  await pressButton('Save');

  await chooseCountry('Bali');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('lists recent countries before anything is typed', async () => {
  await openNewTripEditor([createTestTrip({ countryCode: 'ZM' })]);

  await pressButton(/^Country:/);

  expect(screen.getByRole('radio', { name: 'Zambia' })).toBeOnTheScreen();
});

it('chooses the first result on Enter', async () => {
  await openNewTripEditor();
  await pressButton(/^Country:/);
  await typeText(/^Search countries/, 'edinburgh');

  fireEvent(screen.getByLabelText(/^Search countries/), 'submitEditing');
  await waitForTransitions();

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Edinburgh');
});

it('scrolls to the best match when the query changes', async () => {
  await openNewTripEditor();
  await pressButton(/^Country:/);
  ScrollView.prototype.scrollTo.mockClear();

  await typeText(/^Search countries/, 's');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
