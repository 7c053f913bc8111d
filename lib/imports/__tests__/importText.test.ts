import { previewLines } from '@/tests/support/csv';

import { getItemText } from '../importText';

it('counts the stops of a trip in its summary', async () => {
  const [item] = await previewLines([
    'Country,From,To,Stops',
    'Peru,2024-05-01,2024-05-09,Chile from 2024-05-05',
  ]);

  expect(getItemText(item, '2026-01-01').summary).toMatch(/2\sstops/);
});
