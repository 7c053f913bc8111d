import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'];

/** Reads a file that `npm run build:native` generated, by its path from the project root. */
export function readOutputFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Parses a generated property list, by its path from `ios/`. */
export function readPlistFile(relativePath) {
  return plist.parse(readOutputFile(`ios/${relativePath}`));
}

/** Returns the contents of the exported bundle file of `platform` that ends with `extension`. */
export function readBundleFile(platform, extension) {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  return readFileSync(path.join(bundleDirectory, fileName));
}
