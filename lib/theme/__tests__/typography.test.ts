import { createDisplayStyle } from '../typography';

// From the hhea table of Barlow Condensed Bold, in em.
const ASCENT = 1;
const DESCENT = 0.2;

it.each([22, 30, 56])('fits the display font at size %d into its line height', (fontSize) => {
  expect(createDisplayStyle(fontSize).lineHeight).toBeGreaterThanOrEqual(
    fontSize * (ASCENT + DESCENT),
  );
});
