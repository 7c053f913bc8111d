import { expect, test } from '@playwright/test';

import { createTestTrip } from '@/tests/support/trips';
import { createStop } from '@/tests/support/tripsWithStops';

import { getButton, openApp } from '../app';
import { chooseFile } from '../files';
import { activateWithKeyboard, focusWithTab } from '../keyboard';

const trip = createTestTrip({ title: 'Sakura', notes: '', highlights: [] });
const FIELD_ORDER = [
  'Title',
  'Country',
  'Location',
  'Start date',
  'End date',
  'Departure time',
  'Add a stop',
  'Aeroplane',
  'Terracotta',
  'Drop a pin',
  'Notes',
  'Highlight 1',
];

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

function openEditorWithStops(page, additionalStops) {
  const editedTrip = createTestTrip({
    startDate: '2027-03-22',
    endDate: '2027-03-26',
    additionalStops,
  });
  return openApp(page, { trips: [editedTrip], path: `/edit-trip/${editedTrip.id}` });
}

async function chooseCountry(page, query) {
  await activateWithKeyboard(getButton(page, /^Country:/));
  await expect(page.getByLabel('Search countries')).toBeFocused();
  await page.keyboard.type(`${query}\n`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a trip is added by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [trip], now: null });

  await page.keyboard.press('Control+n');
  await focusWithTab(page.getByLabel('Title'));
  await page.keyboard.type('Fado nights');
  await chooseCountry(page, 'portu');
  await activateWithKeyboard(page.getByLabel('Highlight 1'));

  await expect(getButton(page, /^Fado nights, Portugal/)).toBeVisible();
});

test('Space selects a colour', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });

  await activateWithKeyboard(page.getByRole('radio', { name: 'Teal' }), 'Space');

  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();
});

test('Enter in a highlight moves to the next one', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });
  await focusWithTab(page.getByLabel('Highlight 1'));

  await page.keyboard.type('Tram 28\n');

  await expect(page.getByLabel('Highlight 2')).toBeFocused();
});

test('a trip is found by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [trip, createTestTrip({ title: 'Fado nights' })] });

  await page.keyboard.press('Control+f');
  await expect(page.getByLabel('Search trips')).toBeFocused();
  await page.keyboard.type('fado');

  await expect(getButton(page, /^Sakura,/)).toBeHidden();
  await expect(getButton(page, /^Fado nights,/)).toBeVisible();
});

test('a trip is opened by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [trip] });

  await activateWithKeyboard(getButton(page, /^Sakura,/));

  await expect(page).toHaveURL(`/trip/${trip.id}`);
});

test('a trip is edited by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });

  await activateWithKeyboard(getButton(page, 'Edit trip'));
  await focusWithTab(page.getByLabel('Location'));
  await page.keyboard.type('Kyoto');
  await activateWithKeyboard(page.getByLabel('Highlight 1'));

  await expect(page.getByLabel('Location')).toBeHidden();
  await expect(page.getByText('Kyoto, Japan').filter({ visible: true })).toBeVisible();
});

test('a trip is deleted by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [trip], path: `/trip/${trip.id}` });

  await activateWithKeyboard(getButton(page, 'Delete trip'));
  await activateWithKeyboard(getButton(page, 'Delete'));

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('dates are set by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });

  await activateWithKeyboard(getButton(page, /^Start date:/));
  await activateWithKeyboard(getRadio(page, 'Monday 22 March 2027'));
  await activateWithKeyboard(getRadio(page, 'Friday 26 March 2027'));
  await activateWithKeyboard(getButton(page, 'Done · 5 days'));
  await expect(getButton(page, 'Start date: 22 Mar 2027')).toBeFocused();
});

test('a departure time is set by keyboard alone', async ({ page }) => {
  await openEditorWithStops(page, []);

  await activateWithKeyboard(getButton(page, /^Departure time:/));
  await activateWithKeyboard(getRadio(page, 'Hour 06'));
  await activateWithKeyboard(getRadio(page, 'Minute 40'));
  await activateWithKeyboard(getButton(page, 'Done'));
  await expect(getButton(page, 'Departure time: 06:40')).toBeFocused();
});

