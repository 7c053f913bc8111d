import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const BRAND_DIRECTORY = path.resolve(__dirname, '../../assets/brand');
const IMAGE_SIZE = 1024;
/** Fits the mark in Android's safe zone, a circle with 66/108 of the image's width. */
const SAFE_ZONE_SCALE = 0.66;

const BACKGROUND_SVG = readFileSync(path.join(BRAND_DIRECTORY, 'background.svg'), 'utf8');
const MARK_SVG = readFileSync(path.join(BRAND_DIRECTORY, 'mark.svg'), 'utf8');

/** Returns the mark scaled about the image centre, with `css` overriding the fills in mark.svg. */
function buildMark(scale: number, css = ''): string {
  const offset = (IMAGE_SIZE * (1 - scale)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${scale})`;
  return `<style>${css}</style><g transform="${transform}">${MARK_SVG}</g>`;
}

function writePng(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(BRAND_DIRECTORY, fileName), image.asPng());
  console.log(`Wrote ${fileName}`);
}

writePng('icon.png', BACKGROUND_SVG + buildMark(1));
writePng('adaptive-background.png', BACKGROUND_SVG);
writePng('adaptive-foreground.png', buildMark(SAFE_ZONE_SCALE));
// Android tints the alpha channel, so opacity is what separates the hill from the road.
writePng(
  'adaptive-monochrome.png',
  buildMark(SAFE_ZONE_SCALE, 'path { fill: #FFFFFF } #hill { opacity: 0.45 }'),
);
writePng('splash-light.png', buildMark(1, '#sand { fill: #AD5A33 }'));
writePng('splash-dark.png', buildMark(1, '#hill { fill: #AD5A33 }'));
