import { readFileSync } from 'node:fs';
import path from 'node:path';

import { escape } from 'es-toolkit';

export const SITE_DIRECTORY = path.resolve(__dirname, '../../site');
export const PAGE_FILE_NAMES = ['privacy.html', 'delete-account.html'];

/** Returns the page `fileName` with each `{{NAME}}` replaced by the escaped `variables[NAME]`. */
export function renderPage(
  fileName: string,
  variables: Record<string, string | undefined>,
): string {
  const template = readFileSync(path.join(SITE_DIRECTORY, fileName), 'utf8');
  return template.replace(/{{(\w+)}}/g, (_, name: string) => {
    const value = variables[name];
    if (!value) throw new Error(`${fileName} requires ${name} to be set in .env`);
    return escape(value);
  });
}