test('a stop is added by keyboard alone', async ({ page }) => {
  await openEditorWithStops(page, []);

  await activateWithKeyboard(getButton(page, 'Add a stop'));
  await expect(page.getByLabel('Search countries')).toBeFocused();
  await page.keyboard.type('berlin\n');
  await expect(getButton(page, 'Destination: Berlin, Germany')).toBeFocused();
  await activateWithKeyboard(getRadio(page, 'Wednesday 24 March 2027'));
  await expect(getButton(page, 'Add a stop')).toBeFocused();
});

test('a stop is edited by keyboard alone', async ({ page }) => {
  await openEditorWithStops(page, [createStop('DE', 'Berlin', '2027-03-24')]);

  await activateWithKeyboard(getButton(page, 'Stop: Berlin, Germany, 24 to 26 Mar'));
  await activateWithKeyboard(getButton(page, /^Arrival date:/));
  await activateWithKeyboard(getRadio(page, 'Thursday 25 March 2027'));
  await expect(getButton(page, 'Arrival date: 25 Mar 2027')).toBeFocused();
  await activateWithKeyboard(getButton(page, 'Done'));
  await expect(getButton(page, 'Stop: Berlin, Germany, 25 to 26 Mar')).toBeFocused();
});

test('a stay limit is added by keyboard alone', async ({ page }) => {
  await openApp(page, { trips: [], path: '/stay-limits' });

  await activateWithKeyboard(getButton(page, /^Under 183 days/));
  await activateWithKeyboard(getButton(page, /^Countries:/));
  await focusWithTab(page.getByLabel('Search countries'));
  await page.keyboard.type('thai');
  await activateWithKeyboard(page.getByRole('checkbox', { name: 'Thailand' }), 'Space');
  await activateWithKeyboard(getButton(page, 'Done · 1 country'));
  await expect(getButton(page, 'Countries: Thailand')).toBeFocused();
  await activateWithKeyboard(getButton(page, 'Save'));

  await expect(getButton(page, /^Thailand: 0 of 182 days used/)).toBeVisible();
});

test('an import is reviewed by keyboard alone', async ({ page }) => {
  const text = 'Country,From,To\nFiji,2020-03-14,2020-03-21\nPeru,2021-05-01,2021-05-09';
  await openApp(page, { trips: [], path: '/import' });
  await chooseFile(page, 'Choose a file', { name: 'trips.csv', text });

  await activateWithKeyboard(page.getByRole('checkbox', { name: /^Peru/ }), 'Space');
  await activateWithKeyboard(getButton(page, 'Import 1 trip'));

  await expect(page.getByText('Daybound added 1 trip.')).toBeVisible();
});

for (const [key, expectedOrder] of [
  ['Tab', FIELD_ORDER],
  ['Shift+Tab', [...FIELD_ORDER].reverse()],
]) {
  test(`${key} moves through the editor's fields in order`, async ({ page }) => {
    await openApp(page, { trips: [trip], path: `/edit-trip/${trip.id}` });
    await focusWithTab(page.getByLabel(expectedOrder[0]));
    const labels = [expectedOrder[0]];

    while (labels.at(-1) !== expectedOrder.at(-1)) {
      await page.keyboard.press(key);
      labels.push(await page.evaluate(() => document.activeElement.ariaLabel?.split(':')[0]));
    }

    expect(labels.filter((label) => FIELD_ORDER.includes(label))).toEqual(expectedOrder);
  });
}

test('Escape in a sheet returns focus to its opener', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });
  await activateWithKeyboard(getButton(page, /^Country:/));
  await expect(page.getByLabel('Search countries')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, /^Country:/)).toBeFocused();
});

test('Escape in a text field asks before discarding', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });
  await focusWithTab(page.getByLabel('Title'));
  await page.keyboard.type('Fado');

  await page.keyboard.press('Escape');
  await activateWithKeyboard(getButton(page, 'Discard'));

  await expect(getButton(page, 'Add your first trip')).toBeVisible();
});

test('a press on the backdrop closes a sheet and shows no focus ring', async ({ page }) => {
  await openApp(page, { trips: [], path: '/new-trip' });
  await getButton(page, /^Start date:/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(195, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('focus-ring')).toHaveCount(0);
});
