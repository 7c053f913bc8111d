import { previewLines } from '@/tests/support/csv';

import { applyItemEdits } from '../itemEdits';
import { createCandidateClassifier, NO_EXISTING_DATA } from '../previewItem';

async function editRow(row, edit) {
  const items = await previewLines(['City,Country,From,To', row]);
  const [item] = applyItemEdits(
    items,
    new Map([[0, edit]]),
    createCandidateClassifier(NO_EXISTING_DATA),
  );
  return item;
}

it('pins an ambiguous city in the chosen country', async () => {
  expect(await editRow('Córdoba,,2024-05-01,2024-05-09', { countryCode: 'AR' })).toMatchObject({
    group: 'ready',
    action: { content: { countryCode: 'AR', lat: expect.closeTo(-31.4, 0) } },
  });
});

it('drops the pin of a city when another country is chosen', async () => {
  const { action } = await editRow('Kyoto,,2024-05-01,2024-05-09', { countryCode: 'PE' });

  expect(action.content).toMatchObject({ countryCode: 'PE', lat: null, lng: null });
});

it('turns a visited country into a trip when it gets dates', async () => {
  const range = { startDate: '2019-10-01', endDate: '2019-10-09' };

  expect((await editRow(',Peru,2019', { range })).action).toMatchObject({
    type: 'addTrip',
    content: range,
  });
});

it('keeps a row for review while one of its issues remains', async () => {
  const item = await editRow(',Atlantis,2024-05-01,Present', { countryCode: 'GR' });

  expect(item).toMatchObject({ group: 'needsReview', isSelected: false });
});

it('does not select a row that has no country', async () => {
  expect((await editRow(',Atlantis,2024-05-01', { isSelected: true })).isSelected).toBe(false);
});

it('offers the US for one of its cities under Georgia', async () => {
  const [item] = await previewLines(['City,Country,Date', 'Atlanta,Georgia,2024-05-01']);

  expect(item).toMatchObject({
    isSelected: false,
    candidate: { issues: [{ choices: [{ countryCode: 'GE' }, { countryCode: 'US' }] }] },
  });
});
