import { readFileSync } from 'node:fs';

/** An import statement would make the type checker parse the whole file. */
export function readJsonModule(modulePath: string): unknown {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}
