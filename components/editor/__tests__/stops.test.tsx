import { fireEvent, screen } from '@testing-library/react-native';

import {
  discardDraft,
  chooseDate,
  pickDestination,
  pressButton,
  pressControl,
  pressDay,
  typeText,
  waitForTransitions,
} from '@/tests/support/actions';
import { openTripEditor, saveTrip } from '@/tests/support/editor';

const DATES = { startDate: '2027-06-19', endDate: '2027-07-02' };
const BERLIN = {
  countryCode: 'DE',
  location: 'Berlin',
  lat: 52.5,
  lng: 13.4,
  arrivalDate: '2027-06-22',
};
const VIENNA = {
  countryCode: 'AT',
  location: 'Vienna',
  lat: 48.2,
  lng: 16.4,
  arrivalDate: '2027-06-29',
};

function openRailTrip(additionalStops = [BERLIN, VIENNA]) {
  return openTripEditor({ countryCode: 'NL', ...DATES, additionalStops });
}

async function saveStops(app) {
  return (await saveTrip(app)).additionalStops;
}

describe('Add a stop', () => {
  it('takes three taps and inserts the stop in date order', async () => {
    const app = await openRailTrip();
    const press = jest.spyOn(fireEvent, 'press');

    await pressButton('Add a stop');
    await pickDestination('Prague');
    await pressDay('2027-06-26');

    expect(press).toHaveBeenCalledTimes(3);
    expect(await saveStops(app)).toMatchObject([
      BERLIN,
      {
        countryCode: 'CZ',
        location: 'Prague',
        lat: expect.closeTo(50, 0),
        arrivalDate: '2027-06-26',
      },
      VIENNA,
    ]);
  });

  it('takes a name that the bundled destinations lack, and then its country', async () => {
    const app = await openRailTrip([]);

    await pressButton('Add a stop');
    await typeText(/^Search countries/, 'Klein Kleckersdorf ');
    await pressButton(/^Use “Klein Kleckersdorf”/);
    await pickDestination('Germany');
    await pressDay('2027-06-22');

    expect(await saveStops(app)).toEqual([
      { ...BERLIN, location: 'Klein Kleckersdorf', lat: null, lng: null },
    ]);
  });

  it('offers At sea', async () => {
    const app = await openRailTrip([]);

    await pressButton('Add a stop');
    await pressControl('radio', /^At sea/);
    await pressDay('2027-06-20');

    expect(await saveStops(app)).toMatchObject([{ countryCode: null, arrivalDate: '2027-06-20' }]);
  });

  it('chooses At sea on Enter when it is the first result', async () => {
    await openRailTrip([]);
    await pressButton('Add a stop');
    await typeText(/^Search countries/, 'at sea');

    fireEvent(screen.getByLabelText(/^Search countries/), 'submitEditing');
    await waitForTransitions();

    expect(screen.getByLabelText('Destination: At sea')).toBeOnTheScreen();
  });

  it('starts with the destination again for the next stop', async () => {
    await openRailTrip([]);
    await pressButton('Add a stop');
    await pickDestination('Prague');
    await pressDay('2027-06-26');

    await pressButton('Add a stop');

    expect(screen.getByLabelText(/^Search countries/)).toHaveDisplayValue('');
  });

  it('is disabled at the stop limit', async () => {
    await openRailTrip(Array(49).fill(BERLIN));

    expect(screen.getByLabelText('Add a stop')).toBeDisabled();
  });
});

describe('Edit stop', () => {
  let app;

  beforeEach(async () => {
    app = await openRailTrip();
    await pressButton('Stop: Berlin, Germany, 22 to 29 Jun');
  });

  it('reorders the stops after a new arrival date', async () => {
    await pressButton(/^Arrival date:/);
    await pressDay('2027-06-30');
    await pressButton('Done');

    expect(await saveStops(app)).toEqual([VIENNA, { ...BERLIN, arrivalDate: '2027-06-30' }]);
  });

  it('replaces the destination', async () => {
    await pressButton(/^Destination:/);
    await pickDestination('Poland');
    await pressButton('Done');

    expect(await saveStops(app)).toEqual([
      { ...BERLIN, countryCode: 'PL', location: '', lat: null, lng: null },
      VIENNA,
    ]);
  });

  it('renames the stop', async () => {
    await typeText('Stop name', 'Kreuzberg');
    await pressButton('Done');

    expect(await saveStops(app)).toEqual([{ ...BERLIN, location: 'Kreuzberg' }, VIENNA]);
  });

  it('moves the pin', async () => {
    await pressButton('Map pin: 52.5, 13.4');
    await typeText('Coordinates', '52.4, 13.06');
    fireEvent(screen.getByLabelText('Coordinates'), 'submitEditing');
    await waitForTransitions();
    await pressButton('Done');

    expect(await saveStops(app)).toEqual([{ ...BERLIN, lat: 52.4, lng: 13.06 }, VIENNA]);
  });

  it('discards a change on Close only after asking', async () => {
    await typeText('Stop name', 'Kreuzberg');

    await pressButton('Close');
    await discardDraft();

    expect(await saveStops(app)).toEqual([BERLIN, VIENNA]);
  });

  it('shows no earlier change for the next stop', async () => {
    await typeText('Stop name', 'Kreuzberg');
    await pressButton('Done');

    await pressButton(/^Stop: Vienna/);

    expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('Vienna');
  });

  it('removes the stop', async () => {
    await pressButton('Remove stop');

    expect(await saveStops(app)).toEqual([VIENNA]);
  });
});

describe('postponing a trip', () => {
  it('moves its stops', async () => {
    const app = await openRailTrip();

    await chooseDate('Start date', '2027-08-19');

    expect(await saveStops(app)).toMatchObject([
      { arrivalDate: '2027-08-22' },
      { arrivalDate: '2027-08-29' },
    ]);
  });

  it('moves its stops when each date is set separately', async () => {
    const app = await openRailTrip();

    await chooseDate('Start date', '2027-06-26');
    await chooseDate('End date', '2027-07-09');

    expect(await saveStops(app)).toMatchObject([
      { arrivalDate: '2027-06-29' },
      { arrivalDate: '2027-07-06' },
    ]);
  });
});

describe('an arrival outside the trip', () => {
  let app;

  beforeEach(async () => {
    app = await openRailTrip();
    await chooseDate('End date', '2027-06-25');
  });

  it('shows an error on its row', () => {
    expect(screen.getByLabelText(/^Stop: Vienna/)).toHaveTextContent(
      /Arrives after the trip ends on 25 Jun 2027/,
    );
  });

  it('is not saved', async () => {
    expect(await saveTrip(app)).toMatchObject(DATES);
  });
});

it('saves the notes of a trip that a merge left with a stop outside its dates', async () => {
  const additionalStops = [{ ...VIENNA, arrivalDate: '2027-07-09' }];
  const app = await openRailTrip(additionalStops);

  await typeText('Notes', 'Pack light');

  expect(await saveTrip(app)).toMatchObject({ notes: 'Pack light', additionalStops });
});
