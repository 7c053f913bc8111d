import { act, screen } from '@testing-library/react-native';

import { discardDraft, chooseDate, pressButton, pressDay, typeText } from '@/tests/support/actions';
import { openNewTripEditor, openTripEditor, saveTrip } from '@/tests/support/editor';
import { renderApp } from '@/tests/support/renderApp';
import { setTimeZone } from '@/tests/support/timeZone';
import { createTestTrip } from '@/tests/support/trips';

const FEBRUARY_DATES = { startDate: '2027-02-17', endDate: '2027-02-26' };
const ORDER_ERROR = 'End date must be on or after start date';

it('moves an unset end date with the start date', async () => {
  await openNewTripEditor();

  await chooseDate('Start date', '2019-07-14');

  expect(screen.getByLabelText('End date: 14 Jul 2019')).toBeOnTheScreen();
});

it('keeps the duration when the start date moves past the end date', async () => {
  const app = await openTripEditor(FEBRUARY_DATES);

  await chooseDate('Start date', '2027-07-01');

  expect(await saveTrip(app)).toMatchObject({ startDate: '2027-07-01', endDate: '2027-07-10' });
});

describe('closing the sheet without Done', () => {
  let app;

  beforeEach(async () => {
    app = await openTripEditor(FEBRUARY_DATES);
    await pressButton(/^Start date:/);
    await pressDay('2027-02-03');
    await pressButton('Close');
  });

  it('keeps the tapped date on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Start: Wednesday 3 February 2027')).toBeOnTheScreen();
  });

  it('keeps the dates of the trip on "Discard"', async () => {
    await discardDraft();

    expect(await saveTrip(app)).toMatchObject(FEBRUARY_DATES);
  });

  it('opens on the dates of the trip again after "Discard"', async () => {
    await discardDraft();

    await pressButton(/^Start date:/);

    expect(screen.getByLabelText('Start: Wednesday 17 February 2027')).toBeOnTheScreen();
  });
});

describe('an end date before the start date', () => {
  beforeEach(async () => {
    await openTripEditor(FEBRUARY_DATES);
    await pressButton(/^End date:/);
    await pressDay('2027-02-10');
  });

  it('shows the error in the sheet', () => {
    expect(screen.getByText(ORDER_ERROR)).toBeOnTheScreen();
  });

  it('shows the error in the form before Save', async () => {
    await pressButton('Done');

    expect(screen.getByText(ORDER_ERROR)).toBeOnTheScreen();
  });

  it('is corrected by an earlier start date', async () => {
    await pressButton('Done');
    await pressButton('Save');

    await chooseDate('Start date', '2027-02-01');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('previews no duration when the end date precedes the start date', async () => {
  await openNewTripEditor();

  await chooseDate('End date', '2027-03-10');

  expect(screen.getByText('21 Mar', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('keeps a date picked in Asia/Kolkata through three title edits', async () => {
  setTimeZone('Asia/Kolkata');
  const trip = createTestTrip();
  const app = await renderApp({ trips: [trip], initialUrl: `/trip/${trip.id}` });
  await pressButton('Edit trip');
  await chooseDate('End date', '2027-10-30');

  for (const title of ['One', 'Two', 'Three']) {
    await saveTrip(app);
    await pressButton('Edit trip');
    await typeText('Title', title);
  }

  expect(await saveTrip(app)).toMatchObject({ title: 'Three', endDate: '2027-10-30' });
});

it.each([
  ['mon', 'Mon'],
  ['sun', 'Sun'],
])('starts the calendar week on %s', async (weekStart, expectedWeekday) => {
  const { stores } = await openNewTripEditor();
  await act(() => stores.settingsStore.updateSettings({ weekStart }));

  await pressButton(/^Start date:/);

  expect(screen.getAllByText(/^(Mon|Sun)$/)[0]).toHaveTextContent(expectedWeekday);
});
