import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PAGE_FILE_NAMES, renderPage, SITE_DIRECTORY } from './renderPage';

const OUTPUT_DIRECTORY = path.join(SITE_DIRECTORY, 'dist');

cpSync(path.join(SITE_DIRECTORY, 'style.css'), path.join(OUTPUT_DIRECTORY, 'style.css'));
for (const fileName of PAGE_FILE_NAMES) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderPage(fileName, process.env));
}
