import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { WIDGET_NAMES } from '@/lib/widgets/widgetName';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../assets/widgets');
const DISPLAY_FONT_PATH =
  require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');

for (const widgetName of WIDGET_NAMES) {
  const previewPath = path.join(PREVIEW_DIRECTORY, widgetName);
  // Titles and captions are in Roboto, which must be installed as a system font.
  const image = new Resvg(readFileSync(`${previewPath}.svg`), {
    font: { fontFiles: [DISPLAY_FONT_PATH] },
  }).render();
  writeFileSync(`${previewPath}.png`, image.asPng());
  console.log(`Wrote ${previewPath}.png`);
}
