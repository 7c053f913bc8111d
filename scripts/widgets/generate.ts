import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const PREVIEW_PATH = path.resolve(__dirname, '../../assets/widgets/android-preview');
const DISPLAY_FONT_PATH =
  require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');

// The caption is in Roboto, which must be installed as a system font.
const image = new Resvg(readFileSync(`${PREVIEW_PATH}.svg`), {
  font: { fontFiles: [DISPLAY_FONT_PATH] },
}).render();
writeFileSync(`${PREVIEW_PATH}.png`, image.asPng());
console.log(`Wrote ${PREVIEW_PATH}.png`);
