import { discardDraft, pressButton, pressControl } from '@/tests/support/actions';
import { openTripEditor, saveTrip } from '@/tests/support/editor';

it('saves the chosen hour and minute', async () => {
  const app = await openTripEditor();

  await pressButton('Departure time: Optional');
  await pressControl('radio', 'Hour 06');
  await pressControl('radio', 'Minute 40');
  await pressButton('Done');

  expect((await saveTrip(app)).departureTime).toBe('06:40');
});

it('steps to a minute that the grid lacks', async () => {
  const app = await openTripEditor({ departureTime: '06:40' });

  await pressButton('Departure time: 06:40');
  await pressButton('One minute later');
  await pressButton('Done');

  expect((await saveTrip(app)).departureTime).toBe('06:41');
});

it('discards the tapped time on Close only after asking', async () => {
  const app = await openTripEditor({ departureTime: '06:40' });

  await pressButton('Departure time: 06:40');
  await pressControl('radio', 'Hour 18');
  await pressButton('Close');
  await discardDraft();

  expect((await saveTrip(app)).departureTime).toBe('06:40');
});

it('removes the time', async () => {
  const app = await openTripEditor({ departureTime: '06:40' });

  await pressButton('Departure time: 06:40');
  await pressButton('Remove time');

  expect((await saveTrip(app)).departureTime).toBeNull();
});
